import {baseApi, defineMutation, defineQuery} from './baseApi';

const quizzesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    exportStandCode: build.mutation(defineMutation('exportStandCode')),
    startQuiz: build.mutation(defineMutation('startQuiz')),
    submitQuiz: build.mutation(
      defineMutation('submitQuiz', 'Leaderboard', 'Sponsors'),
    ),
    getLeaderboard: build.query(defineQuery('getLeaderboard', 'Leaderboard')),
    getMyQuiz: build.query(defineQuery('getMyQuiz', 'Quiz')),
    saveQuiz: build.mutation(defineMutation('saveQuiz', 'Quiz', 'Sponsors')),
  }),
});

export const {
  useExportStandCodeMutation,
  useStartQuizMutation,
  useSubmitQuizMutation,
  useGetLeaderboardQuery,
  useGetMyQuizQuery,
  useSaveQuizMutation,
} = quizzesApi;
