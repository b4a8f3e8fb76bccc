import {MINUTE_MS} from '@foyer/contract';
import {useCallback, useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../context/deviceTypes';
import {useServices} from '../context/services';
import {useAppSelector, useAppStore} from './hooks';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): Unsubscribe {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(notify => notify()), 1000);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0 && timer !== undefined) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

/** Returns a function that reads the server's time, as epoch milliseconds. */
export function useServerClock(): () => number {
  const {clock} = useServices();
  const store = useAppStore();
  return useCallback(
    () => clock.getTime() + store.getState().device.clockOffsetMs,
    [clock, store],
  );
}

/** Returns the server's time rounded down to the minute, and renders again when it changes. */
export function useNow(): number {
  const {clock} = useServices();
  const offsetMs = useAppSelector(state => state.device.clockOffsetMs);
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor((clock.getTime() + offsetMs) / MINUTE_MS) * MINUTE_MS,
  );
}
