import {formatCount} from '@foyer/contract';
import sql, {raw} from 'sql-template-tag';
import {closePoll} from '../areas/polls/polls';
import {TICKETS_LOCK} from '../areas/tickets/lock';
import type {Transaction} from '../platform/database';
import {InputError} from './diagnostics';

const CONFIRMATION_WORD = 'erase';

// The tables that deleting from `users` does not empty, in foreign key order.
// Questions and announcements are free text, which can name people.
const PERSONAL_TABLES = [
  'blocks',
  'announcements',
  'questions',
  'reports',
  'suspensions',
  'quiz_attempts',
  'idempotency_keys',
  'identities',
  'sign_in_codes',
  'sign_in_failures',
  'tickets',
];

export async function confirmErasure(
  readAnswer: (question: string) => Promise<string>,
): Promise<void> {
  const answer = await readAnswer(
    'This removes every ticket, account, message, photo, question and lead, and cannot be undone.\n' +
      `Type "${CONFIRMATION_WORD}" to go on: `,
  );
  if (answer.trim() !== CONFIRMATION_WORD) {
    throw new InputError(
      `Erasing was not confirmed. Type "${CONFIRMATION_WORD}" when asked, or add --yes.`,
    );
  }
}

/** Closing stores each poll's totals, which then survive the deletion of its votes. */
async function closeOpenPolls(
  transaction: Transaction,
  now: Date,
): Promise<void> {
  const polls = await transaction.queryRows<{id: string}>(
    sql`SELECT id FROM polls WHERE status = 'open' FOR UPDATE`,
  );
  for (const poll of polls) {
    await closePoll(transaction, poll.id, now);
  }
}

async function deleteQueuedJobs(transaction: Transaction): Promise<void> {
  // complete_jobs skips a job that a worker has locked.
  await transaction.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs`);
  await transaction.execute(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

export async function erasePersonalData(
  transaction: Transaction,
  now: Date,
): Promise<string[]> {
  // Account creation takes this lock too, so no sign-in can outlast the erasure.
  await transaction.acquireLock(TICKETS_LOCK);
  await closeOpenPolls(transaction, now);

  const users = await transaction.queryRows<{id: string}>(
    sql`DELETE FROM users RETURNING id`,
  );
  for (const table of PERSONAL_TABLES) {
    await transaction.execute(sql`DELETE FROM ${raw(table)}`);
  }
  await transaction.execute(sql`
    DELETE FROM media WHERE NOT EXISTS (SELECT FROM sponsors WHERE logo_key = key)`);
  await deleteQueuedJobs(transaction);

  transaction.publishEvent(
    {userIds: users.map(user => user.id)},
    {type: 'access.changed'},
  );
  return [
    `Erased ${formatCount(users.length, 'account')} and all other personal data.`,
    'The event, programme, sponsors, quizzes and poll totals remain. Delete your backups too.',
  ];
}
