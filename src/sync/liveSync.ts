import {LIVE_PATH} from '@foyer/contract';
import {debounce, noop} from 'es-toolkit';
import {AppState} from 'react-native';
import {baseApi} from '../api/baseApi';
import {refetchQuery, selectActiveQueries} from '../api/cacheThunks';
import type {Unsubscribe} from '../context/deviceTypes';
import type {Services} from '../context/services';
import type {AppStore} from '../store/createStore';
import {setOffline} from '../store/deviceSlice';
import {scheduleCatchUp} from './catchUp';
import {receiveLiveEvent} from './listeners';
import {startLiveConnection} from './liveConnection';

const POLL_INTERVAL_MS = 30_000;

// The store learns of new subscriptions up to half a second after they are made.
const SUBSCRIPTION_DELAY_MS = 600;

/** Keeps the cache current: by the socket, or by slow polling where sockets are blocked. */
export function startLiveSync(
  store: AppStore,
  {serverUrl, openSocket, network}: Services,
  token: string,
): Unsubscribe {
  const {dispatch} = store;
  let cancelCatchUp = noop;
  const catchUp = debounce(() => {
    cancelCatchUp();
    cancelCatchUp = scheduleCatchUp(store);
  }, SUBSCRIPTION_DELAY_MS);

  const connection = startLiveConnection({
    openSocket: listeners =>
      openSocket(
        serverUrl.replace(/^http/, 'ws') + LIVE_PATH,
        token,
        listeners,
      ),
    // Only an HTTP 401 signs the user out, so the closure is confirmed with a request.
    onUnauthorised: () => dispatch(baseApi.util.invalidateTags(['Account'])),
    onEvent(event) {
      if (store.getState().device.isOffline) {
        dispatch(setOffline(false));
      }
      dispatch(receiveLiveEvent(event));
      if (event.type === 'ready') {
        catchUp();
      }
    },
  });

  const pollTimer = setInterval(() => {
    if (connection.isReady()) {
      selectActiveQueries(store.getState())
        .filter(query => query.hasFailed)
        .forEach(query => dispatch(refetchQuery(query)));
    } else {
      catchUp();
    }
  }, POLL_INTERVAL_MS);

  let wasConnected = true;
  const unsubscribeFromNetwork = network.subscribe(isConnected => {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      dispatch(setOffline(!isConnected));
      connection.reconnect();
    }
  });

  // A socket dies unnoticed while the app is suspended.
  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      connection.reconnect();
    }
  });

  return () => {
    connection.stop();
    catchUp.cancel();
    cancelCatchUp();
    clearInterval(pollTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
