import type {Disclosure, InputOf} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {eraseStoredResponses} from '../../platform/http/idempotency';

const disclosureColumnsSql = sql`
  sponsor_id AS "sponsorId", name AS "sponsorName", logo_key AS "logoKey", source, consent,
  created_at AS "createdAt", decided_at AS "decidedAt"`;

export function listDisclosures(
  database: Queryable,
  userId: string,
): Promise<Disclosure[]> {
  return database.queryRows(sql`
    SELECT ${disclosureColumnsSql} FROM leads JOIN sponsors ON sponsors.id = sponsor_id
    WHERE user_id = ${userId} ORDER BY created_at DESC`);
}

export async function setConsent(
  transaction: Transaction,
  userId: string,
  {sponsorId, consent}: InputOf<'setConsent'>,
  now: Date,
): Promise<Disclosure> {
  const wasEmailShared = await transaction.hasRows(sql`
    SELECT FROM leads WHERE sponsor_id = ${sponsorId} AND user_id = ${userId} AND consent = 'email'`);
  const {leadId, ...disclosure} = requireFound(
    await transaction.queryFirst<Disclosure & {leadId: string}>(sql`
      UPDATE leads
      SET consent = ${consent}, decided_at = ${now}, note = CASE WHEN ${consent === 'withdrawn'} THEN '' ELSE note END
      FROM sponsors WHERE sponsors.id = sponsor_id AND sponsor_id = ${sponsorId} AND user_id = ${userId}
      RETURNING leads.id AS "leadId", ${disclosureColumnsSql}`),
  );
  if (wasEmailShared || consent === 'withdrawn') {
    await eraseStoredResponses(transaction, [leadId]);
  }
  transaction.publishChange({sponsorId}, 'Leads', 'Meetings');
  return disclosure;
}
