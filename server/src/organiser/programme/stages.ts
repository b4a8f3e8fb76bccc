import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {groupByKey} from '../grouping';
import {getNameKey} from '../input/text';
import type {FileSession} from './schedule';

export type FileStage = {id: string; name: string; sessions: FileSession[]};

/** Saves the stages of `sessions` in order of first appearance, ahead of any other stage. */
export async function saveStages(
  transaction: Transaction,
  sessions: FileSession[],
): Promise<FileStage[]> {
  const sessionsByStage = groupByKey(sessions, session =>
    getNameKey(session.stageName),
  );
  const storedStages = await transaction.queryRows<{id: string; name: string}>(
    sql`UPDATE stages SET position = ${sessionsByStage.size} RETURNING id, name`,
  );
  const storedIds = new Map(
    storedStages.map(({id, name}) => [getNameKey(name), id]),
  );
  const stages = [...sessionsByStage].map(([key, stageSessions]) => ({
    id: storedIds.get(key) ?? randomUUID(),
    name: stageSessions[0].stageName,
    sessions: stageSessions,
  }));
  for (const [position, {id, name}] of stages.entries()) {
    await transaction.execute(sql`
      INSERT INTO stages (id, name, position) VALUES (${id}, ${name}, ${position})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, position = excluded.position`);
  }
  return stages;
}

/** Deletes each stage that has no session and is not in `fileStages`, and returns their names. */
export async function deleteUnusedStages(
  transaction: Transaction,
  fileStages: FileStage[],
): Promise<string[]> {
  const stages = await transaction.queryRows<{name: string}>(sql`
    DELETE FROM stages
    WHERE id <> ALL(${fileStages.map(stage => stage.id)})
      AND NOT EXISTS (SELECT FROM sessions WHERE stage_id = stages.id)
    RETURNING name`);
  return stages.map(stage => stage.name);
}
