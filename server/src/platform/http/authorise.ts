import type {Access} from '@foyer/contract';
import {
  hashBearerToken,
  type Authenticator,
  type Caller,
} from '../authenticator';
import {ApiError} from '../errors';
import {hashText} from '../secrets';

export type Authoriser = (
  access: Access,
  authorization: string | undefined,
) => Promise<Caller | undefined>;

export function createAuthoriser(
  authenticate: Authenticator,
  feedSecret: string | undefined,
): Authoriser {
  return async (access, authorization) => {
    if (access === 'public') {
      return undefined;
    }
    if (access === 'feed') {
      // Digests are compared, so the comparison's timing reveals nothing about the secret.
      if (
        !feedSecret ||
        hashBearerToken(authorization) !== hashText(feedSecret)
      ) {
        throw new ApiError(
          'unauthenticated',
          'The bearer token is not the ticket feed’s secret, or the feed is off.',
        );
      }
      return undefined;
    }
    const caller = await authenticate(authorization);
    if (access === 'networking' && caller.isSuspended) {
      throw new ApiError('suspended');
    }
    if (
      (access === 'editor' || access === 'sponsor') &&
      caller.role !== access
    ) {
      throw new ApiError('forbidden');
    }
    return caller;
  };
}
