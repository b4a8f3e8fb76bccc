import type {Message} from '@foyer/contract';
import {orderBy, uniqBy} from 'es-toolkit';
import {refetchIfInFlight} from '../api/cacheThunks';
import {messagesApi} from '../api/messages';
import {useAppDispatch} from '../store/hooks';
import {useLiveEvent, useWriteSent} from './listeners';

export function useNetworkingSync(): void {
  const dispatch = useAppDispatch();
  const {invalidateTags, updateQueryData} = messagesApi.util;

  function refetchThread({
    senderId,
    recipientId,
  }: Pick<Message, 'senderId' | 'recipientId'>): void {
    dispatch(
      invalidateTags([
        'Conversations',
        {type: 'Messages', id: senderId},
        {type: 'Messages', id: recipientId},
      ]),
    );
  }
  useLiveEvent('message.new', refetchThread);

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
    dispatch(
      refetchIfInFlight('listMessages', {
        type: 'Messages',
        id: message.recipientId,
      }),
    );
    dispatch(invalidateTags(['Conversations']));
  });

  useWriteSent('createConnection', () =>
    dispatch(invalidateTags(['Connections'])),
  );
  useWriteSent('scanVisitor', () => dispatch(invalidateTags(['Leads'])));
}
