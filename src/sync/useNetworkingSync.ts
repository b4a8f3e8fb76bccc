import type {Message} from '@foyer/contract';
import {orderBy, uniqBy} from 'es-toolkit';
import {refetchQuery} from '../api/cacheThunks';
import {messagesApi} from '../api/messages';
import {useAppStore} from '../store/hooks';
import {useLiveEvent, useWriteSent} from './listeners';

export function useNetworkingSync(): void {
  const store = useAppStore();
  const {dispatch} = store;
  const {invalidateTags, updateQueryData, selectCachedArgsForQuery} =
    messagesApi.util;

  // Invalidating a thread that is not open would remove it from the cache, so it is refetched instead.
  async function refetchConversation({
    senderId,
    recipientId,
  }: Pick<Message, 'senderId' | 'recipientId'>): Promise<void> {
    dispatch(invalidateTags(['Conversations']));
    const request = selectCachedArgsForQuery(
      store.getState(),
      'listMessages',
    ).find(({userId}) => userId === senderId || userId === recipientId);
    if (request) {
      await dispatch(
        messagesApi.util.getRunningQueryThunk('listMessages', request),
      );
      await dispatch(refetchQuery({name: 'listMessages', request}));
    }
  }
  useLiveEvent('message.new', refetchConversation);

  useWriteSent('sendMessage', ({response: message}) => {
    dispatch(
      updateQueryData('listMessages', {userId: message.recipientId}, thread => {
        thread.items = orderBy(
          uniqBy([message, ...thread.items], ({id}) => id),
          ['sequence'],
          ['desc'],
        );
      }),
    );
    void refetchConversation(message);
  });

  useWriteSent('createConnection', () =>
    dispatch(invalidateTags(['Connections'])),
  );
  useWriteSent('updateLead', () => dispatch(invalidateTags(['Leads'])));
  useWriteSent('scanVisitor', () => dispatch(invalidateTags(['Leads'])));
}
