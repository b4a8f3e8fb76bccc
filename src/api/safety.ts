import {baseApi, defineMutation, defineQuery} from './baseApi';

const safetyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlocks: build.query(defineQuery('listBlocks', 'People')),
    blockUser: build.mutation(
      defineMutation(
        'blockUser',
        'People',
        'Connections',
        'Conversations',
        'Messages',
        'Meetings',
      ),
    ),
    unblockUser: build.mutation(
      defineMutation(
        'unblockUser',
        'People',
        'Connections',
        'Conversations',
        'Messages',
        'Meetings',
      ),
    ),
    createReport: build.mutation(defineMutation('createReport')),
    listReports: build.query(defineQuery('listReports', 'Reports')),
    closeReport: build.mutation(defineMutation('closeReport', 'Reports')),
    listSuspensions: build.query(defineQuery('listSuspensions', 'Reports')),
    suspendUser: build.mutation(defineMutation('suspendUser', 'Reports')),
    liftSuspension: build.mutation(defineMutation('liftSuspension', 'Reports')),
  }),
});

export const {
  useListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
  useListReportsQuery,
  useCloseReportMutation,
  useListSuspensionsQuery,
  useSuspendUserMutation,
  useLiftSuspensionMutation,
} = safetyApi;
