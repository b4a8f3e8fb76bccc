import type {List, PublicQuestion, Question} from '@foyer/contract';
import {pick} from 'es-toolkit';
import {refetchIfInFlight} from '../api/cacheThunks';
import {questionsApi} from '../api/questions';
import {useAppStore} from '../store/hooks';
import {useLiveEvent, useWriteSent} from './listeners';

export function useQuestionSync(): void {
  const store = useAppStore();
  const {dispatch} = store;
  const {updateQueryData, selectCachedArgsForQuery} = questionsApi.util;

  function patchQuestions(
    sessionId: string,
    applyPatch: (list: List<Question>) => void,
  ): void {
    dispatch(updateQueryData('listQuestions', {id: sessionId}, applyPatch));
    dispatch(refetchIfInFlight('listQuestions', 'Questions'));
  }

  function upsertQuestion(
    question: PublicQuestion | Question,
    changes: Partial<Question> = question,
  ): void {
    patchQuestions(question.sessionId, ({items}) => {
      const cachedQuestion = items.find(other => other.id === question.id);
      if (cachedQuestion) {
        Object.assign(cachedQuestion, changes);
      } else {
        items.push({authorId: null, isUpvoted: false, ...question});
      }
    });
  }
  useLiveEvent('question.changed', ({question}) => upsertQuestion(question));
  // A replayed response can be older than the cached status, so only the user's own fields are taken from it.
  useWriteSent('askQuestion', ({response}) =>
    upsertQuestion(response, pick(response, ['authorId'])),
  );
  useWriteSent('setUpvote', ({response}) =>
    upsertQuestion(response, pick(response, ['isUpvoted', 'upvotes'])),
  );

  useLiveEvent('question.removed', ({sessionId, questionId}) =>
    patchQuestions(sessionId, list => {
      list.items = list.items.filter(
        question => question.id !== questionId || question.authorId,
      );
    }),
  );

  useLiveEvent('question.upvotes', ({sessionId, upvotes}) => {
    function applyUpvotes({items}: List<PublicQuestion>): void {
      for (const question of items) {
        question.upvotes = upvotes[question.id] ?? question.upvotes;
      }
    }
    dispatch(updateQueryData('listQuestions', {id: sessionId}, applyUpvotes));
    for (const request of selectCachedArgsForQuery(
      store.getState(),
      'listQuestionQueue',
    )) {
      dispatch(updateQueryData('listQuestionQueue', request, applyUpvotes));
    }
  });
}
