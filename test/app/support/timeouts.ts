/**
 * Returns a function that cancels every pending timeout. The app's cache expiry and
 * animation frames would otherwise keep Jest running, or fire after its teardown.
 */
export function trackTimeouts() {
  const realSetTimeout = global.setTimeout;
  const timeouts = [];
  global.setTimeout = (...parameters) => {
    const timeout = realSetTimeout(...parameters);
    timeouts.push(timeout);
    return timeout;
  };
  return () => {
    // A callback that is already running must not schedule another.
    global.setTimeout = () => undefined;
    timeouts.forEach(timeout => clearTimeout(timeout));
  };
}
