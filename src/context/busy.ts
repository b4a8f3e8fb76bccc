import {useLayoutEffect, useSyncExternalStore} from 'react';
import type {Unsubscribe} from './deviceTypes';

let taskCount = 0;
const listeners = new Set<() => void>();

function changeTaskCount(difference: number): void {
  taskCount += difference;
  listeners.forEach(listener => listener());
}

function subscribeToTaskCount(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Holds back interruptions while the caller is mounted. Sheets, forms and the scanner call it themselves. */
export function useDeclareBusy(isBusy = true): void {
  useLayoutEffect(() => {
    if (!isBusy) {
      return undefined;
    }
    changeTaskCount(1);
    return () => changeTaskCount(-1);
  }, [isBusy]);
}

export function useIsBusy(): boolean {
  return useSyncExternalStore(subscribeToTaskCount, () => taskCount > 0);
}
