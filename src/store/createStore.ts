import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {baseApi} from '../api/baseApi';
import {clearRefusedData} from '../api/cacheThunks';
import {createHttp} from '../api/http';
import type {Services} from '../context/services';
import {sampleClockOffset, setOffline} from './deviceSlice';
import {
  type AppDispatch,
  createRootReducer,
  type RootState,
} from './rootReducer';
import {clearSession, restoreSession} from './sessionThunks';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** Creates the store, and starts loading the persisted state and then the token. */
export function createStore(services: Services): AppStore {
  const http = createHttp({
    serverUrl: services.serverUrl,
    clock: services.clock,
    getToken: () => store.getState().session.token,
    onReachabilityChange: isReachable =>
      store.dispatch(setOffline(!isReachable)),
    onClockOffset: offsetMs => store.dispatch(sampleClockOffset(offsetMs)),
    onTokenRejected: failure => store.dispatch(clearSession(failure.message)),
  });

  const store: AppStore = configureStore({
    reducer: createRootReducer(services.storage),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {http, services}},
        // Both checks walk the whole cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware, clearRefusedData),
  });
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
