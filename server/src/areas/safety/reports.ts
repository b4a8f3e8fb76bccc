import {type InputOf, limits, type Report} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {buildReportableSql} from '../people/visibility';

type ReportedContent = {name: string; content: string; photoKey: string | null};

function findReportedContent(
  database: Queryable,
  reporterId: string,
  {userId, messageId}: InputOf<'createReport'>,
  now: Date,
): Promise<ReportedContent | undefined> {
  if (messageId) {
    return database.queryFirst(sql`
      SELECT name, text AS content, messages.photo_key AS "photoKey"
      FROM messages JOIN users ON users.id = sender_id
      WHERE sender_id = ${userId} AND recipient_id = ${reporterId} AND messages.id = ${messageId}`);
  }
  return database.queryFirst(sql`
    SELECT name, photo_key AS "photoKey",
      array_to_string(array_remove(ARRAY[title, company, bio] || interests, ''), chr(10)) AS content
    FROM users person
    WHERE id = ${userId} AND ${buildReportableSql(reporterId, now)}`);
}

/** Stores a copy of the content, so that editing it or deleting the account does not remove the evidence. */
export async function createReport(
  transaction: Transaction,
  reporterId: string,
  report: InputOf<'createReport'>,
  now: Date,
): Promise<{id: string}> {
  await lockUsers(transaction, [reporterId]);
  const openReports = await transaction.queryRows(
    sql`SELECT FROM reports WHERE reporter_id = ${reporterId}`,
  );
  if (openReports.length >= limits.openReportsPerAccount) {
    throw new ApiError(
      'rate_limited',
      'The organisers are still reviewing your earlier reports. Please speak to the help desk.',
    );
  }
  const {name, content, photoKey} = requireFound(
    await findReportedContent(transaction, reporterId, report, now),
  );
  transaction.publishChange('editors', 'Reports');
  return transaction.queryOne(sql`
    WITH photo_copy AS (
      INSERT INTO media (content_type, image, thumbnail)
      SELECT content_type, image, thumbnail FROM media WHERE key = ${photoKey} RETURNING key
    )
    INSERT INTO reports (kind, reporter_id, subject_id, subject_name, reason, content, photo_key, created_at)
    VALUES (
      ${report.messageId ? 'message' : 'profile'}, ${reporterId}, ${report.userId}, ${name},
      ${report.reason}, ${content}, (SELECT key FROM photo_copy), ${now})
    RETURNING id`);
}

export function listReports(database: Queryable): Promise<Report[]> {
  return database.queryRows(sql`
    SELECT id, kind, subject_id AS "subjectId", subject_name AS "subjectName",
      (SELECT name FROM users WHERE id = reporter_id) AS "reporterName",
      reason, content, photo_key AS "photoKey", created_at AS "createdAt"
    FROM reports ORDER BY created_at`);
}

export async function closeReport(
  transaction: Transaction,
  reportId: string,
): Promise<void> {
  await transaction.execute(sql`
    WITH report AS (DELETE FROM reports WHERE id = ${reportId} RETURNING photo_key)
    DELETE FROM media USING report WHERE key = photo_key`);
  transaction.publishChange('editors', 'Reports');
}
