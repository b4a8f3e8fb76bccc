import {baseApi, defineMutation, defineQuery} from './baseApi';
import {refetchIfInFlight} from './cacheThunks';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEvent: build.query(defineQuery('getEvent')),
    requestCode: build.mutation(defineMutation('requestCode')),
    verifyCode: build.mutation(defineMutation('verifyCode')),
    getMe: build.query(defineQuery('getMe', 'Account')),
    updateMe: build.mutation({
      ...defineMutation('updateMe', 'People', 'Leaderboard'),
      async onQueryStarted(_changes, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(
            accountApi.util.updateQueryData(
              'getMe',
              undefined,
              () => result.data,
            ),
          );
          dispatch(refetchIfInFlight('getMe', 'Account'));
        }
      },
    }),

    exportMyData: build.mutation(defineMutation('exportMyData')),
  }),
});

export const {
  useUpdateMeMutation,
  useGetEventQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useExportMyDataMutation,
} = accountApi;

export const useMeState = accountApi.endpoints.getMe.useQueryState;
