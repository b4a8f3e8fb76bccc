import type {EventDetails} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';

export async function findEvent(
  database: Queryable,
): Promise<EventDetails | undefined> {
  const row = await database.queryFirst<{details: EventDetails}>(
    sql`SELECT details FROM event`,
  );
  return row?.details;
}

export async function getEvent(database: Queryable): Promise<EventDetails> {
  return requireFound(await findEvent(database), 'no_event');
}

export async function saveEvent(
  transaction: Transaction,
  event: EventDetails,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO event (details) VALUES (${JSON.stringify(event)})
    ON CONFLICT (is_singleton) DO UPDATE SET details = excluded.details`);
  transaction.publishEvent('everyone', {type: 'programme.changed'});
}
