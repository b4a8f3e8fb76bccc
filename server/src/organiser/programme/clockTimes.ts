import {InputError} from '../diagnostics';
import {quoteText} from '../report';

export const MINUTES_PER_DAY = 24 * 60;

// Without am, pm or a leading zero, an hour from 1 to this one may well mean the afternoon.
const LAST_AMBIGUOUS_HOUR = 6;

const SERIAL_TIME = /^0\.\d+$/;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::[0-5]\d)?)? ?(?:([ap])\.? ?m\.?)?$/i;
const PM_SUFFIX = /p\.? ?m\.?$/i;
const UNQUALIFIED_TWELVE_HOUR_TIME = /^([1-9]|1[0-2])([:.]\d\d)?$/;
const DURATION =
  /^(?:(\d{1,2}) ?(?::|h|hrs?|hours?))? ?(?:(\d{1,3}) ?(?::00|m|mins?|minutes?)?)?$/i;

/** Returns minutes since midnight. */
export function parseClockTime(text: string): number {
  if (SERIAL_TIME.test(text)) {
    return Math.round(Number(text) * MINUTES_PER_DAY);
  }
  const [, hourText, minuteText = '0', meridiem] =
    text.replace(/^(12 ?)?(noon|midday)$/i, '12:00').match(CLOCK_TIME) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!hourText || hour > (meridiem ? 12 : 24)) {
    throw new InputError(
      `Cannot read the time ${quoteText(text)}. Write it like 14:30 or 2:30 pm.`,
    );
  }
  if (meridiem) {
    return ((hour % 12) + (PM_SUFFIX.test(text) ? 12 : 0)) * 60 + minute;
  }
  if (!hourText.startsWith('0') && hour <= LAST_AMBIGUOUS_HOUR) {
    throw new InputError(
      `The time ${quoteText(text)} could be morning or afternoon. Add am or pm, or use the 24-hour clock.`,
    );
  }
  return hour * 60 + minute;
}

/** In "2 - 3 pm" the suffix covers both times, and in "11 - 1 pm" only the end. */
export function qualifyRangeStart(start: string, end: string): string {
  const afternoonStart = `${start} pm`;
  const sharesSuffix =
    PM_SUFFIX.test(end) &&
    UNQUALIFIED_TWELVE_HOUR_TIME.test(start) &&
    parseClockTime(afternoonStart) < parseClockTime(end);
  return sharesSuffix ? afternoonStart : start;
}

/** Returns minutes. Accepts "45", "45 min", "1h 30m" and "01:30". */
export function parseDuration(text: string): number {
  const match = text.match(DURATION);
  const [, hours = 0, minutes = 0] = match ?? [];
  if (!match || Number(hours) > 24) {
    throw new InputError(
      `Cannot read the duration ${quoteText(text)}. Write it in minutes, like 45.`,
    );
  }
  return Number(hours) * 60 + Number(minutes);
}
