import {getUkDate, parseUkTime} from '@foyer/contract';
import {addMinutes, isValid, parseISO} from 'date-fns';
import {InputError} from '../diagnostics';
import {quoteText} from '../report';
import {
  MINUTES_PER_DAY,
  parseClockTime,
  parseDuration,
  qualifyRangeStart,
} from './clockTimes';
import {parseDate} from './dates';

// An end before both its start and this time of day is on the next morning.
const OVERNIGHT_LIMIT_MINUTES = 4 * 60;

// Bounds the backtracking of the patterns below.
const MAX_TIME_LENGTH = 80;

const ZONED_TIMESTAMP =
  /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::[\d.]+)?) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)$/;
const SERIAL_TIMESTAMP = /^(\d{5})(\.\d+)$/;
const WRITTEN_TIMESTAMP =
  /^(.{5,}?[\da-z]),?(?: at |(?<=\d)T| )(\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?|\d{1,2} ?[ap]m)(?:\.\d+)?$/i;
const TIME_RANGE =
  /^(\d[\d:.apm ]*?|.* \d{1,2}:\d\d[.apm ]*?) ?(?:[-–—]|to) ?(\d[\d:.apm ]*|noon)$/i;

/** A session's time as its file spells it. Any but `start` may be ''. */
export type TimeFields = {
  date: string;
  start: string;
  end: string;
  duration: string;
};

export type SessionTimes = {startsAt: Date; endsAt: Date | null};

function splitTimestamp(text: string): {dateText?: string; clockText: string} {
  const [, serialDate, dayFraction] = text.match(SERIAL_TIMESTAMP) ?? [];
  if (serialDate) {
    return {dateText: serialDate, clockText: `0${dayFraction}`};
  }
  const [, dateText, clockText = text] = text.match(WRITTEN_TIMESTAMP) ?? [];
  return {dateText, clockText};
}

function parseZonedTimestamp(text: string): Date {
  const instant = parseISO(
    text.replace(ZONED_TIMESTAMP, '$1$2').replace('UTC', 'Z'),
  );
  if (!isValid(instant)) {
    throw new InputError(`The time ${quoteText(text)} does not exist.`);
  }
  return instant;
}

/** `minutes` is a wall-clock time, which differs from elapsed time on the day the clocks change. */
function getUkInstant(date: string, minutes: number): Date {
  const wallTime = addMinutes(`${date}T00:00Z`, minutes).toISOString();
  return parseUkTime(wallTime.slice(0, 10), wallTime.slice(11, 16));
}

function parseStart({date, start}: TimeFields, eventDate: string): Date {
  if (ZONED_TIMESTAMP.test(start)) {
    return parseZonedTimestamp(start);
  }
  const {dateText = splitTimestamp(date).dateText ?? date, clockText} =
    splitTimestamp(start);
  return getUkInstant(
    dateText ? parseDate(dateText, eventDate) : eventDate,
    parseClockTime(clockText),
  );
}

function parseEnd({end, duration}: TimeFields, startsAt: Date): Date | null {
  if (!end) {
    const durationMinutes = parseDuration(duration);
    return durationMinutes > 0 ? addMinutes(startsAt, durationMinutes) : null;
  }
  if (ZONED_TIMESTAMP.test(end)) {
    return parseZonedTimestamp(end);
  }
  const startDate = getUkDate(startsAt);
  const {dateText, clockText} = splitTimestamp(end);
  const minutes = parseClockTime(clockText);
  if (dateText) {
    return getUkInstant(parseDate(dateText, startDate), minutes);
  }
  const endsAt = getUkInstant(startDate, minutes);
  return endsAt < startsAt && minutes < OVERNIGHT_LIMIT_MINUTES
    ? getUkInstant(startDate, minutes + MINUTES_PER_DAY)
    : endsAt;
}

/** Moves the second half of a start such as "11:00 - 12.00" into `end`. */
function splitRange(fields: TimeFields): TimeFields {
  const [, start, end] = fields.start.match(TIME_RANGE) ?? [];
  return start && end
    ? {...fields, start: qualifyRangeStart(start, end), end: fields.end || end}
    : fields;
}

/** A time with no offset is UK time, and one with no date is on `eventDate`. */
export function parseSessionTimes(
  fields: TimeFields,
  eventDate: string,
): SessionTimes {
  const overlongText = Object.values(fields).find(
    text => text.length > MAX_TIME_LENGTH,
  );
  if (overlongText) {
    throw new InputError(`${quoteText(overlongText)} is not a date or a time.`);
  }
  const splitFields = splitRange(fields);
  const startsAt = parseStart(splitFields, eventDate);
  return {startsAt, endsAt: parseEnd(splitFields, startsAt)};
}
