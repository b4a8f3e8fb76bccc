import type {List, Message} from '@foyer/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {
  useConversationsState,
  useListMessagesQuery,
  useLoadOlderMessagesMutation,
  useMarkConversationReadMutation,
} from '../../api/messages';
import type {QueryState} from '../../containers/QueryView';
import {useAppSelector, useOutboxItems} from '../../store/hooks';
import type {OutboxItem} from '../../store/outboxSlice';
import {useIsForeground} from '../../utils/appState';

export type ThreadEntry = Message | OutboxItem<'sendMessage'>;

type ThreadState = {
  query: QueryState<List<Message>>;
  /** Oldest first, with queued messages at the end. */
  entries: ThreadEntry[];
  loadOlder: () => void;
};

function useReadReceipt(
  userId: string,
  newestSequence: number | undefined,
): void {
  const [markConversationRead] = useMarkConversationReadMutation();
  const hasUnread = useConversationsState().data?.items.some(
    ({person, unreadCount}) => person.id === userId && unreadCount > 0,
  );
  const isOffline = useAppSelector(state => state.device.isOffline);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (
      hasUnread &&
      newestSequence &&
      isFocused &&
      isForeground &&
      !isOffline
    ) {
      markConversationRead({userId, sequence: newestSequence});
    }
  }, [
    markConversationRead,
    userId,
    hasUnread,
    newestSequence,
    isFocused,
    isForeground,
    isOffline,
  ]);
}

export function useThread(userId: string): ThreadState {
  const query = useListMessagesQuery({userId});
  const [loadOlderMessages, {isLoading: isLoadingOlder}] =
    useLoadOlderMessagesMutation();
  const queuedMessages = useOutboxItems('sendMessage');
  const thread = query.data;
  useReadReceipt(userId, thread?.items[0]?.sequence);

  const entries = useMemo(
    () => [
      ...[...(thread?.items ?? [])].reverse(),
      ...queuedMessages.filter(item => item.request.recipientId === userId),
    ],
    [thread, queuedMessages, userId],
  );

  function loadOlder(): void {
    if (thread?.next && !isLoadingOlder) {
      loadOlderMessages({userId, cursor: thread.next});
    }
  }

  return {query, entries, loadOlder};
}
