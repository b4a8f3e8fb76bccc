import type {ResponseOf} from '@foyer/contract';
import {noop} from 'es-toolkit';
import {accountApi} from '../api/account';
import {baseApi} from '../api/baseApi';
import type {Result} from '../api/failure';
import {resetAccountData} from './accountSlice';
import {clearDoorList} from './doorList';
import {discardOutboxItem} from './outboxThunks';
import type {AppThunk} from './rootReducer';
import {endSession, startSession} from './sessionSlice';

/** Removes the token, the cache and the notifications. The outbox stays for the same account's next sign-in. */
export function clearSession(reason: string | null): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    {services: {tokenStore, notifier, imageLoader, storage}},
  ) => {
    dispatch(endSession(reason));
    await Promise.allSettled([
      tokenStore.clearToken(),
      imageLoader.clearCache(),
      clearDoorList(storage),
      notifier
        .listScheduled()
        .then(notifications =>
          Promise.all(notifications.map(({id}) => notifier.cancel(id))),
        ),
    ]);
    dispatch(baseApi.util.resetApiState());
  };
}

function discardAccountData(nextOwnerId: string | null): AppThunk {
  return (dispatch, getState) => {
    getState().outbox.items.forEach(item => dispatch(discardOutboxItem(item)));
    dispatch(resetAccountData(nextOwnerId));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const token = await services.tokenStore.readToken().catch(() => null);
    dispatch(token ? startSession(token) : endSession(null));
  };
}

export function completeSignIn({
  token,
  user,
}: ResponseOf<'verifyCode'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    if (getState().account.ownerId !== user.id) {
      dispatch(discardAccountData(user.id));
      dispatch(baseApi.util.resetApiState());
    }
    // If the keychain fails, the session still lasts until the app closes.
    await services.tokenStore.writeToken(token).catch(noop);
    await dispatch(accountApi.util.upsertQueryData('getMe', undefined, user));
    dispatch(startSession(token));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {http}) => {
    void http.sendRequest('signOut', undefined);
    dispatch(discardAccountData(null));
    return dispatch(clearSession(null));
  };
}

export function deleteAccount(): AppThunk<Promise<Result<unknown>>> {
  return async (dispatch, _getState, {http}) => {
    const result = await http.sendRequest('deleteMe', undefined);
    if (!result.error) {
      dispatch(discardAccountData(null));
      await dispatch(clearSession(null));
    }
    return result;
  };
}
