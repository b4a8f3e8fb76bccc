import {random} from 'es-toolkit';

const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones that failed together do not retry together. */
export function getBackoffMs(
  failureCount: number,
  firstDelayMs: number,
): number {
  const ceilingMs = Math.min(
    firstDelayMs * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return random(ceilingMs / 8, ceilingMs);
}
