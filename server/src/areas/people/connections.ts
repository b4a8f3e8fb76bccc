import type {Connection, InputOf, ResponseOf} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {resolveScannedUserId} from '../tickets/tickets';
import {buildReachableSql, personJsonSql} from './visibility';

export function listConnections(
  database: Queryable,
  userId: string,
  condition: Sql = sql`true`,
): Promise<Connection[]> {
  return database.queryRows(sql`
    SELECT connections.id, user_a AS "userA", user_b AS "userB", 'scan' AS source, scanned_by AS "scannerId",
      connections.created_at AS "createdAt", coalesce(note, '') AS note, ${personJsonSql} AS person
    FROM connections
    JOIN users person ON person.id = CASE WHEN user_a = ${userId} THEN user_b ELSE user_a END
    LEFT JOIN connection_notes ON connection_id = connections.id AND author_id = ${userId}
    WHERE ${userId} IN (user_a, user_b) AND removed_by IS NULL AND ${buildReachableSql(userId)} AND ${condition}
    ORDER BY connections.created_at DESC`);
}

async function getConnection(
  database: Queryable,
  userId: string,
  connectionId: string,
): Promise<Connection> {
  const [connection] = await listConnections(
    database,
    userId,
    sql`connections.id = ${connectionId}`,
  );
  return requireFound(connection);
}

export async function connectByScan(
  transaction: Transaction,
  scannerId: string,
  qrPayload: string,
  now: Date,
): Promise<ResponseOf<'createConnection'>> {
  const scannedId = await resolveScannedUserId(
    transaction,
    scannerId,
    qrPayload,
  );
  if (
    !(await transaction.hasRows(
      sql`SELECT FROM users person WHERE id = ${scannedId} AND ${buildReachableSql(scannerId)}`,
    ))
  ) {
    throw new ApiError('unknown_ticket');
  }
  const [userA, userB] = [scannerId, scannedId].sort();
  const isNew = await transaction.hasRows(sql`
    INSERT INTO connections (user_a, user_b, scanned_by, created_at) VALUES (${userA}, ${userB}, ${scannerId}, ${now})
    ON CONFLICT (user_a, user_b) DO UPDATE
    SET removed_by = NULL, scanned_by = excluded.scanned_by, created_at = excluded.created_at
    WHERE connections.removed_by = ${scannerId}
    RETURNING id`);
  if (isNew) {
    transaction.publishChange({userIds: [scannerId, scannedId]}, 'Connections');
  }
  const [connection] = await listConnections(
    transaction,
    scannerId,
    sql`person.id = ${scannedId}`,
  );
  return {...requireFound(connection, 'connection_removed'), isNew};
}

export async function setConnectionNote(
  transaction: Transaction,
  userId: string,
  {id, note}: InputOf<'updateConnection'>,
): Promise<Connection> {
  const connection = await getConnection(transaction, userId, id);
  await transaction.execute(sql`
    INSERT INTO connection_notes (connection_id, author_id, note) VALUES (${id}, ${userId}, ${note})
    ON CONFLICT (connection_id, author_id) DO UPDATE SET note = excluded.note`);
  return {...connection, note};
}

export async function removeConnection(
  transaction: Transaction,
  userId: string,
  connectionId: string,
): Promise<void> {
  const {userA, userB} = await getConnection(transaction, userId, connectionId);
  await transaction.execute(
    sql`UPDATE connections SET removed_by = ${userId} WHERE id = ${connectionId} AND removed_by IS NULL`,
  );
  await transaction.execute(
    sql`DELETE FROM connection_notes WHERE connection_id = ${connectionId} AND author_id = ${userId}`,
  );
  transaction.publishChange({userIds: [userA, userB]}, 'Connections');
}
