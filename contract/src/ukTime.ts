import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {limits} from './limits';

const UK_TIME_ZONE = 'Europe/London';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const SLOT_MS = limits.slotMinutes * MINUTE_MS;

type Instant = Date | string | number;

type EventHours = {date: string; opensAt: string; closesAt: string};

export type EventPhase = 'before' | 'during' | 'after';

/** Example: "09:05". */
export function formatUkClock(instant: Instant): string {
  return formatInTimeZone(instant, UK_TIME_ZONE, 'HH:mm');
}

/** Example: "09:05–09:45". */
export function formatUkRange(startsAt: Instant, endsAt: Instant): string {
  return `${formatUkClock(startsAt)}–${formatUkClock(endsAt)}`;
}

/** Example: "09:00–09:15". */
export function formatUkSlot(startsAt: string): string {
  return formatUkRange(startsAt, Date.parse(startsAt) + SLOT_MS);
}

/** Example: "Thursday 18 March 2027". */
export function formatUkDay(instant: Instant): string {
  return formatInTimeZone(instant, UK_TIME_ZONE, 'EEEE d MMMM yyyy');
}

/** Example: "09:05" on the same UK day as `now`, otherwise "17 Mar, 09:05". */
export function formatUkMoment(instant: Instant, now: Instant): string {
  return getUkDate(instant) === getUkDate(now)
    ? formatUkClock(instant)
    : formatInTimeZone(instant, UK_TIME_ZONE, 'd MMM, HH:mm');
}

/** Example: "2027-03-18". */
export function getUkDate(instant: Instant): string {
  return formatInTimeZone(instant, UK_TIME_ZONE, 'yyyy-MM-dd');
}

/** Converts a `date` ("2027-03-18") and a UK `clock` time ("09:05") to an instant. */
export function parseUkTime(date: string, clock: string): Date {
  return fromZonedTime(`${date}T${clock}`, UK_TIME_ZONE);
}

/** `during` is the whole of the event's date in London. */
export function getEventPhase(
  {date}: {date: string},
  now: Instant,
): EventPhase {
  const today = getUkDate(now);
  if (today === date) {
    return 'during';
  }
  return today < date ? 'before' : 'after';
}

/** Lists the start of every quarter-hour slot that fits in the event's hours, as ISO times. */
export function listSlotTimes({date, opensAt, closesAt}: EventHours): string[] {
  const firstStart =
    Math.ceil(parseUkTime(date, opensAt).getTime() / SLOT_MS) * SLOT_MS;
  const lastStart = parseUkTime(date, closesAt).getTime() - SLOT_MS;
  const slotTimes: string[] = [];
  for (let start = firstStart; start <= lastStart; start += SLOT_MS) {
    slotTimes.push(new Date(start).toISOString());
  }
  return slotTimes;
}
