import sql from 'sql-template-tag';
import type {Caller} from '../../platform/authenticator';
import type {Queryable, Transaction} from '../../platform/database';
import {generateSecret, hashText} from '../../platform/secrets';

export async function issueToken(
  database: Queryable,
  userId: string,
): Promise<string> {
  const token = generateSecret();
  await database.execute(
    sql`INSERT INTO auth_tokens (token_hash, user_id) VALUES (${hashText(token)}, ${userId})`,
  );
  return token;
}

export async function deleteToken(
  transaction: Transaction,
  {userId, tokenHash}: Caller,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM auth_tokens WHERE token_hash = ${tokenHash}`,
  );
  transaction.publishEvent({userIds: [userId]}, {type: 'access.changed'});
}
