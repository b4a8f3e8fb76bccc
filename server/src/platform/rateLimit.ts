import {RateLimiterMemory} from 'rate-limiter-flexible';
import {ApiError} from './errors';

/** Counts per account within one process. Never key by IP address: a venue shares one. */
export function createRateLimit(
  points: number,
  durationSeconds: number,
): (userId: string) => Promise<void> {
  const limiter = new RateLimiterMemory({points, duration: durationSeconds});
  return async userId => {
    await limiter.consume(userId).catch(() => {
      throw new ApiError('rate_limited');
    });
  };
}
