import {
  eventSchema,
  formatCount,
  formatUkDay,
  getUkDate,
  parseUkTime,
} from '@foyer/contract';
import {saveEvent} from '../areas/agenda/event';
import {getAgenda} from '../areas/agenda/sessions';
import type {Transaction} from '../platform/database';
import {parseInput} from './diagnostics';
import {parseJson, readInputFile} from './input/file';
import {formatSection, quoteText} from './report';

export async function importEvent(
  transaction: Transaction,
  filePath: string,
): Promise<string[]> {
  const document = parseJson(await readInputFile(filePath));
  const event = parseInput(eventSchema, document);
  await saveEvent(transaction, event);

  const {name, date, opensAt, closesAt, venue} = event;
  const day = formatUkDay(parseUkTime(date, opensAt));
  const unknownKeys = Object.keys(document as object).filter(
    key => !Object.hasOwn(event, key),
  );
  const reportLines = [
    `Event: ${name} at ${venue.name}, ${day}, ${opensAt}–${closesAt} UK time.`,
    ...formatSection('Unknown keys, ignored', unknownKeys.map(quoteText)),
  ];

  const {sessions} = await getAgenda(transaction);
  const otherDaySessions = sessions.filter(
    session => !session.isCancelled && getUkDate(session.startsAt) !== date,
  );
  if (otherDaySessions.length > 0) {
    reportLines.push(
      `The programme has ${formatCount(otherDaySessions.length, 'session')} on another day. Import it again.`,
    );
  }
  return reportLines;
}
