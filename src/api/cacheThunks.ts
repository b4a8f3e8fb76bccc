import type {EndpointName, ResourceName} from '@foyer/contract';
import type {ThunkAction, UnknownAction, Middleware} from '@reduxjs/toolkit';
import {isRejectedWithValue} from '@reduxjs/toolkit';
import type {QueryCacheKey} from '@reduxjs/toolkit/query';
import {baseApi} from './baseApi';
import {isRefusal} from './failure';

type ApiState = {api: ReturnType<typeof baseApi.reducer>};

type ApiThunk<Value> = ThunkAction<Value, ApiState, unknown, UnknownAction>;

export type ActiveQuery = {
  name: EndpointName;
  request: unknown;
  hasFailed: boolean;
};

/** Lists the queries that a mounted component subscribes to. */
export function selectActiveQueries({api}: ApiState): ActiveQuery[] {
  return Object.entries(api.queries)
    .filter(
      ([cacheKey]) => Object.keys(api.subscriptions[cacheKey] ?? {}).length > 0,
    )
    .map(([, query]) => ({
      name: query?.endpointName as EndpointName,
      request: query?.originalArgs,
      hasFailed: query?.error !== undefined && !isRefusal(query.error),
    }));
}

/** Unlike tag invalidation, this keeps the cached data of screens that are not open. */
export function refetchQuery({
  name,
  request,
}: Pick<ActiveQuery, 'name' | 'request'>): ApiThunk<Promise<unknown>> {
  return async dispatch =>
    dispatch(
      baseApi.util.prefetch(name as never, request as never, {force: true}),
    );
}

export function refetchActiveQueries(): ApiThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      selectActiveQueries(getState()).map(query =>
        dispatch(refetchQuery(query)),
      ),
    );
}

/** Dispatch after patching the cache: a response already in flight would overwrite the patch with older data. */
export function refetchIfInFlight(
  name: EndpointName,
  tag: ResourceName,
): ApiThunk<void> {
  return (dispatch, getState) => {
    if (
      Object.values(getState().api.queries).some(
        query => query?.endpointName === name && query.status === 'pending',
      )
    ) {
      dispatch(baseApi.util.invalidateTags([tag]));
    }
  };
}

export function removeCachedQueries(
  shouldRemove: (name: EndpointName) => boolean,
): ApiThunk<void> {
  return (dispatch, getState) => {
    for (const [cacheKey, query] of Object.entries(getState().api.queries)) {
      if (shouldRemove(query?.endpointName as EndpointName)) {
        dispatch(
          baseApi.internalActions.removeQueryResult({
            queryCacheKey: cacheKey as QueryCacheKey,
          }),
        );
      }
    }
  };
}

/** Otherwise the data of a refused query, such as a blocked profile, would reappear with the next network failure. */
export const clearRefusedData: Middleware =
  ({dispatch}) =>
  next =>
  action => {
    const result = next(action);
    if (isRejectedWithValue(action) && isRefusal(action.payload)) {
      const {queryCacheKey} = action.meta.arg as {
        queryCacheKey?: QueryCacheKey;
      };
      if (queryCacheKey) {
        dispatch(
          baseApi.internalActions.queryResultPatched({
            queryCacheKey,
            patches: [{op: 'replace', path: [], value: undefined}],
          }),
        );
      }
    }
    return result;
  };
