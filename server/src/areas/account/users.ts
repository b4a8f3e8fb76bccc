import type {User, UserChanges} from '@foyer/contract';
import {uniqBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {hashText} from '../../platform/secrets';
import {TICKETS_LOCK} from '../tickets/lock';

/** The ticket that the app shows to `users`: a live one, and always the same while that stays live. */
export const ownTicketIdSql = sql`(
  SELECT id FROM tickets WHERE tickets.email = users.email
  ORDER BY revoked_at IS NULL DESC, id = first_ticket_id DESC, id LIMIT 1)`;

export async function getUser(
  database: Queryable,
  userId: string,
): Promise<User> {
  const user = await database.queryFirst<User>(sql`
    SELECT id, email, ${ownTicketIdSql} AS "ticketId", role, sponsor_id AS "sponsorId",
      name, title, company, bio, industry, interests, photo_key AS "photoKey",
      contact_email AS "contactEmail", contact_phone AS "contactPhone", contact_link AS "contactLink",
      shares_contact_details AS "sharesContactDetails", in_directory AS "inDirectory",
      accepts_meetings AS "acceptsMeetings", arrival_detection AS "arrivalDetection",
      receives_mail AS "receivesMail", is_onboarded AS "isOnboarded", created_at AS "createdAt",
      EXISTS (SELECT FROM suspensions WHERE user_id = users.id) AS "isSuspended"
    FROM users WHERE id = ${userId}`);
  return requireFound(user);
}

/** Locks in id order, so that concurrent callers cannot deadlock. */
export async function lockUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction.execute(
    sql`SELECT FROM users WHERE id = ANY(${userIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Returns the id of the account of `email`, which is created from its live ticket if necessary. */
export async function ensureUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string> {
  await transaction.acquireSharedLock(TICKETS_LOCK);
  const ticket = requireFound(
    await transaction.queryFirst<{id: string}>(sql`
      SELECT id FROM tickets WHERE email = ${email} AND revoked_at IS NULL ORDER BY name = '', revision LIMIT 1`),
    'no_ticket',
  );
  const {id} = await transaction.queryOne<{id: string}>(sql`
    INSERT INTO identities (email_hash) VALUES (${hashText(email)})
    ON CONFLICT (email_hash) DO UPDATE SET email_hash = excluded.email_hash RETURNING id`);
  await transaction.execute(sql`
    INSERT INTO users (id, email, first_ticket_id, name, title, company, created_at, quiz_score, quiz_finished_at)
    SELECT ${id}, email, id, name, title, company, ${now}, earlier_attempts.*
    FROM tickets, (SELECT sum(score), max(finished_at) FROM quiz_attempts WHERE user_id = ${id}) earlier_attempts
    WHERE id = ${ticket.id} ON CONFLICT DO NOTHING`);
  return id;
}

/** Writes every editable field, and the match columns derived from them. */
export async function saveUser(
  transaction: Transaction,
  userId: string,
  fields: Required<UserChanges>,
): Promise<void> {
  const interests = uniqBy(fields.interests, interest =>
    interest.toLowerCase(),
  );
  const industry = fields.industry || null;
  await transaction.execute(sql`
    UPDATE users SET
      name = ${fields.name}, title = ${fields.title}, company = ${fields.company}, bio = ${fields.bio},
      industry = ${industry}, interests = ${interests}, photo_key = ${fields.photoKey},
      contact_email = ${fields.contactEmail}, contact_phone = ${fields.contactPhone},
      contact_link = ${fields.contactLink}, shares_contact_details = ${fields.sharesContactDetails},
      in_directory = ${fields.inDirectory}, accepts_meetings = ${fields.acceptsMeetings},
      arrival_detection = ${fields.arrivalDetection}, receives_mail = ${fields.receivesMail},
      is_onboarded = ${fields.isOnboarded},
      interest_keys = ${interests.map(interest => interest.toLowerCase())},
      industry_key = ${industry?.toLowerCase()}
    WHERE id = ${userId}`);
  transaction.publishSignal('listing.changed', userId);
}
