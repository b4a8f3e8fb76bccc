import type {ModerationAction, PublicQuestion} from '@foyer/contract';
import {baseApi, defineMutation, defineQuery} from './baseApi';

export const questionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listQuestions: build.query(defineQuery('listQuestions', 'Questions')),
    listQuestionQueue: build.query(
      defineQuery('listQuestionQueue', 'QuestionQueue'),
    ),
    moderateQuestion: build.mutation<
      PublicQuestion,
      {action: ModerationAction; id: string}
    >({
      queryFn: ({action, id}, api) => defineMutation(action).queryFn({id}, api),
      invalidatesTags: ['QuestionQueue'],
    }),
  }),
});

export const {
  useModerateQuestionMutation,
  useListQuestionsQuery,
  useListQuestionQueueQuery,
} = questionsApi;
