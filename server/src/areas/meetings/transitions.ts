import type {Meeting} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {getMeeting} from './meetings';
import {notifyParticipants, type Participants} from './notices';

type Transition = {
  meetingId: string;
  status: 'accepted' | 'declined' | 'cancelled';
  cancelReason?: string;
};

const rules: Record<
  Transition['status'],
  {from: Meeting['status'][]; isInviteeOnly: boolean}
> = {
  accepted: {from: ['requested'], isInviteeOnly: true},
  declined: {from: ['requested'], isInviteeOnly: true},
  cancelled: {from: ['requested', 'accepted'], isInviteeOnly: false},
};

/** Repeating a transition succeeds, so a client that lost the response can retry. */
export async function transitionMeeting(
  transaction: Transaction,
  userId: string,
  {meetingId, status, cancelReason}: Transition,
  now: Date,
): Promise<Meeting> {
  const {requesterId, inviteeId} = await getMeeting(
    transaction,
    userId,
    meetingId,
    now,
  );
  if (rules[status].isInviteeOnly && userId !== inviteeId) {
    throw new ApiError(
      'forbidden',
      'Only the person invited can answer a request.',
    );
  }
  await lockUsers(transaction, [requesterId, inviteeId]);
  const meeting = await getMeeting(transaction, userId, meetingId, now);
  if (meeting.status === status) {
    return meeting;
  }
  if (!rules[status].from.includes(meeting.status)) {
    throw new ApiError(
      'stale_state',
      meeting.status === 'expired'
        ? 'This request has expired.'
        : `This meeting has already been ${meeting.status}.`,
    );
  }
  await transaction.execute(
    sql`UPDATE meetings SET status = ${status}, cancel_reason = ${cancelReason || null} WHERE id = ${meetingId}`,
  );
  await notifyParticipants(transaction, meeting, now);
  return getMeeting(transaction, userId, meetingId, now);
}

/** Cancels every live meeting that meets `condition`. The caller must hold the lock of one participant. */
export async function cancelMeetingsWhere(
  transaction: Transaction,
  condition: Sql,
  now: Date,
): Promise<void> {
  const meetings = await transaction.queryRows<Participants>(sql`
    UPDATE meetings SET status = 'cancelled' WHERE id IN (
      SELECT id FROM meetings
      WHERE (${condition}) AND (status = 'accepted' OR (status = 'requested' AND starts_at > ${now}))
      ORDER BY id FOR UPDATE)
    RETURNING id, requester_id AS "requesterId", invitee_id AS "inviteeId"`);
  for (const meeting of meetings) {
    await notifyParticipants(transaction, meeting, now);
  }
}
