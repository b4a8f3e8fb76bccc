import {
  type Agenda,
  type EventDetails,
  formatMeetingTitle,
  formatUkClock,
  type Meeting,
  MINUTE_MS,
  parseUkTime,
} from '@foyer/contract';
import {isEqual} from 'es-toolkit';
import type {Notifier} from '../context/notifier';
import {joinParts} from '../utils/text';

const MEETING_LEAD_MINUTES = 5;

/** Times are epoch milliseconds on the server's clock. The prefix of `id` says what a tap opens. */
export type PlannedNotification = {
  id: string;
  dueAt: number;
  expiresAt: number;
  title: string;
  body: string;
};

type PlanInput = {
  agenda: Agenda;
  reminderLeads: Map<string, number>;
  meetings: Meeting[];
};

export function getReminderTime(startsAt: string, leadMinutes: number): number {
  return Date.parse(startsAt) - leadMinutes * MINUTE_MS;
}

function planSessionReminders({
  agenda,
  reminderLeads,
}: PlanInput): PlannedNotification[] {
  return agenda.sessions.flatMap(
    ({id, title, stageId, startsAt, isCancelled}) => {
      const leadMinutes = reminderLeads.get(id);
      if (leadMinutes === undefined || isCancelled) {
        return [];
      }
      const stage = agenda.stages.find(candidate => candidate.id === stageId);
      return {
        id: `session:${id}`,
        dueAt: getReminderTime(startsAt, leadMinutes),
        expiresAt: Date.parse(startsAt),
        title,
        body: joinParts(
          `Starts at ${formatUkClock(startsAt)} UK time`,
          stage?.name,
        ),
      };
    },
  );
}

function planMeetingReminder(meeting: Meeting): PlannedNotification {
  return {
    id: `meeting:${meeting.id}`,
    dueAt: getReminderTime(meeting.startsAt, MEETING_LEAD_MINUTES),
    expiresAt: Date.parse(meeting.startsAt),
    title: formatMeetingTitle(meeting),
    body: joinParts(
      `Starts at ${formatUkClock(meeting.startsAt)} UK time`,
      meeting.place,
    ),
  };
}

function planDoorsOpen(event: EventDetails): PlannedNotification {
  const opensAt = parseUkTime(event.date, event.opensAt).getTime();
  return {
    id: 'ticket:doors',
    dueAt: opensAt,
    expiresAt: opensAt,
    title: `Doors are open at ${event.venue.name}`,
    body: 'Tap to have your ticket ready.',
  };
}

/** Derives every notification that the phone should hold from the cached data. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  return [
    planDoorsOpen(input.agenda.event),
    ...planSessionReminders(input),
    ...input.meetings
      .filter(meeting => meeting.status === 'accepted')
      .map(planMeetingReminder),
  ];
}

/** Makes the phone's scheduler match `plan`. `now` is on the server's clock, `clockOffsetMs` ahead of the phone's. */
export async function reconcileNotifications(
  notifier: Notifier,
  plan: PlannedNotification[],
  now: number,
  clockOffsetMs: number,
): Promise<void> {
  const unmatched = new Map(
    (await notifier.listScheduled()).map(notification => [
      notification.id,
      notification,
    ]),
  );
  for (const {id, dueAt, title, body} of plan.filter(
    ({expiresAt}) => expiresAt > now,
  )) {
    const at = new Date(dueAt - clockOffsetMs);
    const scheduled = unmatched.get(id);
    unmatched.delete(id);
    // An overdue notification has been delivered, unless it is still scheduled for an outdated time.
    if (scheduled ? !isEqual(scheduled, {id, at, title, body}) : dueAt > now) {
      await notifier.schedule(id, at, title, body);
    }
  }
  await Promise.all([...unmatched.keys()].map(id => notifier.cancel(id)));
}
