import {formatMeetingTitle, type Meeting} from '@foyer/contract';
import {addMinutes} from 'date-fns';
import ical, {ICalCalendarMethod, ICalEventStatus} from 'ical-generator';

/** A cancellation repeats the UID with a higher sequence, so calendars remove the original. */
export function formatCalendar(meeting: Meeting, now: Date): string {
  const isCancelled = meeting.status === 'cancelled';
  const calendar = ical({
    prodId: {company: 'Foyer', product: 'Meetings'},
    method: isCancelled
      ? ICalCalendarMethod.CANCEL
      : ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: meeting.id,
    sequence: isCancelled ? 1 : 0,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: now,
    start: new Date(meeting.startsAt),
    end: addMinutes(meeting.startsAt, meeting.durationMin),
    summary: formatMeetingTitle(meeting),
    location: meeting.place,
  });
  return calendar.toString();
}
