import {useNavigation} from '@react-navigation/native';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useMeetingsState} from '../../api/meetings';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {VirtualList} from '../../components/VirtualList';
import {MeetingCard} from '../../containers/MeetingCard';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {
  type MeetingView,
  useMeetingViews,
} from '../../containers/useMeetingViews';
import {useRefresh} from '../../store/hooks';

export function useBookings(): MeetingView[] {
  return useMeetingViews().filter(
    ({kind, isIncoming, status}) =>
      kind === 'sponsor' && isIncoming && status === 'accepted',
  );
}

export function BookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const emptyState = (
    <EmptyState
      icon={CalendarCheckIcon}
      title="No bookings yet"
      hint="Attendees can book any slot that you offer.">
      <Button
        variant="outlined"
        label="Offer demo slots"
        onPress={() => navigation.navigate('Slots')}
      />
    </EmptyState>
  );
  return (
    <StackScreen title="Bookings">
      <VirtualList
        items={useBookings()}
        getKey={meeting => meeting.id}
        renderItem={meeting => <MeetingCard meeting={meeting} />}
        empty={
          <QueryView query={useMeetingsState()}>{() => emptyState}</QueryView>
        }
        onRefresh={useRefresh()}
      />
    </StackScreen>
  );
}
