import {LRUCache} from 'lru-cache';
import type {Bus} from './bus';

type CacheOptions<Value> = {
  load: (key: string) => Promise<Value>;
  maxEntries?: number;
};

/** Omit `key` for a cache of one value. */
export type Cache<Value> = {
  get(key?: string): Promise<Value>;
  delete(key: string): void;
  clear(): void;
};

/** A read-through cache for one process. Concurrent readers share one load; failures are not kept. */
export function createCache<Value>(
  bus: Bus,
  {load, maxEntries = 1}: CacheOptions<Value>,
): Cache<Value> {
  const entries = new LRUCache<string, Promise<Value>>({max: maxEntries});
  bus.on('reset', () => entries.clear());

  return {
    get(key = '') {
      const cachedValue = entries.get(key);
      if (cachedValue) {
        return cachedValue;
      }
      const value = load(key);
      if (bus.isConnected) {
        entries.set(key, value);
        value.catch(() => entries.delete(key));
      }
      return value;
    },
    delete: key => entries.delete(key),
    clear: () => entries.clear(),
  };
}
