import type {Person} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/errors';

// Every route, image and export decides who sees whom with these conditions.
// Each tests a row of `users` that has the alias `person`.

/** A user id, or a column that holds one. */
type Viewer = string | Sql;

export const personColumnsSql = sql`
  person.id, person.name, person.title, person.company, person.photo_key AS "photoKey"`;

export const personJsonSql = sql`(SELECT to_json(summary) FROM (SELECT ${personColumnsSql}) summary)`;

const isActiveSql = sql`(
  NOT person.is_revoked AND NOT EXISTS (SELECT FROM suspensions WHERE suspensions.user_id = person.id))`;

/** `person` is listed for everyone who has no block with them. */
export const isInDirectorySql = sql`(person.in_directory AND ${isActiveSql})`;

/** Selects the id of everyone who has blocked `user` or whom `user` has blocked. */
export function buildBlockedIdsSql(user: Viewer): Sql {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${user}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${user}`;
}

/** `person` has a live ticket, is not suspended, and has no block with `viewer`. */
export function buildReachableSql(viewer: Viewer): Sql {
  return sql`(${isActiveSql} AND person.id NOT IN (${buildBlockedIdsSql(viewer)}))`;
}

/** `person` appears in the directory and the matches of `viewer`. */
export function buildListedSql(viewer: Viewer): Sql {
  return sql`(person.in_directory AND person.id <> ${viewer} AND ${buildReachableSql(viewer)})`;
}

/** `viewer` may open the profile of `person`. */
export function buildVisibleSql(viewer: Viewer, now: Date): Sql {
  return sql`(${buildReachableSql(viewer)} AND (
    person.in_directory
    OR person.id = ${viewer}
    OR EXISTS (SELECT FROM conversations shared WHERE shared.user_id = ${viewer} AND shared.other_id = person.id)
    OR EXISTS (SELECT FROM connections WHERE ${buildConnectedSql(viewer)})
    OR EXISTS (
      SELECT FROM meetings shared
      WHERE shared.kind = 'peer'
        AND (shared.requester_id, shared.invitee_id) IN ((${viewer}, person.id), (person.id, ${viewer}))
        AND (shared.status = 'accepted' OR (shared.status = 'requested' AND shared.starts_at > ${now})))))`;
}

/** `viewer` may block or report `person`. Someone who writes and then blocks must not escape either. */
export function buildReportableSql(viewer: Viewer, now: Date): Sql {
  return sql`(person.id <> ${viewer} AND (
    ${buildVisibleSql(viewer, now)}
    OR EXISTS (SELECT FROM conversations WHERE user_id = ${viewer} AND other_id = person.id)
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewer} AND blocked_id = person.id)))`;
}

/** The row of `connections` is the live connection between `viewer` and `person`. */
export function buildConnectedSql(viewer: Viewer): Sql {
  return sql`(user_a = least(${viewer}, person.id) AND user_b = greatest(${viewer}, person.id) AND removed_by IS NULL)`;
}

/** Throws the same `not_found` for an unknown id, a hidden person and the viewer's own id. */
export async function getVisiblePeer(
  database: Queryable,
  viewerId: string,
  personId: string,
  now: Date,
): Promise<Person> {
  const person = await database.queryFirst<Person>(sql`
    SELECT ${personColumnsSql} FROM users person
    WHERE id = ${personId} AND id <> ${viewerId} AND ${buildVisibleSql(viewerId, now)}`);
  return requireFound(person);
}
