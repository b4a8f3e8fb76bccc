import {findEvent} from '../../areas/agenda/event';
import type {Transaction} from '../../platform/database';
import {Diagnostics, InputError} from '../diagnostics';
import type {TableOptions} from '../input/table';
import {formatChanges, formatSection} from '../report';
import {planChanges, sessionOutcomes} from './changes';
import {readProgrammeFile} from './formats';
import type {IncomingSession} from './matching';
import {buildSchedule} from './schedule';
import {deleteUnusedStages, saveStages, type FileStage} from './stages';
import {loadSessionsForUpdate, saveSessions} from './storage';

function listIncomingSessions({
  id: stageId,
  sessions,
}: FileStage): IncomingSession[] {
  return sessions.map(
    ({sourceId, title, description, speakers, startsAt, endsAt}) => ({
      sourceId,
      values: {
        stageId,
        title,
        description,
        speakers,
        time: {startsAt, endsAt},
        isCancelled: false,
      },
    }),
  );
}

export async function importProgramme(
  transaction: Transaction,
  filePath: string,
  options: TableOptions,
): Promise<string[]> {
  const event = await findEvent(transaction);
  if (!event) {
    throw new InputError(
      'The programme needs the event’s date. Run the "event" command first.',
    );
  }
  const diagnostics = new Diagnostics();
  const entries = await readProgrammeFile(filePath, options, diagnostics);
  const sessions = buildSchedule(entries, event.date, diagnostics);
  diagnostics.assertNoProblems();
  if (sessions.length === 0) {
    throw new InputError(
      [
        `The file has no sessions on the event’s day, ${event.date}.`,
        ...diagnostics.formatNotes(),
      ].join('\n'),
    );
  }

  await transaction.acquireLock('programme-import');
  const records = await loadSessionsForUpdate(transaction);
  const stages = await saveStages(transaction, sessions);
  const changes = planChanges(stages.flatMap(listIncomingSessions), records);
  await saveSessions(
    transaction,
    changes.map(change => change.record),
  );
  const deletedStageNames = await deleteUnusedStages(transaction, stages);
  transaction.publishEvent('everyone', {type: 'programme.changed'});

  return [
    ...formatChanges('Sessions', sessionOutcomes, changes),
    ...formatSection(
      'Stages',
      stages.map(stage => stage.name),
    ),
    ...formatSection('Empty stages removed', deletedStageNames),
    ...diagnostics.formatNotes(),
  ];
}
