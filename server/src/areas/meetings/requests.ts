import {limits, type InputOf, type Meeting} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {getVisiblePeer} from '../people/visibility';
import {getMeeting} from './meetings';
import {notifyParticipants} from './notices';
import {assertFutureSlot, listBusyTimes} from './slots';

export async function assertInvitable(
  database: Queryable,
  requesterId: string,
  inviteeId: string,
  now: Date,
): Promise<void> {
  await getVisiblePeer(database, requesterId, inviteeId, now);
  if (
    !(await database.hasRows(
      sql`SELECT FROM users WHERE id = ${inviteeId} AND accepts_meetings`,
    ))
  ) {
    throw new ApiError('meetings_disabled');
  }
}

export async function requestMeeting(
  transaction: Transaction,
  requesterId: string,
  request: InputOf<'requestMeeting'>,
  now: Date,
): Promise<Meeting> {
  const {inviteeId, startsAt, place, note} = request;
  await lockUsers(transaction, [requesterId, inviteeId]);
  await assertInvitable(transaction, requesterId, inviteeId, now);
  await assertFutureSlot(transaction, startsAt, now);
  if (
    (await listBusyTimes(transaction, [requesterId, inviteeId])).includes(
      startsAt,
    )
  ) {
    throw new ApiError('clash');
  }

  const pendingRequests = await transaction.queryRows<{
    isDuplicate: boolean;
  }>(sql`
    SELECT invitee_id = ${inviteeId} AND starts_at = ${startsAt} AS "isDuplicate"
    FROM meetings WHERE requester_id = ${requesterId} AND status = 'requested' AND starts_at > ${now}`);
  if (pendingRequests.some(pending => pending.isDuplicate)) {
    throw new ApiError(
      'clash',
      'You have already asked to meet them at that time.',
    );
  }
  if (pendingRequests.length >= limits.pendingMeetingRequests) {
    throw new ApiError('too_many_meeting_requests');
  }

  const {id} = await transaction.queryOne<{id: string}>(sql`
    INSERT INTO meetings (kind, requester_id, invitee_id, starts_at, place, note, status)
    VALUES ('peer', ${requesterId}, ${inviteeId}, ${startsAt}, ${place}, ${note || null}, 'requested') RETURNING id`);
  await notifyParticipants(transaction, {id, requesterId, inviteeId}, now);
  return getMeeting(transaction, requesterId, id, now);
}
