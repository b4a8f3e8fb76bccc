import {limits, type Ranking, type ResponseOf} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Caller} from '../../platform/authenticator';
import type {Queryable} from '../../platform/database';
import {toList} from '../../platform/http/lists';
import {buildListedSql} from '../people/visibility';

const isRankedSql = sql`quiz_score IS NOT NULL AND role = 'attendee' AND NOT is_revoked`;

export async function getLeaderboard(
  database: Queryable,
  {userId, role}: Caller,
): Promise<ResponseOf<'getLeaderboard'>> {
  const columnsSql = sql`
    quiz_score AS score, id = ${userId} AS "isMe",
    CASE WHEN name <> '' AND (id = ${userId} OR ${role === 'editor'} OR ${buildListedSql(userId)})
      THEN name ELSE 'Attendee' END AS name`;
  const leaders = await database.queryRows<Omit<Ranking, 'rank'>>(sql`
    SELECT ${columnsSql} FROM users person WHERE ${isRankedSql}
    ORDER BY -quiz_score, quiz_finished_at, id LIMIT ${limits.leaderboardSize}`);
  const ownRanking = await database.queryFirst<Ranking>(sql`
    SELECT ${columnsSql}, (
      SELECT count(*) FROM users WHERE ${isRankedSql}
        AND (-quiz_score, quiz_finished_at, id) <= (-person.quiz_score, person.quiz_finished_at, person.id)
    ) AS rank
    FROM users person WHERE id = ${userId} AND ${isRankedSql}`);
  return {
    ...toList(leaders.map((leader, index) => ({...leader, rank: index + 1}))),
    me: ownRanking ?? null,
  };
}
