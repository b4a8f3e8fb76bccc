import {InputError} from '../diagnostics';
import {getKeywordKey} from '../input/text';
import {quoteText} from '../report';
import type {Seller, TicketField} from './sellers';

function createKeywordSet(keywords: string): Set<string> {
  return new Set(keywords.split(',').map(getKeywordKey));
}

const validStatuses = createKeywordSet(`
  valid, active, approved, attending, checked in, checked out, complete,
  completed, confirmed, free, going, issued, paid, registered`);

const voidStatuses = createKeywordSet(`
  cancelled, canceled, awaiting payment, blocked, declined, deleted, expired,
  invited, not attending, not paid, pending, pending approval, refunded,
  rejected, revoked, transferred, unpaid, void, voided, waitlist, waitlisted`);

const unsetFlags = new Set(['', 'no', 'n', 'false', '0']);

/** Says why a row is not a valid ticket, or returns undefined if it is one. */
export function findVoidReason(
  cells: Record<TicketField, string>,
  {onlyValidStatus}: Seller,
  hasStatuses: boolean,
): string | undefined {
  if (!unsetFlags.has(getKeywordKey(cells.void))) {
    return 'marked void or blocked';
  }
  if (!hasStatuses) {
    return undefined;
  }
  const status = getKeywordKey(cells.status);
  const reason = `status ${quoteText(cells.status)}`;
  if (onlyValidStatus) {
    return status === onlyValidStatus ? undefined : reason;
  }
  if (validStatuses.has(status)) {
    return undefined;
  }
  if (voidStatuses.has(status)) {
    return reason;
  }
  // Either guess does harm: one admits an unpaid guest, the other cancels a guest's meetings.
  throw new InputError(
    `The ${reason} is unknown. Change it to "valid" or "cancelled".`,
  );
}
