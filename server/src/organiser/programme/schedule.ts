import {
  createRequiredTextSchema,
  formatUkRange,
  getUkDate,
  limits,
  sessionFieldsSchema,
} from '@foyer/contract';
import {addMinutes, min} from 'date-fns';
import {compact, uniq} from 'es-toolkit';
import type {z} from 'zod';
import {
  InputError,
  parseInput,
  type Diagnostics,
  type Located,
} from '../diagnostics';
import {findDuplicates, groupByKey} from '../grouping';
import {convertToPlainText} from '../input/markup';
import {getNameKey} from '../input/text';
import {quoteText} from '../report';
import type {ProgrammeEntry} from './entry';
import {parseSessionTimes, type SessionTimes} from './sessionTimes';

const DEFAULT_STAGE_NAME = 'Main stage';
const DEFAULT_DURATION_MINUTES = 30;
const MAX_ENTRY_COUNT = 5000;

const fileSessionSchema = sessionFieldsSchema.omit({stageId: true}).extend({
  stageName: createRequiredTextSchema(limits.nameLength),
  sourceId: createRequiredTextSchema(limits.linkLength).nullable(),
});

export type FileSession = Located & z.infer<typeof fileSessionSchema>;

type TimedEntry = ProgrammeEntry & SessionTimes;

function selectEventDay(
  entries: ProgrammeEntry[],
  eventDate: string,
  diagnostics: Diagnostics,
): TimedEntry[] {
  return diagnostics.parseRecords(entries, entry => {
    if (entry.isCancelled || !entry.time.start) {
      const reason = entry.isCancelled ? 'marked cancelled' : 'no start time';
      diagnostics.addNote(entry, `Skipped, ${reason}`);
      return undefined;
    }
    const times = parseSessionTimes(entry.time, eventDate);
    const date = getUkDate(times.startsAt);
    if (date !== eventDate) {
      diagnostics.addNote(entry, `Skipped, on another day, ${date}`);
      return undefined;
    }
    return {...entry, ...times};
  });
}

function fillStageNames(
  entries: TimedEntry[],
  diagnostics: Diagnostics,
): TimedEntry[] {
  const stageName =
    entries.find(entry => entry.stageName)?.stageName ?? DEFAULT_STAGE_NAME;
  return entries.map(entry => {
    if (entry.stageName) {
      return entry;
    }
    diagnostics.addNote(entry, `No stage, so put on ${quoteText(stageName)}`);
    return {...entry, stageName};
  });
}

function reportDuplicates(
  sessions: FileSession[],
  diagnostics: Diagnostics,
): void {
  const groups = findDuplicates(
    sessions,
    ({sourceId, title, stageName, startsAt}) =>
      sourceId ?? getNameKey(`${title} ${startsAt} ${stageName}`),
  );
  for (const group of groups) {
    const [{sourceId, title}] = group;
    diagnostics.addProblem(
      group,
      sourceId
        ? `These sessions share the id ${quoteText(sourceId)}.`
        : `${quoteText(title)} is listed more than once with the same stage and start.`,
    );
  }
}

/** Returns the validated sessions of `eventDate`, each with a stage and an end. */
export function buildSchedule(
  entries: ProgrammeEntry[],
  eventDate: string,
  diagnostics: Diagnostics,
): FileSession[] {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new InputError(
      `The file has ${entries.length} sessions. The limit is ${MAX_ENTRY_COUNT}.`,
    );
  }
  const dayEntries = fillStageNames(
    selectEventDay(entries, eventDate, diagnostics),
    diagnostics,
  );
  const entriesByStage = groupByKey(dayEntries, entry =>
    getNameKey(entry.stageName),
  );

  function inferEnd(entry: TimedEntry): Date {
    const laterStarts = (entriesByStage.get(getNameKey(entry.stageName)) ?? [])
      .map(other => other.startsAt)
      .filter(startsAt => startsAt > entry.startsAt);
    if (laterStarts.length > 0) {
      return min(laterStarts);
    }
    diagnostics.addNote(
      entry,
      `No end and last on its stage, so given ${DEFAULT_DURATION_MINUTES} minutes`,
    );
    return addMinutes(entry.startsAt, DEFAULT_DURATION_MINUTES);
  }

  const sessions = diagnostics.parseRecords(dayEntries, entry => {
    const {location, startsAt} = entry;
    const endsAt = entry.endsAt ?? inferEnd(entry);
    if (endsAt <= startsAt) {
      throw new InputError(
        `The session must end after it starts (found ${formatUkRange(startsAt, endsAt)}).`,
      );
    }
    const fields = parseInput(fileSessionSchema, {
      sourceId: entry.sourceId || null,
      stageName: entry.stageName,
      title: entry.title,
      description: convertToPlainText(entry.description),
      speakers: uniq(compact(entry.speakers)),
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
    });
    return {location, ...fields};
  });
  reportDuplicates(sessions, diagnostics);
  return sessions;
}
