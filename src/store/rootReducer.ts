import {combineReducers} from '@reduxjs/toolkit';
import type {
  Reducer,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import {createTransform, persistReducer} from 'redux-persist';
import {baseApi, CACHE_STORAGE_KEY, type ThunkExtra} from '../api/baseApi';
import type {KeyValueStorage} from '../context/deviceTypes';
import {accountSlice} from './accountSlice';
import {deviceSlice} from './deviceSlice';
import {outboxSlice} from './outboxSlice';
import {selectPersistedQueries} from './persistedQueries';
import {sessionSlice} from './sessionSlice';

/** Raise this, and add a `migrate` step below, when a persisted shape changes. */
const STORAGE_VERSION = 1;

const CACHE_WRITE_INTERVAL_MS = 250;

const reducers = {
  session: sessionSlice.reducer,
  device: deviceSlice.reducer,
  account: accountSlice.reducer,
  outbox: outboxSlice.reducer,
  api: baseApi.reducer,
};

export type RootState = {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>;
};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Value = void> = ThunkAction<
  Value,
  RootState,
  ThunkExtra,
  UnknownAction
>;

/** Each slice has its own storage key, so a damaged cache cannot take the outbox with it. */
export function createRootReducer(
  storage: KeyValueStorage,
): Reducer<RootState> {
  // After its default time-out, redux-persist would overwrite stored data that was slow to load.
  const config = {storage, version: STORAGE_VERSION, timeout: 0};
  return combineReducers({
    session: reducers.session,
    device: persistReducer(
      {...config, key: 'device', whitelist: ['clockOffsetMs']},
      reducers.device,
    ),
    account: persistReducer({...config, key: 'account'}, reducers.account),
    outbox: persistReducer({...config, key: 'outbox'}, reducers.outbox),
    api: persistReducer(
      {
        ...config,
        key: CACHE_STORAGE_KEY,
        whitelist: ['queries'],
        transforms: [createTransform(selectPersistedQueries)],
        throttle: CACHE_WRITE_INTERVAL_MS,
        // The API reducer merges the stored queries itself.
        stateReconciler: false,
      },
      reducers.api,
    ),
  }) as unknown as Reducer<RootState>;
}
