import type {List, Message} from '@foyer/contract';
import {baseApi, defineMutation, defineQuery} from './baseApi';

/** Keeps the older messages already loaded, unless a gap separates them from the newest page. */
export function mergeNewestPage(
  thread: List<Message>,
  newestPage: List<Message>,
): List<Message> {
  const overlapIndex = thread.items.findIndex(
    message => String(message.sequence) === newestPage.next,
  );
  return overlapIndex < 0
    ? newestPage
    : {
        items: [...newestPage.items, ...thread.items.slice(overlapIndex + 1)],
        next: thread.next,
      };
}

export const messagesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listConversations: build.query(
      defineQuery('listConversations', 'Conversations'),
    ),
    listMessages: build.query({
      ...defineQuery('listMessages', 'Messages'),
      merge: mergeNewestPage,
    }),
    loadOlderMessages: build.mutation({
      queryFn: defineQuery('listMessages').queryFn,
      async onQueryStarted({userId, cursor}, {dispatch, queryFulfilled}) {
        const olderPage = (await queryFulfilled.catch(() => undefined))?.data;
        dispatch(
          messagesApi.util.updateQueryData('listMessages', {userId}, thread => {
            if (olderPage && thread.next === cursor) {
              thread.items.push(...olderPage.items);
              thread.next = olderPage.next;
            }
          }),
        );
      },
    }),
    markConversationRead: build.mutation(
      defineMutation('markConversationRead', 'Conversations'),
    ),
    suggestOpeners: build.mutation(defineMutation('suggestOpeners')),
  }),
});

export const {
  useListMessagesQuery,
  useLoadOlderMessagesMutation,
  useMarkConversationReadMutation,
  useSuggestOpenersMutation,
} = messagesApi;

export const useConversationsState =
  messagesApi.endpoints.listConversations.useQueryState;
