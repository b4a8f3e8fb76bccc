import type {LiveEvent} from '@foyer/contract';
import type {Signal} from './bus';
import type {ServerContext} from './context';

const INTERVAL_MS = 1000;

/**
 * Sends this process's clients at most one event a second for each signalled id.
 * Every process receives every signal, so the limit holds with any number of them.
 */
export function broadcastThrottled(
  {database: {bus}, logger}: ServerContext,
  signal: Signal,
  loadEvent: (id: string) => Promise<LiveEvent>,
): void {
  const pendingIds = new Set<string>();

  async function broadcastEvent(id: string): Promise<void> {
    pendingIds.delete(id);
    try {
      bus.deliverMessage({audience: 'everyone', event: await loadEvent(id)});
    } catch (error) {
      logger.warn({signal, error}, 'Throttled broadcast failed');
    }
  }

  bus.on(signal, id => {
    if (!pendingIds.has(id)) {
      pendingIds.add(id);
      setTimeout(broadcastEvent, INTERVAL_MS, id).unref();
    }
  });
}
