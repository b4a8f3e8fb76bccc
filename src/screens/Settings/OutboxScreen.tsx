import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontalIcon from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {VirtualList} from '../../components/VirtualList';
import {DeliveryStatus} from '../../containers/DeliveryStatus';
import {StackScreen} from '../../containers/StackScreen';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {OutboxItem, QueuedEndpoint} from '../../store/outboxSlice';
import {discardOutboxItem} from '../../store/outboxThunks';

const writeTitles: Record<QueuedEndpoint, string> = {
  castVote: 'Poll vote',
  askQuestion: 'Question',
  setUpvote: 'Upvote',
  sendMessage: 'Message',
  setReminder: 'New reminder',
  removeReminder: 'Removed reminder',
  createConnection: 'Ticket scan',
  scanVisitor: 'Visitor scan',
  updateLead: 'Note on a lead',
  recordDoorScan: 'Door admission',
  undoDoorScan: 'Undone door admission',
};

export function OutboxScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const items = useAppSelector(state => state.outbox.items);

  async function confirmDiscard(item: OutboxItem): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Discard this message?',
        message: 'Foyer will stop trying to send it.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        isDestructive: true,
      })
    ) {
      dispatch(discardOutboxItem(item));
    }
  }

  return (
    <StackScreen title="Waiting to send">
      <VirtualList
        items={items}
        getKey={item => item.id}
        renderItem={item => (
          <Card>
            <DetailRow
              icon={item.photo ? ImageIcon : SendHorizontalIcon}
              title={writeTitles[item.name]}
              detail={'text' in item.request ? item.request.text : undefined}
            />
            <DeliveryStatus item={item} />
            {item.name === 'sendMessage' && !item.refusal && (
              <Button
                variant="quiet"
                label="Discard"
                onPress={() => confirmDiscard(item)}
              />
            )}
          </Card>
        )}
        empty={
          <EmptyState
            icon={CircleCheckIcon}
            title="Nothing is waiting"
            hint="Anything you send while offline waits here until you reconnect."
          />
        }
      />
    </StackScreen>
  );
}
