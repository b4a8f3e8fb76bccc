import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

export function useIsForeground(): boolean {
  return useAppState() !== 'background';
}
