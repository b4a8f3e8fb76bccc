import {setTimeout as sleep} from 'node:timers/promises';

export type Stoppable = {stop(): Promise<void>};

/** Runs `task`, which must not reject, after each pause of `intervalMs`. `stop` waits for a run in progress. */
export function repeatUntilStopped(
  task: () => Promise<unknown>,
  intervalMs: number,
): Stoppable {
  const controller = new AbortController();

  async function runLoop(): Promise<void> {
    while (
      await sleep(intervalMs, true, {signal: controller.signal}).catch(
        () => false,
      )
    ) {
      await task();
    }
  }

  const loop = runLoop();
  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}
