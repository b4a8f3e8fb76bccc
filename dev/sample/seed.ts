import {isSessionRunning} from '@foyer/contract';
import sql from 'sql-template-tag';
import {saveEvent} from '../../server/src/areas/agenda/event';
import type {Transaction} from '../../server/src/platform/database';
import {requireFound} from '../../server/src/platform/errors';
import {seedAccounts} from './accounts';
import {getMidMorning, sampleEvent} from './event';
import {seedNetworking} from './networking';
import {seedProgramme} from './programme';
import {seedSponsors} from './sponsors';
import {seedStageActivity} from './stageActivity';

export async function seedSampleEvent(transaction: Transaction): Promise<void> {
  await saveEvent(transaction, sampleEvent);
  const sessions = await seedProgramme(transaction);
  const accounts = await seedAccounts(transaction);
  const currentSession = requireFound(
    sessions.find(session =>
      isSessionRunning(session, getMidMorning(sampleEvent).getTime()),
    ),
  );
  await seedStageActivity(transaction, accounts, currentSession.id);
  await seedSponsors(transaction, accounts);
  await seedNetworking(transaction, accounts);
  // The sample's own mail would bury the sign-in codes in the dev mailbox.
  await transaction.execute(
    sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`,
  );
}
