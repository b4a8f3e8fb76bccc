import {limits} from '@foyer/contract';
import type {Meeting} from '@foyer/contract';
import {subMinutes} from 'date-fns';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {recordLead} from '../leads/leads';
import {getMeeting, listMeetings} from '../meetings/meetings';
import {notifyParticipants} from '../meetings/notices';
import {assertFutureSlot} from '../meetings/slots';
import {querySlots} from './slots';

type SlotDetails = {
  representativeId: string;
  sponsorId: string;
  startsAt: string;
  sponsorName: string;
  stand: string;
};

export async function bookSlot(
  transaction: Transaction,
  userId: string,
  slotId: string,
  now: Date,
): Promise<Meeting> {
  const {representativeId, sponsorId, startsAt, sponsorName, stand} =
    requireFound(
      await transaction.queryFirst<SlotDetails>(sql`
      SELECT representative_id AS "representativeId", sponsor_id AS "sponsorId", starts_at AS "startsAt",
        name AS "sponsorName", stand
      FROM sponsor_slots JOIN sponsors ON sponsors.id = sponsor_id WHERE sponsor_slots.id = ${slotId}`),
    );
  if (representativeId === userId) {
    throw new ApiError('invalid_request', 'You cannot book your own slot.');
  }
  await lockUsers(transaction, [userId, representativeId]);

  const [liveBooking] = await listMeetings(
    transaction,
    userId,
    now,
    sql`meetings.sponsor_id = ${sponsorId} AND requester_id = ${userId} AND status = 'accepted'
      AND starts_at > ${subMinutes(now, limits.slotMinutes)}`,
  );
  if (
    liveBooking?.inviteeId === representativeId &&
    liveBooking.startsAt === startsAt
  ) {
    return liveBooking;
  }
  if (liveBooking) {
    throw new ApiError('already_booked');
  }
  const [slot] = await querySlots(
    transaction,
    userId,
    sql`slot.id = ${slotId}`,
  );
  if (!slot || slot.booked) {
    throw new ApiError('slot_taken');
  }
  await assertFutureSlot(transaction, startsAt, now);

  const place = stand ? `Stand ${stand}` : `${sponsorName} stand`;
  const {id} = await transaction.queryOne<{id: string}>(sql`
    INSERT INTO meetings (kind, requester_id, invitee_id, sponsor_id, starts_at, place, status)
    VALUES ('sponsor', ${userId}, ${representativeId}, ${sponsorId}, ${startsAt}, ${place}, 'accepted') RETURNING id`);
  await recordLead(transaction, {sponsorId, userId, source: 'booking'}, now);
  await notifyParticipants(
    transaction,
    {id, requesterId: userId, inviteeId: representativeId},
    now,
  );
  return getMeeting(transaction, userId, id, now);
}
