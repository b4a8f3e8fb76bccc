import {useServices} from '../context/services';

const DOUBLE_TAP_MS = 500;

// Shared, because the second tap lands on a different control.
let lastActionTime = 0;

/** For an action after which another control moves under the finger. The returned function ignores a second tap. */
export function useDoubleTapGuard(): (action: () => unknown) => unknown {
  const {clock} = useServices();
  return action => {
    if (Math.abs(clock.getTime() - lastActionTime) < DOUBLE_TAP_MS) {
      return undefined;
    }
    lastActionTime = clock.getTime();
    return action();
  };
}
