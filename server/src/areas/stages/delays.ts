import type {Delay, InputOf} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';

const delayColumnsSql = sql`id, stage_id AS "stageId", minutes, session_ids AS "sessionIds"`;

async function shiftSessions(
  transaction: Transaction,
  sessionIds: string[],
  minutes: number,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE sessions SET
      starts_at = starts_at + make_interval(mins => ${minutes}),
      ends_at = ends_at + make_interval(mins => ${minutes})
    WHERE id = ANY(${sessionIds})`);
  transaction.publishEvent('everyone', {type: 'programme.changed'});
  transaction.publishChange('editors', 'StageControls');
}

export async function delayStage(
  transaction: Transaction,
  {fromSessionId, minutes}: InputOf<'delayStage'>,
): Promise<Delay> {
  const delay = requireFound(
    await transaction.queryFirst<Delay>(sql`
      INSERT INTO delays (stage_id, minutes, session_ids)
      SELECT stage_id, ${minutes}, array_agg(later.id)
      FROM sessions earliest JOIN sessions later USING (stage_id)
      WHERE earliest.id = ${fromSessionId} AND later.starts_at >= earliest.starts_at AND NOT later.is_cancelled
      GROUP BY stage_id RETURNING ${delayColumnsSql}`),
  );
  await shiftSessions(transaction, delay.sessionIds, minutes);
  return delay;
}

export async function undoDelay(
  transaction: Transaction,
  delayId: string,
): Promise<Delay> {
  const delay = requireFound(
    await transaction.queryFirst<Delay>(
      sql`DELETE FROM delays WHERE id = ${delayId} RETURNING ${delayColumnsSql}`,
    ),
  );
  await shiftSessions(transaction, delay.sessionIds, -delay.minutes);
  return delay;
}

export function findLastDelay(
  database: Queryable,
  stageId: string,
): Promise<Delay | undefined> {
  return database.queryFirst(sql`
    SELECT ${delayColumnsSql} FROM delays WHERE stage_id = ${stageId} ORDER BY sequence DESC LIMIT 1`);
}
