import {sortBy, uniqBy} from 'es-toolkit';
import type {Unsubscribe} from '../context/deviceTypes';
import type {AppStore} from '../store/createStore';
import type {OutboxItem} from '../store/outboxSlice';
import {sendOutboxItem} from '../store/outboxThunks';
import {getBackoffMs} from './backoff';

const MAX_CONCURRENT_SENDS = 4;
const FIRST_RETRY_DELAY_MS = 2000;

/** Lists the first unrefused item of each ordering key. */
function listSendableItems(items: OutboxItem[]): OutboxItem[] {
  return uniqBy(
    items.filter(item => !item.refusal),
    item => item.orderingKey ?? item.id,
  );
}

/** Sends the outbox until stopped. Each item backs off on its own, so a stuck one delays no other. */
export function startOutboxSender(store: AppStore): Unsubscribe {
  const inFlightIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;
  let previousState = store.getState();

  function clearRetryTimers(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  function scheduleRetry(id: string): void {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount);
    const timer = setTimeout(
      () => {
        retryTimers.delete(id);
        sendDueItems();
      },
      getBackoffMs(failureCount, FIRST_RETRY_DELAY_MS),
    );
    retryTimers.set(id, timer);
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    inFlightIds.add(item.id);
    const isSettled = await store.dispatch(sendOutboxItem(item));
    inFlightIds.delete(item.id);
    if (isStopped) {
      return;
    }
    if (isSettled) {
      failureCounts.delete(item.id);
    } else {
      scheduleRetry(item.id);
    }
    sendDueItems();
  }

  function sendDueItems(): void {
    const dueItems = listSendableItems(store.getState().outbox.items).filter(
      ({id}) => !inFlightIds.has(id) && !retryTimers.has(id),
    );
    sortBy(dueItems, [({id}) => failureCounts.get(id) ?? 0])
      .slice(0, MAX_CONCURRENT_SENDS - inFlightIds.size)
      .forEach(sendItem);
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const isBackOnline =
      previousState.device.isOffline && !state.device.isOffline;
    const hasOutboxChanged = previousState.outbox !== state.outbox;
    previousState = state;
    if (isBackOnline) {
      clearRetryTimers();
    }
    if (isBackOnline || hasOutboxChanged) {
      sendDueItems();
    }
  });
  sendDueItems();

  return () => {
    isStopped = true;
    unsubscribe();
    clearRetryTimers();
  };
}
