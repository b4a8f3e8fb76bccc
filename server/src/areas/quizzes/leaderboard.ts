import {limits, type Ranking, type ResponseOf} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Caller} from '../../platform/authenticator';
import type {Queryable} from '../../platform/database';
import {toList} from '../../platform/http/lists';
import {buildListedSql} from '../people/visibility';

export async function getLeaderboard(
  database: Queryable,
  {userId, role}: Caller,
): Promise<ResponseOf<'getLeaderboard'>> {
  const rankings = await database.queryRows<Ranking>(sql`
    WITH ranked AS (
      SELECT user_id, sum(score) AS score,
        row_number() OVER (ORDER BY sum(score) DESC, max(finished_at), user_id) AS rank
      FROM quiz_attempts JOIN users ON id = user_id
      WHERE score IS NOT NULL AND role = 'attendee' AND NOT is_revoked
      GROUP BY user_id
    )
    SELECT rank, score, user_id = ${userId} AS "isMe", coalesce((
      SELECT nullif(name, '') FROM users person
      WHERE id = ranked.user_id AND (id = ${userId} OR ${role === 'editor'} OR ${buildListedSql(userId)})
    ), 'Attendee') AS name
    FROM ranked WHERE rank <= ${limits.leaderboardSize} OR user_id = ${userId} ORDER BY rank`);
  return {
    ...toList(rankings.slice(0, limits.leaderboardSize)),
    me: rankings.find(ranking => ranking.isMe) ?? null,
  };
}
