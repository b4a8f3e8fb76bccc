import {limits, type Match} from '@foyer/contract';
import {chunk, Semaphore} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Database, Transaction} from '../../platform/database';
import {enqueueJob, type Job} from '../../platform/jobs';
import {sharedInterestsSql} from './profiles';
import {buildListedSql, personJsonSql} from './visibility';

const SAME_INDUSTRY_BONUS = 0.2;
const USERS_PER_JOB = 50;

type MatchRow = Omit<Match, 'reasons'> & {
  sharedInterests: string[];
  sharedIndustry: string | null;
};

// During onboarding most lists are stale, and recomputing them must not occupy the whole pool.
const recomputationSemaphore = new Semaphore(2);

async function replaceMatches(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  // The revision is read before the profiles, so a concurrent save leaves this list stale.
  // The row lock also serialises recomputations for one user.
  await transaction.execute(sql`
      INSERT INTO match_lists (user_id, revision) SELECT id, revision FROM users, profile_revision WHERE id = ${userId}
      ON CONFLICT (user_id) DO UPDATE SET revision = excluded.revision`);
  await transaction.execute(sql`DELETE FROM matches WHERE user_id = ${userId}`);
  await transaction.execute(sql`
      INSERT INTO matches (user_id, other_id, score)
      SELECT viewer.id, person.id,
        (SELECT count(*) FROM unnest(person.interest_keys) key WHERE key = ANY(viewer.interest_keys))::float
          / greatest(cardinality(viewer.interest_keys), 1)
          + CASE WHEN person.industry_key = viewer.industry_key THEN ${SAME_INDUSTRY_BONUS}::float ELSE 0 END
          AS score
      FROM users viewer, users person
      WHERE viewer.id = ${userId} AND ${buildListedSql(userId)}
        AND (person.interest_keys && viewer.interest_keys OR person.industry_key = viewer.industry_key)
      ORDER BY score DESC, person.id LIMIT ${limits.matchCount}`);
}

async function recomputeMatches(
  database: Database,
  userId: string,
): Promise<void> {
  await recomputationSemaphore.acquire();
  await database
    .runTransaction(transaction => replaceMatches(transaction, userId))
    .finally(() => recomputationSemaphore.release());
}

export const recomputeMatchesJob: Job<{userIds: string[]}> = {
  name: 'recomputeMatches',
  priority: 1,
  async run({database}, {userIds}) {
    for (const userId of userIds) {
      await recomputeMatches(database, userId);
    }
  },
};

export const recomputeAllMatchesJob: Job = {
  name: 'recomputeAllMatches',
  schedule: '0 2 * * *',
  async run({database}) {
    const users = await database.queryRows<{id: string}>(
      sql`SELECT id FROM users WHERE NOT is_revoked`,
    );
    for (const userIds of chunk(
      users.map(user => user.id),
      USERS_PER_JOB,
    )) {
      await enqueueJob(database, recomputeMatchesJob, {userIds});
    }
  },
};

/** Marks every match list stale and recomputes the list of the user who saved. */
export async function invalidateMatches(
  transaction: Transaction,
  saverId: string,
): Promise<void> {
  await enqueueJob(transaction, recomputeMatchesJob, {userIds: [saverId]});
  await transaction.execute(
    sql`UPDATE profile_revision SET revision = revision + 1`,
  );
}

function attachReasons({
  sharedInterests,
  sharedIndustry,
  ...match
}: MatchRow): Match {
  const reasons: string[] = [];
  if (sharedInterests.length > 0) {
    reasons.push(`Shared interests: ${sharedInterests.join(', ')}`);
  }
  if (sharedIndustry) {
    reasons.push(`Same industry: ${sharedIndustry}`);
  }
  return {...match, reasons};
}

export async function listMatches(
  database: Database,
  userId: string,
): Promise<Match[]> {
  const isCurrent = await database.hasRows(
    sql`SELECT FROM match_lists JOIN profile_revision USING (revision) WHERE user_id = ${userId}`,
  );
  if (!isCurrent) {
    await recomputeMatches(database, userId);
  }
  const rows = await database.queryRows<MatchRow>(sql`
    SELECT user_id AS "userId", other_id AS "otherId", score, ${personJsonSql} AS person,
      ${sharedInterestsSql} AS "sharedInterests",
      CASE WHEN person.industry_key = viewer.industry_key THEN person.industry END AS "sharedIndustry"
    FROM matches JOIN users viewer ON viewer.id = user_id JOIN users person ON person.id = other_id
    WHERE user_id = ${userId} AND ${buildListedSql(userId)}
    ORDER BY score DESC, other_id`);
  return rows.map(attachReasons);
}
