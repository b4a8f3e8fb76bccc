import type {Profile} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {
  buildConnectedSql,
  buildVisibleSql,
  personColumnsSql,
} from './visibility';

/** The interests of `person` that the user aliased `viewer` also has. */
export const sharedInterestsSql = sql`ARRAY(
  SELECT interest FROM unnest(person.interests, person.interest_keys) AS tags (interest, key)
  WHERE key = ANY(viewer.interest_keys))`;

export function queryProfiles(
  database: Queryable,
  viewerId: string,
  condition: Sql,
  now: Date,
): Promise<Profile[]> {
  return database.queryRows(sql`
    SELECT ${personColumnsSql}, person.bio, person.industry, person.interests,
      ${sharedInterestsSql} AS "sharedInterests", person.accepts_meetings AS "acceptsMeetings",
      (SELECT name FROM sponsors WHERE id = person.sponsor_id) AS "sponsorName",
      CASE WHEN connections.id IS NOT NULL
        THEN json_build_object('id', connections.id, 'note', coalesce(note, '')) END AS connection,
      CASE WHEN connections.id IS NOT NULL AND person.shares_contact_details
        THEN json_build_object(
          'email', person.contact_email, 'phone', person.contact_phone, 'link', person.contact_link)
      END AS contact
    FROM users person
    JOIN users viewer ON viewer.id = ${viewerId}
    LEFT JOIN connections ON ${buildConnectedSql(viewerId)}
    LEFT JOIN connection_notes ON connection_id = connections.id AND author_id = viewer.id
    WHERE ${condition} AND ${buildVisibleSql(viewerId, now)}`);
}

export async function getProfile(
  database: Queryable,
  viewerId: string,
  personId: string,
  now: Date,
): Promise<Profile> {
  const [profile] = await queryProfiles(
    database,
    viewerId,
    sql`person.id = ${personId}`,
    now,
  );
  return requireFound(profile);
}
