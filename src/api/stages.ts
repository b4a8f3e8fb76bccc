import {baseApi, defineMutation, defineQuery} from './baseApi';

const stagesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOverview: build.query(
      defineQuery('getOverview', 'QuestionQueue', 'Reports', 'Tickets'),
    ),
    getStageControls: build.query(
      defineQuery('getStageControls', 'StageControls'),
    ),
    setOverride: build.mutation(defineMutation('setOverride', 'Agenda')),
    clearOverride: build.mutation(defineMutation('clearOverride', 'Agenda')),
    delayStage: build.mutation(
      defineMutation('delayStage', 'Agenda', 'StageControls'),
    ),
    undoDelay: build.mutation(
      defineMutation('undoDelay', 'Agenda', 'StageControls'),
    ),
    createProjectorLink: build.mutation(
      defineMutation('createProjectorLink', 'StageControls'),
    ),
    revokeProjectorLink: build.mutation(
      defineMutation('revokeProjectorLink', 'StageControls'),
    ),
  }),
});

export const {
  useGetOverviewQuery,
  useGetStageControlsQuery,
  useSetOverrideMutation,
  useClearOverrideMutation,
  useDelayStageMutation,
  useUndoDelayMutation,
  useCreateProjectorLinkMutation,
  useRevokeProjectorLinkMutation,
} = stagesApi;
