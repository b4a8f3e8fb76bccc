import {
  hashDoorCode,
  limits,
  type DoorConflict,
  type DoorEntry,
  type InputOf,
} from '@foyer/contract';
import {min} from 'date-fns';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {TICKETS_LOCK} from '../tickets/lock';

type DoorRow = Omit<DoorEntry, 'codeHashes' | 'checkIn'> & {
  codes: string[];
  scanId: string | null;
  scannedAt: string;
  scannedBy: string;
};

const holderNameSql = sql`coalesce(nullif(tickets.name, ''), tickets.email)`;
const scannerNameSql = sql`coalesce((SELECT nullif(name, '') FROM users WHERE id = scanned_by), 'door staff')`;

async function queryDoorEntries(
  database: Queryable,
  condition: Sql,
): Promise<DoorEntry[]> {
  const rows = await database.queryRows<DoorRow>(sql`
    SELECT tickets.id, revision, ${holderNameSql} AS name, company, type,
      array_remove(ARRAY[qr_payload, barcode], NULL) AS codes, revoked_at IS NOT NULL AS "isRevoked",
      check_ins.id AS "scanId", scanned_at AS "scannedAt", ${scannerNameSql} AS "scannedBy"
    FROM tickets LEFT JOIN check_ins ON ticket_id = tickets.id
    WHERE ${condition} ORDER BY revision LIMIT ${limits.doorPageSize + 1}`);
  return rows.map(({codes, scanId, scannedAt, scannedBy, ...entry}) => ({
    ...entry,
    codeHashes: codes.map(hashDoorCode),
    checkIn: scanId ? {scanId, at: scannedAt, by: scannedBy} : null,
  }));
}

async function getDoorEntry(
  database: Queryable,
  ticketId: string,
): Promise<DoorEntry> {
  const [entry] = await queryDoorEntries(
    database,
    sql`tickets.id = ${ticketId}`,
  );
  return requireFound(entry);
}

export function listDoorEntriesAfter(
  database: Queryable,
  revision: number,
): Promise<DoorEntry[]> {
  return queryDoorEntries(database, sql`revision > ${revision}`);
}

export async function getLatestRevision(database: Queryable): Promise<number> {
  const {revision} = await database.queryOne<{revision: number}>(
    sql`SELECT coalesce(max(revision), 0) AS revision FROM tickets`,
  );
  return revision;
}

async function publishCheckInChange(
  transaction: Transaction,
  ticketId: string,
): Promise<DoorEntry> {
  // The update gives the ticket a new revision, so other lanes receive it.
  const holders = await transaction.queryRows<{userId: string}>(sql`
    WITH ticket AS (UPDATE tickets SET revision = DEFAULT WHERE id = ${ticketId} RETURNING email)
    SELECT id AS "userId" FROM users JOIN ticket USING (email)`);
  transaction.publishChange(
    {userIds: holders.map(holder => holder.userId)},
    'Account',
  );
  return getDoorEntry(transaction, ticketId);
}

/** The lane has already admitted the person, so the scan is recorded whatever the ticket's state. */
export async function recordScan(
  transaction: Transaction,
  editorId: string,
  scan: InputOf<'recordDoorScan'>,
  now: Date,
): Promise<DoorEntry> {
  const scannedAt = min([scan.scannedAt, now]);
  await transaction.acquireLock(TICKETS_LOCK);
  const {codeHashes} = await getDoorEntry(transaction, scan.ticketId);
  const isOutdatedCode =
    scan.codeHash !== undefined && !codeHashes.includes(scan.codeHash);
  await transaction.execute(sql`
    INSERT INTO door_scans (id, ticket_id, scanned_at, scanned_by, conflict)
    SELECT ${scan.id}, id, ${scannedAt}, ${editorId}, 
      CASE WHEN ${isOutdatedCode} THEN 'afterTransfer' WHEN revoked_at <= ${scannedAt} THEN 'afterRevocation' END
    FROM tickets WHERE id = ${scan.ticketId}
    ON CONFLICT DO NOTHING`);
  return publishCheckInChange(transaction, scan.ticketId);
}

export async function undoScan(
  transaction: Transaction,
  scanId: string,
): Promise<DoorEntry> {
  await transaction.acquireLock(TICKETS_LOCK);
  const scan = await transaction.queryFirst<{ticketId: string}>(sql`
    UPDATE door_scans SET is_undone = true WHERE id = ${scanId} RETURNING ticket_id AS "ticketId"`);
  return publishCheckInChange(transaction, requireFound(scan).ticketId);
}

export function listConflicts(database: Queryable): Promise<DoorConflict[]> {
  return database.queryRows(sql`
    SELECT door_scans.id, ${holderNameSql} AS name, scanned_at AS "scannedAt", ${scannerNameSql} AS "scannedBy",
      coalesce(conflict, 'duplicate') AS outcome
    FROM door_scans JOIN tickets ON tickets.id = ticket_id
    LEFT JOIN (SELECT id AS check_in_id FROM check_ins) first_scans ON check_in_id = door_scans.id
    WHERE NOT is_undone AND (conflict IS NOT NULL OR check_in_id IS NULL)
    ORDER BY scanned_at DESC`);
}
