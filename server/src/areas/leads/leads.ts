import {
  formatUkClock,
  getUkDate,
  type EncodedFile,
  type InputOf,
  type Lead,
  type ResponseOf,
} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {encodeFile, formatCsv} from '../../platform/files';
import type {Representative} from '../sponsors/sponsors';
import {resolveScannedUserId} from '../tickets/tickets';

type NewLead = {sponsorId: string; userId: string; source: Lead['source']};

export function listLeads(
  database: Queryable,
  sponsorId: string,
  condition: Sql = sql`true`,
): Promise<Lead[]> {
  return database.queryRows(sql`
    SELECT leads.id, name, title, company, CASE WHEN consent = 'email' THEN email END AS email,
      source, note, leads.created_at AS "createdAt"
    FROM leads JOIN users ON users.id = user_id
    WHERE leads.sponsor_id = ${sponsorId} AND consent IS DISTINCT FROM 'withdrawn' AND NOT is_revoked AND ${condition}
    ORDER BY leads.created_at DESC`);
}

/** Returns whether the lead is new. A withdrawal is undone by the attendee's own booking, never by a scan. */
export async function recordLead(
  transaction: Transaction,
  {sponsorId, userId, source}: NewLead,
  now: Date,
): Promise<boolean> {
  const isNew = await transaction.hasRows(sql`
    INSERT INTO leads (sponsor_id, user_id, source, created_at) VALUES (${sponsorId}, ${userId}, ${source}, ${now})
    ON CONFLICT (sponsor_id, user_id) DO UPDATE
    SET source = excluded.source, created_at = excluded.created_at, consent = NULL, decided_at = NULL
    WHERE leads.consent = 'withdrawn' AND excluded.source = 'booking'
    RETURNING id`);
  if (isNew) {
    transaction.publishChange({sponsorId}, 'Leads');
    transaction.publishChange({userIds: [userId]}, 'Disclosures');
  }
  return isNew;
}

export async function scanVisitor(
  transaction: Transaction,
  representative: Representative,
  qrPayload: string,
  now: Date,
): Promise<ResponseOf<'scanVisitor'>> {
  const {sponsorId} = representative;
  const userId = await resolveScannedUserId(
    transaction,
    representative.userId,
    qrPayload,
  );
  const isNew = await recordLead(
    transaction,
    {sponsorId, userId, source: 'scan'},
    now,
  );
  const [lead] = await listLeads(
    transaction,
    sponsorId,
    sql`user_id = ${userId}`,
  );
  return {...requireFound(lead, 'lead_withdrawn'), isNew};
}

export async function setLeadNote(
  transaction: Transaction,
  sponsorId: string,
  {id, note}: InputOf<'updateLead'>,
): Promise<Lead> {
  await transaction.execute(
    sql`UPDATE leads SET note = ${note} WHERE id = ${id} AND sponsor_id = ${sponsorId}`,
  );
  transaction.publishChange({sponsorId}, 'Leads');
  const [lead] = await listLeads(transaction, sponsorId, sql`leads.id = ${id}`);
  return requireFound(lead);
}

export async function exportLeads(
  database: Queryable,
  sponsorId: string,
): Promise<EncodedFile> {
  const rows = (await listLeads(database, sponsorId)).map(lead => [
    lead.name,
    lead.title,
    lead.company,
    lead.email,
    lead.source,
    `${getUkDate(lead.createdAt)} ${formatUkClock(lead.createdAt)}`,
    lead.note,
  ]);
  return encodeFile(
    'leads.csv',
    'text/csv',
    formatCsv(
      ['Name', 'Job title', 'Company', 'E-mail', 'Source', 'UK time', 'Note'],
      rows,
    ),
  );
}
