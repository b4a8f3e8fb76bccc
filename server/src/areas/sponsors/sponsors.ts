import type {Sponsor, SponsorFields} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';

export type Representative = {userId: string; sponsorId: string};

function buildSponsorQuery(viewerId: string, condition: Sql): Sql {
  return sql`
    SELECT id, name, description, stand, links, logo_key AS "logoKey", (
      SELECT json_build_object('id', id, 'questionCount', jsonb_array_length(questions), 'myScore', score)
      FROM quizzes LEFT JOIN quiz_attempts ON quiz_id = id AND user_id = ${viewerId}
      WHERE sponsor_id = sponsors.id
    ) AS quiz
    FROM sponsors WHERE ${condition} ORDER BY lower(name)`;
}

export function listSponsors(
  database: Queryable,
  viewerId: string,
): Promise<Sponsor[]> {
  return database.queryRows(buildSponsorQuery(viewerId, sql`true`));
}

export async function updateSponsor(
  transaction: Transaction,
  {userId, sponsorId}: Representative,
  {description, stand, links}: SponsorFields,
): Promise<Sponsor> {
  await transaction.execute(sql`
    UPDATE sponsors SET description = ${description}, stand = ${stand}, links = ${JSON.stringify(links)}
    WHERE id = ${sponsorId}`);
  transaction.publishChange({sponsorId}, 'Sponsors');
  return transaction.queryOne(
    buildSponsorQuery(userId, sql`id = ${sponsorId}`),
  );
}
