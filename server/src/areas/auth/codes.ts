import {randomInt} from 'node:crypto';
import {limits} from '@foyer/contract';
import {subHours, subMinutes} from 'date-fns';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import type {Job} from '../../platform/jobs';
import {hashText} from '../../platform/secrets';

export type IssuedCode = {email: string; code: string; hasTicket: boolean};

function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}

function getLifetimeStart(now: Date): Date {
  return subMinutes(now, limits.codeLifetimeMinutes);
}

/** Returns the id of the request. Does the same work whether or not `email` has a ticket. */
export async function recordCodeRequest(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string> {
  await transaction.acquireLock(`sign-in:${email}`);
  const request = await transaction.queryFirst<{id: string}>(sql`
    INSERT INTO sign_in_codes (email, requested_at)
    SELECT ${email}, ${now} FROM sign_in_codes
    WHERE email = ${email} AND requested_at > ${getLifetimeStart(now)}
    HAVING count(*) < ${limits.codeRequestsPerLifetime}
    RETURNING id`);
  if (!request) {
    throw new ApiError(
      'rate_limited',
      'We have already sent several codes. Use one of those, or try again in 15 minutes.',
    );
  }
  return request.id;
}

async function isNoTicketMailCapped(
  transaction: Transaction,
  requestId: string,
  email: string,
  now: Date,
): Promise<boolean> {
  await transaction.acquireLock('no-ticket-mail');
  const counts = await transaction.queryOne<{
    total: number;
    toAddress: number;
  }>(sql`
    SELECT count(*) AS total, count(*) FILTER (WHERE email = ${email}) AS "toAddress"
    FROM sign_in_codes WHERE NOT has_ticket AND sent_at > ${subHours(now, 1)} AND id <> ${requestId}`);
  return (
    counts.total >= limits.noTicketMailsPerHour ||
    counts.toAddress >= limits.noTicketMailsPerAddressPerHour
  );
}

/** Generates the code for a request. Returns undefined when no mail should be sent. */
export async function issueCode(
  transaction: Transaction,
  requestId: string,
  now: Date,
): Promise<IssuedCode | undefined> {
  const request = await transaction.queryFirst<Omit<IssuedCode, 'code'>>(sql`
    SELECT email, EXISTS (
      SELECT FROM tickets WHERE tickets.email = sign_in_codes.email AND revoked_at IS NULL
    ) AS "hasTicket"
    FROM sign_in_codes WHERE id = ${requestId}`);
  if (!request) {
    return undefined;
  }
  const {email, hasTicket} = request;
  if (
    !hasTicket &&
    (await isNoTicketMailCapped(transaction, requestId, email, now))
  ) {
    return undefined;
  }
  const code = String(randomInt(10 ** limits.codeLength)).padStart(
    limits.codeLength,
    '0',
  );
  // A previous attempt that timed out may still have been delivered, so its code stays valid.
  await transaction.execute(sql`
    UPDATE sign_in_codes
    SET code_hashes = ${hashCode(email, code)}::text || code_hashes[1:2], sent_at = ${now}, has_ticket = ${hasTicket}
    WHERE id = ${requestId}`);
  return {email, code, hasTicket};
}

/** Returns false, instead of throwing, for a wrong code so that the recorded failure commits. */
export async function consumeCode(
  transaction: Transaction,
  email: string,
  code: string,
  now: Date,
): Promise<boolean> {
  await transaction.acquireLock(`sign-in:${email}`);
  const {failureCount} = await transaction.queryOne<{failureCount: number}>(sql`
    SELECT count(*) AS "failureCount" FROM sign_in_failures
    WHERE email = ${email} AND failed_at > ${getLifetimeStart(now)}`);
  if (failureCount >= limits.wrongCodesBeforeLockout) {
    throw new ApiError(
      'rate_limited',
      'Too many wrong codes. Please wait 15 minutes, then ask for a new one.',
    );
  }
  const isCorrect = await transaction.hasRows(sql`
    UPDATE sign_in_codes SET code_hashes = '{}'
    WHERE email = ${email} AND ${hashCode(email, code)} = ANY(code_hashes) AND sent_at > ${getLifetimeStart(now)}
    RETURNING id`);
  if (!isCorrect) {
    await transaction.execute(
      sql`INSERT INTO sign_in_failures (email, failed_at) VALUES (${email}, ${now})`,
    );
  }
  return isCorrect;
}

export const purgeSignInRecordsJob: Job = {
  name: 'purgeSignInRecords',
  schedule: '0 * * * *',
  async run({database, clock}) {
    const cutoff = subHours(clock.getNow(), 2);
    await database.execute(
      sql`DELETE FROM sign_in_codes WHERE requested_at < ${cutoff}`,
    );
    await database.execute(
      sql`DELETE FROM sign_in_failures WHERE failed_at < ${cutoff}`,
    );
  },
};
