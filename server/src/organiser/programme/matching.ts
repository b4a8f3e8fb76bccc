import {groupByKey} from '../grouping';
import {getNameKey} from '../input/text';
import type {SessionRecord, SessionValues} from './storage';

export type IncomingSession = {sourceId: string | null; values: SessionValues};

type MatchRule = {
  getKey(session: IncomingSession): string | null;
  isAllowed?(record: SessionRecord, session: IncomingSession): boolean;
};

// Tried in order. The rules that add to the title tell repeats, such as breaks, apart.
const matchRules: MatchRule[] = [
  {getKey: ({sourceId}) => sourceId},
  {
    getKey: ({values}) =>
      `${getNameKey(values.title)} ${values.stageId} ${values.time.startsAt}`,
  },
  {getKey: ({values}) => getNameKey(values.title)},
  {getKey: ({values}) => `${getNameKey(values.title)} ${values.stageId}`},
  {getKey: ({values}) => `${getNameKey(values.title)} ${values.time.startsAt}`},
  {
    getKey: ({values}) => `${values.stageId} ${values.time.startsAt}`,
    // A different id, or the slot of a session that was never or is no longer in the file, is a new session.
    isAllowed: ({sourceId, imported}, session) =>
      imported?.isCancelled === false && !(sourceId && session.sourceId),
  },
];

/** Pairs a session with a record when, among those still unpaired, only those two share a key. */
export function matchSessions(
  sessions: IncomingSession[],
  records: SessionRecord[],
): Map<IncomingSession, SessionRecord> {
  const matches = new Map<IncomingSession, SessionRecord>();
  const unmatchedRecords = new Set(records);

  for (const {getKey, isAllowed = () => true} of matchRules) {
    // The file knows nothing of staff edits, so it is compared with the last import.
    const recordsByKey = groupByKey(
      unmatchedRecords,
      ({sourceId, imported, current}) =>
        getKey({sourceId, values: imported ?? current}),
    );
    const unmatchedSessions = sessions.filter(session => !matches.has(session));
    for (const [key, [session, ...otherSessions]] of groupByKey(
      unmatchedSessions,
      getKey,
    )) {
      const [record, ...otherRecords] = recordsByKey.get(key) ?? [];
      const isUnique = otherSessions.length === 0 && otherRecords.length === 0;
      if (record && isUnique && isAllowed(record, session)) {
        matches.set(session, record);
        unmatchedRecords.delete(record);
      }
    }
  }
  return matches;
}
