import type {Override, Stage} from '@foyer/contract';
import {compact} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {stageColumnsSql} from '../agenda/sessions';

export async function setOverride(
  transaction: Transaction,
  stageId: string,
  override: Override | null,
): Promise<Stage> {
  const sessionIds = compact([override?.nowSessionId, override?.nextSessionId]);
  const sessions = await transaction.queryRows(sql`
    SELECT FROM sessions WHERE id = ANY(${sessionIds}) AND stage_id = ${stageId} AND NOT is_cancelled`);
  if (sessions.length < sessionIds.length) {
    throw new ApiError(
      'invalid_request',
      'Choose two different sessions on this stage.',
    );
  }
  const stage = requireFound(
    await transaction.queryFirst<Stage>(sql`
      UPDATE stages SET override = ${override} WHERE id = ${stageId} RETURNING ${stageColumnsSql}`),
  );
  transaction.publishEvent('everyone', {type: 'nowNext.changed', stage});
  return stage;
}
