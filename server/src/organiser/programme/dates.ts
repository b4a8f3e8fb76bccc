import {addDays, format, isValid, parse, parseISO} from 'date-fns';
import {InputError} from '../diagnostics';
import {quoteText} from '../report';

const SPREADSHEET_EPOCH = parseISO('1899-12-30');
const SERIAL_DATE = /^\d{5}$/;

// Numeric dates are day first. Two-digit years come first, because "yyyy" reads "27" as AD 27.
const DATE_FORMATS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'yyyyMMdd',
  'd MMMM yy',
  'd MMMM yyyy',
  'd MMMM',
  'MMMM d yyyy',
  'MMMM d',
]
  .flatMap(dateFormat => [dateFormat, `EEEE ${dateFormat}`])
  .concat('EEEE');

function parseWrittenDate(text: string, eventDate: string): Date | undefined {
  const words = text
    .replace(/(?<=\d)(st|nd|rd|th)\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return DATE_FORMATS.map(dateFormat =>
    parse(words, dateFormat, parseISO(eventDate)),
  ).find(date => isValid(date) && date.getFullYear() >= 2000);
}

/** Returns "yyyy-MM-dd". A missing year, or a bare weekday's week, is taken from `eventDate`. */
export function parseDate(text: string, eventDate: string): string {
  const date = SERIAL_DATE.test(text)
    ? addDays(SPREADSHEET_EPOCH, Number(text))
    : parseWrittenDate(text, eventDate);
  if (!date) {
    throw new InputError(
      `Cannot read the date ${quoteText(text)}. Write it day first, or as ${eventDate}.`,
    );
  }
  return format(date, 'yyyy-MM-dd');
}
