import type {Role} from '@foyer/contract';
import sql from 'sql-template-tag';
import {createCache} from './cache';
import type {Database} from './database';
import {ApiError, requireFound} from './errors';
import {hashText} from './secrets';

const MAX_CACHED_CALLERS = 60_000;

export type Caller = {
  userId: string;
  role: Role;
  sponsorId: string | null;
  isSuspended: boolean;
  tokenHash: string;
};

type AccountAccess = Omit<Caller, 'userId' | 'tokenHash'> & {
  isRevoked: boolean;
  tokenHashes: string[];
};

/** Resolves an Authorization header, or rejects with `unauthenticated` or `revoked`. */
export type Authenticator = (
  authorization: string | undefined,
) => Promise<Caller>;

export function hashBearerToken(authorization: string | undefined): string {
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  return hashText(requireFound(token, 'unauthenticated'));
}

/** Removing a token, or changing a role, ticket or suspension, must publish `access.changed`. */
export function createAuthenticator(database: Database): Authenticator {
  // A token never changes owner, so this cache needs no invalidation.
  const tokenOwners = createCache(database.bus, {
    maxEntries: MAX_CACHED_CALLERS,
    async load(tokenHash) {
      const token = await database.queryFirst<{userId: string}>(sql`
        SELECT user_id AS "userId" FROM auth_tokens WHERE token_hash = ${tokenHash}`);
      return requireFound(token, 'unauthenticated').userId;
    },
  });

  const accounts = createCache(database.bus, {
    maxEntries: MAX_CACHED_CALLERS,
    async load(userId) {
      const account = await database.queryFirst<AccountAccess>(sql`
        SELECT role, sponsor_id AS "sponsorId", is_revoked AS "isRevoked",
          EXISTS (SELECT FROM suspensions WHERE user_id = users.id) AS "isSuspended",
          ARRAY(SELECT token_hash FROM auth_tokens WHERE user_id = users.id) AS "tokenHashes"
        FROM users WHERE id = ${userId}`);
      return requireFound(account, 'unauthenticated');
    },
  });

  database.bus.onAccessChange(accounts.delete);

  return async authorization => {
    const tokenHash = hashBearerToken(authorization);
    const userId = await tokenOwners.get(tokenHash);
    if (!(await accounts.get(userId)).tokenHashes.includes(tokenHash)) {
      // The token may have been issued after the account was cached.
      accounts.delete(userId);
    }
    const {role, sponsorId, isSuspended, isRevoked, tokenHashes} =
      await accounts.get(userId);
    if (!tokenHashes.includes(tokenHash)) {
      throw new ApiError('unauthenticated');
    }
    if (isRevoked) {
      throw new ApiError('revoked');
    }
    return {userId, role, sponsorId, isSuspended, tokenHash};
  };
}
