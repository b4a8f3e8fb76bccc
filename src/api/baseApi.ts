import {
  type EndpointName,
  type RequestOf,
  type ResourceName,
  resourceNames,
  type ResponseOf,
} from '@foyer/contract';
import {nanoid} from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import {REHYDRATE, type RehydrateAction} from 'redux-persist';
import type {Services} from '../context/services';
import type {Failure, Result} from './failure';
import type {Http} from './http';

export const CACHE_STORAGE_KEY = 'cache';

const UNUSED_DATA_SECONDS = 12 * 3600;

/** For results that are not worth keeping offline, such as searches. */
export const shortLived = {keepUnusedDataFor: 30};

export type ThunkExtra = {http: Http; services: Services};

type QueryFunction<Name extends EndpointName> = (
  request: RequestOf<Name>,
  api: BaseQueryApi,
) => Promise<Result<ResponseOf<Name>>>;

export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: resourceNames,
  keepUnusedDataFor: UNUSED_DATA_SECONDS,
  refetchOnMountOrArgChange: true,
  // A hanging request must not delay the refetch of other data.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo(action) {
    const {type, key, payload} = action as Partial<RehydrateAction>;
    return type === REHYDRATE && key === CACHE_STORAGE_KEY && payload
      ? ({queries: {}, mutations: {}, provided: {}, ...payload} as never)
      : undefined;
  },
  endpoints: () => ({}),
});

export function getHttp(api: Pick<BaseQueryApi, 'extra'>): Http {
  return (api.extra as ThunkExtra).http;
}

export function defineQuery<Name extends EndpointName>(
  name: Name,
  ...providesTags: ResourceName[]
): {queryFn: QueryFunction<Name>; providesTags: ResourceName[]} {
  return {
    queryFn: (request, api) => getHttp(api).sendRequest(name, request),
    providesTags,
  };
}

// Writes whose outcome is unknown. When the user repeats one, reusing its key applies it only once.
let unconfirmedWrites: {
  fingerprint: string;
  idempotencyKey: string;
  tags: ResourceName[];
}[] = [];

export function defineMutation<Name extends EndpointName>(
  name: Name,
  ...tags: ResourceName[]
): {
  queryFn: QueryFunction<Name>;
  invalidatesTags: (data: unknown, error?: Failure) => ResourceName[];
} {
  return {
    async queryFn(request, api) {
      const fingerprint = JSON.stringify([name, request]);
      const idempotencyKey =
        unconfirmedWrites.find(write => write.fingerprint === fingerprint)
          ?.idempotencyKey ?? nanoid();
      // After a different write to the same data, such as an undo, a repeat is a new action.
      unconfirmedWrites = unconfirmedWrites.filter(
        write =>
          write.fingerprint !== fingerprint &&
          !write.tags.some(tag => tags.includes(tag)),
      );
      const result = await getHttp(api).sendRequest(name, request, {
        idempotencyKey,
      });
      if (result.error?.isTransient) {
        unconfirmedWrites.push({fingerprint, idempotencyKey, tags});
      }
      return result;
    },
    // Invalidating while offline would discard cached data that cannot be refetched.
    invalidatesTags: (_data, error) => (error?.isTransient ? [] : tags),
  };
}
