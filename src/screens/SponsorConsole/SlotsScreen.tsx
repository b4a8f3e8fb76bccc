import {
  formatUkClock,
  formatUkSlot,
  listSlotTimes,
  type SponsorSlot,
} from '@foyer/contract';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useAgendaState} from '../../api/agenda';
import {useListMySlotsQuery, useRemoveSlotMutation} from '../../api/sponsors';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryList} from '../../containers/QueryList';
import {reportResult} from '../../containers/results';
import {StackScreen} from '../../containers/StackScreen';
import {useDoubleTapGuard} from '../../containers/useDoubleTapGuard';
import {useNow} from '../../store/useNow';
import {SlotRangeSheet} from './SlotRangeSheet';

export function SlotsScreen(): ReactElement {
  const now = useNow();
  const event = useAgendaState().data?.event;
  const runGuarded = useDoubleTapGuard();
  const [removeSlot] = useRemoveSlotMutation();
  const [isAdding, setIsAdding] = useState(false);
  const firstTime =
    event && listSlotTimes(event).find(time => Date.parse(time) > now);

  function renderSlot({id, startsAt, booked}: SponsorSlot): ReactElement {
    return (
      <Card>
        <DetailRow
          icon={booked ? CalendarCheckIcon : ClockIcon}
          title={`${formatUkSlot(startsAt)} UK time`}
          detail={booked ? 'Taken by a demo or meeting' : 'Free'}>
          {!booked && (
            <IconButton
              icon={TrashIcon}
              label={`Remove the ${formatUkClock(startsAt)} slot`}
              onPress={() =>
                runGuarded(() => removeSlot({id}).then(reportResult))
              }
            />
          )}
        </DetailRow>
      </Card>
    );
  }

  return (
    <StackScreen
      title="Demo slots"
      footer={
        firstTime && (
          <Button
            icon={PlusIcon}
            label="Add slots"
            onPress={() => setIsAdding(true)}
          />
        )
      }>
      <QueryList
        query={useListMySlotsQuery()}
        selectItems={slots =>
          slots.filter(slot => Date.parse(slot.startsAt) > now)
        }
        getKey={slot => slot.id}
        renderItem={renderSlot}
        empty={
          <EmptyState
            icon={ClockIcon}
            title="No slots on offer"
            hint="Add the times when you can give a 15-minute demo. Each colleague adds their own."
          />
        }
      />
      {isAdding && firstTime !== undefined && (
        <SlotRangeSheet
          firstTime={firstTime}
          onClose={() => setIsAdding(false)}
        />
      )}
    </StackScreen>
  );
}
