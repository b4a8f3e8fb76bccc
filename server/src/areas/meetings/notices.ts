import {
  formatMeetingTitle,
  formatUkDay,
  formatUkSlot,
  type Meeting,
} from '@foyer/contract';
import type {Transaction} from '../../platform/database';
import {enqueueJob} from '../../platform/jobs';
import {mailUserJob, type UserMail} from '../account/userMail';
import {formatCalendar} from './calendar';
import {getMeeting} from './meetings';

export type Participants = Pick<Meeting, 'id' | 'requesterId' | 'inviteeId'>;

function composeMeetingMail(
  meeting: Meeting,
  recipientId: string,
  now: Date,
): UserMail | undefined {
  const {status, startsAt, place} = meeting;
  const title = formatMeetingTitle(meeting);
  const details = `${title}\n${formatUkDay(startsAt)}, ${formatUkSlot(startsAt)} UK time\n${place}`;
  if (status === 'requested' && recipientId === meeting.inviteeId) {
    return {
      subject: `Request: ${title}`,
      text: `${details}\n\nOpen Meetings in the Foyer app to accept or decline.`,
    };
  }
  if (status === 'declined' && recipientId === meeting.requesterId) {
    return {
      subject: `Declined: ${title}`,
      text: `Your request was declined.\n\n${details}`,
    };
  }
  if (status === 'accepted') {
    return {
      subject: `Confirmed: ${title}`,
      text: details,
      calendar: {method: 'PUBLISH', content: formatCalendar(meeting, now)},
    };
  }
  if (status === 'cancelled' && new Date(startsAt) > now) {
    return {
      subject: `Cancelled: ${title}`,
      text: `This has been cancelled.\n\n${details}`,
      calendar: {method: 'CANCEL', content: formatCalendar(meeting, now)},
    };
  }
  return undefined;
}

/** Tells both participants of a meeting's new state: live, and by mail for a closed app. */
export async function notifyParticipants(
  transaction: Transaction,
  {id, requesterId, inviteeId}: Participants,
  now: Date,
): Promise<void> {
  const userIds = [requesterId, inviteeId];
  transaction.publishChange({userIds}, 'Meetings');
  for (const userId of userIds) {
    const mail = composeMeetingMail(
      await getMeeting(transaction, userId, id, now),
      userId,
      now,
    );
    if (mail) {
      await enqueueJob(transaction, mailUserJob, {...mail, userId});
    }
  }
}
