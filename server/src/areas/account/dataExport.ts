import type {EncodedFile} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {encodeFile} from '../../platform/files';
import {listReminders} from '../agenda/reminders';
import {listDisclosures} from '../leads/disclosures';
import {listMeetings} from '../meetings/meetings';
import {listConnections} from '../people/connections';
import {buildVisibleSql} from '../people/visibility';
import {listBlocks} from '../safety/blocks';
import {getUser} from './users';

function buildSectionQueries(userId: string, now: Date): Record<string, Sql> {
  return {
    tickets: sql`
      SELECT tickets.name, tickets.title, tickets.company, type,
        revoked_at AS "revokedAt", scanned_at AS "checkedInAt"
      FROM users JOIN tickets USING (email) LEFT JOIN check_ins ON ticket_id = tickets.id
      WHERE users.id = ${userId}`,
    messages: sql`
      SELECT sender_id = ${userId} AS "isSent", person.name AS "otherPerson", text,
        messages.photo_key AS "photoKey", messages.created_at AS "createdAt"
      FROM conversations
      JOIN messages ON (sender_id, recipient_id) = (user_id, other_id)
      LEFT JOIN users person
        ON person.id = CASE WHEN user_id = ${userId} THEN other_id ELSE user_id END
        AND ${buildVisibleSql(userId, now)}
      WHERE user_id = ${userId} OR (other_id = ${userId} AND person.id IS NOT NULL)
      ORDER BY sequence`,
    photoThumbnails: sql`
      SELECT key, encode(thumbnail, 'base64') AS "jpegBase64" FROM media WHERE owner_id = ${userId}`,
    questions: sql`SELECT text, status, created_at AS "createdAt" FROM questions WHERE author_id = ${userId}`,
    upvotes: sql`SELECT question_id AS "questionId" FROM upvotes WHERE user_id = ${userId}`,
    votes: sql`
      SELECT question, label AS answer
      FROM votes JOIN polls ON polls.id = poll_id JOIN poll_options ON poll_options.id = option_id
      WHERE user_id = ${userId}`,
    quizAttempts: sql`
      SELECT quiz_id AS "quizId", score, finished_at AS "finishedAt" FROM quiz_attempts WHERE user_id = ${userId}`,
    reports: sql`SELECT kind, reason, created_at AS "createdAt" FROM reports WHERE reporter_id = ${userId}`,
  };
}

export async function exportPersonalData(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<EncodedFile> {
  const sections: Record<string, unknown> = {
    account: await getUser(database, userId),
    reminders: await listReminders(database, userId),
    connections: await listConnections(database, userId),
    meetings: await listMeetings(database, userId, now),
    sharedWithSponsors: await listDisclosures(database, userId),
    blocks: await listBlocks(database, userId),
  };
  for (const [name, query] of Object.entries(
    buildSectionQueries(userId, now),
  )) {
    sections[name] = await database.queryRows(query);
  }
  return encodeFile(
    'my-foyer-data.json',
    'application/json',
    JSON.stringify(sections, null, 2),
  );
}
