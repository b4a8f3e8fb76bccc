import {baseApi, defineMutation, defineQuery} from './baseApi';

export const pollsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listPolls: build.query(defineQuery('listPolls', 'Polls')),
    listDraftPolls: build.query(defineQuery('listDraftPolls', 'EditorPolls')),
    createPoll: build.mutation(defineMutation('createPoll', 'EditorPolls')),
    updatePoll: build.mutation(defineMutation('updatePoll', 'EditorPolls')),
    deletePoll: build.mutation(defineMutation('deletePoll', 'EditorPolls')),
    openPoll: build.mutation(
      defineMutation('openPoll', 'EditorPolls', 'Polls'),
    ),
    closePoll: build.mutation(defineMutation('closePoll', 'Polls')),
  }),
});

export const {
  useListDraftPollsQuery,
  useCreatePollMutation,
  useUpdatePollMutation,
  useDeletePollMutation,
  useOpenPollMutation,
  useClosePollMutation,
} = pollsApi;

export const usePollsState = pollsApi.endpoints.listPolls.useQueryState;
