import type {List, Person} from '@foyer/contract';
import {baseApi, defineMutation, defineQuery, getHttp} from './baseApi';

export const peopleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchPeople: build.infiniteQuery<List<Person>, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        refetchCachedPages: false,
        getNextPageParam: lastPage => lastPage.next,
      },
      queryFn: ({queryArg, pageParam}, api) =>
        getHttp(api).sendRequest('searchPeople', {
          q: queryArg,
          cursor: pageParam ?? undefined,
        }),
      providesTags: ['People'],
    }),
    getProfile: build.query(defineQuery('getProfile', 'People', 'Connections')),
    listMatches: build.query(defineQuery('listMatches', 'People')),
    listConnections: build.query(defineQuery('listConnections', 'Connections')),
    updateConnection: build.mutation(
      defineMutation('updateConnection', 'Connections'),
    ),
    removeConnection: build.mutation(
      defineMutation('removeConnection', 'Connections'),
    ),
    exportConnections: build.mutation(defineMutation('exportConnections')),
  }),
});

export const {
  useSearchPeopleInfiniteQuery,
  useGetProfileQuery,
  useListMatchesQuery,
  useUpdateConnectionMutation,
  useRemoveConnectionMutation,
  useExportConnectionsMutation,
} = peopleApi;

export const useConnectionsState =
  peopleApi.endpoints.listConnections.useQueryState;
