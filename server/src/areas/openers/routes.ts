import {limits} from '@foyer/contract';
import type {ServerContext} from '../../platform/context';
import {ApiError} from '../../platform/errors';
import {defineRoute, type Area} from '../../platform/http/route';
import {createRateLimit} from '../../platform/rateLimit';
import {getProfile} from '../people/profiles';
import {generateOpeners} from './generation';

export function createOpenerArea({openers, logger}: ServerContext): Area {
  const consumeOpenerQuota = createRateLimit(
    limits.openerRequestsPerHour,
    3600,
  );
  let activeRequestCount = 0;

  return {
    routes: [
      defineRoute(
        'suggestOpeners',
        async ({database, caller: {userId}, input: {profileIds}, now}) => {
          const recipientId = profileIds.find(id => id !== userId);
          if (!recipientId || !profileIds.includes(userId)) {
            throw new ApiError(
              'forbidden',
              'profileIds must hold your own id and one other.',
            );
          }
          const sender = await getProfile(database, userId, userId, now);
          const recipient = await getProfile(
            database,
            userId,
            recipientId,
            now,
          );
          if (!openers || activeRequestCount >= openers.concurrency) {
            throw new ApiError('openers_unavailable');
          }
          activeRequestCount += 1;
          try {
            await consumeOpenerQuota(userId);
            return {
              drafts: await generateOpeners(openers.model, sender, recipient),
            };
          } catch (error) {
            logger.warn({error}, 'Opener generation failed');
            throw new ApiError('openers_unavailable');
          } finally {
            activeRequestCount -= 1;
          }
        },
      ),
    ],
  };
}
