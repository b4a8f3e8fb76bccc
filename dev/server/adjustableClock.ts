import type {Clock} from '../../server/src/platform/clock';

export type AdjustableClock = Clock & {
  setNow(time: Date | string | number): void;
};

/** Runs at normal speed from the time it was last set to. */
export function createAdjustableClock(startTime: Date): AdjustableClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
