/**
 * Every writer of `tickets` holds this lock. Revisions are then assigned in
 * commit order, so the door's sync cursor cannot skip a change.
 */
export const TICKETS_LOCK = 'tickets';
