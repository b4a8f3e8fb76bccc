/**
 * Stops later timeouts from keeping Node running. The app's store lives as long as
 * its process, so its cache expiry timeouts would prevent Jest from exiting.
 */
export function unrefTimeouts() {
  const realSetTimeout = global.setTimeout;
  global.setTimeout = (...args) => realSetTimeout(...args).unref();
}
