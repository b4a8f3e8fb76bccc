import ClockIcon from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {Button} from '../components/Button';
import {Chip} from '../components/Chip';
import {ButtonRow} from '../components/layout';
import {Notice} from '../components/Notice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {type OutboxItem, setRefusal} from '../store/outboxSlice';
import {discardOutboxItem} from '../store/outboxThunks';

/** Shows that a queued write is sending, or why it was refused. */
export function DeliveryStatus({item}: {item: OutboxItem}): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(state => state.device.isOffline);
  if (!item.refusal) {
    return (
      <Chip
        tone="neutral"
        icon={ClockIcon}
        label={isOffline ? 'Waiting to send' : 'Sending…'}
      />
    );
  }
  return (
    <Notice tone="danger" text={`Not sent. ${item.refusal.message}`}>
      <ButtonRow>
        <Button
          variant="quiet"
          label="Discard"
          onPress={() => dispatch(discardOutboxItem(item))}
        />
        {item.name !== 'castVote' && (
          <Button
            variant="outlined"
            label="Retry"
            onPress={() =>
              dispatch(setRefusal({id: item.id, refusal: undefined}))
            }
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
