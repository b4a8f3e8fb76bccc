import {
  idSchema,
  limits,
  normaliseSearchText,
  type InputOf,
  type List,
  type Person,
  type Profile,
} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {toPage} from '../../platform/http/lists';
import {buildSearchSql} from '../../platform/search';
import {
  buildConnectedSql,
  buildListedSql,
  buildVisibleSql,
  personColumnsSql,
} from './visibility';

const ID_LENGTH = 36;

/** The interests of `person` that the user aliased `viewer` also has. */
export const sharedInterestsSql = sql`ARRAY(
  SELECT interest FROM unnest(person.interests, person.interest_keys) AS tags (interest, key)
  WHERE key = ANY(viewer.interest_keys))`;

function encodeCursor({id, name}: Person): string {
  return Buffer.from(id + normaliseSearchText(name)).toString('base64url');
}

function buildAfterCursorSql(cursor: string | undefined): Sql {
  if (!cursor) {
    return sql`true`;
  }
  const text = Buffer.from(cursor, 'base64url').toString();
  const id = idSchema.safeParse(text.slice(0, ID_LENGTH));
  if (!id.success || text.includes('\0')) {
    throw new ApiError(
      'invalid_request',
      'cursor: Pass the `next` value of the previous page.',
    );
  }
  return sql`(sort_name, id) > (${text.slice(ID_LENGTH)}, ${id.data})`;
}

export async function searchDirectory(
  database: Queryable,
  viewerId: string,
  {q, cursor}: InputOf<'searchPeople'>,
): Promise<List<Person>> {
  const people = await database.queryRows<Person>(sql`
    SELECT ${personColumnsSql} FROM users person
    WHERE ${buildListedSql(viewerId)} AND ${buildSearchSql(q)} AND ${buildAfterCursorSql(cursor)}
    ORDER BY sort_name, id LIMIT ${limits.pageSize + 1}`);
  return toPage(people, limits.pageSize, encodeCursor);
}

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
