import {FlashList, type FlashListRef} from '@shopify/flash-list';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import {type ReactElement, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {isRefusal} from '../../api/failure';
import {EmptyState} from '../../components/EmptyState';
import {Fill} from '../../components/layout';
import {PhotoViewer} from '../../components/PhotoViewer';
import {ScrollBody} from '../../components/ScrollBody';
import {spacing} from '../../constants/theme';
import {QueryView} from '../../containers/QueryView';
import {ReportSheet} from '../../containers/ReportSheet';
import {SafetyActions} from '../../containers/SafetyActions';
import {MessageBubble, QueuedBubble} from './bubbles';
import {Composer} from './Composer';
import {type ThreadEntry, useThread} from './useThread';

type Props = {userId: string; name: string};

const chatScrolling = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function Thread({userId, name}: Props): ReactElement {
  const {query, entries, loadOlder} = useThread(userId);
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const [enlargedPhotoKey, setEnlargedPhotoKey] = useState<string>();
  const [reportedMessageId, setReportedMessageId] = useState<string>();
  const isAvailable = !isRefusal(query.error);

  function renderEntry({item}: {item: ThreadEntry}): ReactElement {
    return 'request' in item ? (
      <QueuedBubble item={item} />
    ) : (
      <MessageBubble
        message={item}
        isMine={item.senderId !== userId}
        onEnlarge={setEnlargedPhotoKey}
        onReport={setReportedMessageId}
      />
    );
  }

  return (
    <Fill>
      {isAvailable && entries.length > 0 ? (
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={renderEntry}
          maintainVisibleContentPosition={chatScrolling}
          onStartReached={loadOlder}
          onStartReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.messages}
          tabIndex={0}
        />
      ) : (
        <ScrollBody>
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={MessageCircleIcon}
                title="Say hello"
                hint={`Once you write, ${name} can see your profile and reply.`}
              />
            )}
          </QueryView>
          {!isAvailable && <SafetyActions person={{id: userId, name}} />}
        </ScrollBody>
      )}
      {isAvailable && (
        <Composer
          recipientId={userId}
          onSend={() => listRef.current?.scrollToEnd({animated: false})}
        />
      )}
      {enlargedPhotoKey !== undefined && (
        <PhotoViewer
          mediaKey={enlargedPhotoKey}
          onClose={() => setEnlargedPhotoKey(undefined)}
        />
      )}
      {reportedMessageId !== undefined && (
        <ReportSheet
          userId={userId}
          messageId={reportedMessageId}
          onClose={() => setReportedMessageId(undefined)}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({messages: {paddingHorizontal: spacing.card}});
