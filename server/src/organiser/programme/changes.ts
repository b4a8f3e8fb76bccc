import {randomUUID} from 'node:crypto';
import {formatUkRange} from '@foyer/contract';
import {difference, isEqual} from 'es-toolkit';
import {mergeValues} from '../merge';
import {quoteText, type Change} from '../report';
import {matchSessions, type IncomingSession} from './matching';
import type {SessionRecord, SessionValues} from './storage';

export const sessionOutcomes = [
  'added',
  'changed',
  'cancelled',
  'unchanged',
] as const;

type Outcome = (typeof sessionOutcomes)[number];

type SessionChange = Change<Outcome> & {record: SessionRecord};

const fieldLabels: Record<keyof SessionValues, string> = {
  stageId: 'stage',
  title: 'title',
  description: 'description',
  speakers: 'speakers',
  time: 'time',
  isCancelled: 'cancellation status',
};

function formatLabel({time, title}: SessionValues): string {
  return `${formatUkRange(time.startsAt, time.endsAt)} ${quoteText(title)}`;
}

function classifyChange(
  previous: SessionValues,
  merged: SessionValues,
): Outcome {
  if (merged.isCancelled && !previous.isCancelled) {
    return 'cancelled';
  }
  return isEqual(previous, merged) ? 'unchanged' : 'changed';
}

function planAddition({sourceId, values}: IncomingSession): SessionChange {
  return {
    outcome: 'added',
    label: formatLabel(values),
    conflictingFields: [],
    record: {id: randomUUID(), sourceId, current: values, imported: values},
  };
}

function planUpdate(
  record: SessionRecord & {imported: SessionValues},
  incoming: Partial<SessionValues>,
): SessionChange {
  const {current, imported, conflictingKeys} = mergeValues(record, incoming);
  return {
    outcome: classifyChange(record.current, current),
    label: formatLabel(current),
    conflictingFields: conflictingKeys.map(key => fieldLabels[key]),
    record: {...record, current, imported},
  };
}

/** An imported session that `sessions` omits is cancelled. One that staff added is left alone. */
export function planChanges(
  sessions: IncomingSession[],
  records: SessionRecord[],
): SessionChange[] {
  const matches = matchSessions(sessions, records);
  const listedChanges = sessions.map(session => {
    const {sourceId, values} = session;
    const record = matches.get(session);
    return record
      ? planUpdate(
          {...record, sourceId, imported: record.imported ?? values},
          values,
        )
      : planAddition(session);
  });
  const omittedChanges = difference(records, [...matches.values()]).flatMap(
    ({imported, ...record}) =>
      imported ? planUpdate({...record, imported}, {isCancelled: true}) : [],
  );
  return [...listedChanges, ...omittedChanges];
}
