import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../context/services';
import {useArrivalWatch} from '../sync/useArrivalWatch';

/** Opens the screen for a tapped notification, and the ticket on arrival at the venue. */
export function AutomaticNavigation(): null {
  const navigation = useNavigation();
  const {notifier} = useServices();

  useArrivalWatch(() => navigation.navigate('Ticket'));

  useEffect(
    () =>
      notifier.subscribeToPress(notificationId => {
        const [target, id = ''] = notificationId.split(':');
        if (target === 'session') {
          navigation.navigate('Session', {sessionId: id});
        } else if (target === 'meeting') {
          navigation.navigate('Meeting', {meetingId: id});
        } else {
          navigation.navigate('Ticket');
        }
      }),
    [notifier, navigation],
  );
  return null;
}
