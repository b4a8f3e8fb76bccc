import {getEventPhase} from '@foyer/contract';
import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {useMeState} from '../api/account';
import {useAgendaState} from '../api/agenda';
import {useTicketState} from '../api/tickets';
import {useIsBusy} from '../context/busy';
import {useServices} from '../context/services';
import {usePermission} from '../context/usePermission';
import {recordArrival} from '../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useNow} from '../store/useNow';
import {isInArrivalZone} from './arrivalZone';

/**
 * Notifies once on entry to the venue's zone, and calls `onArrival` when no task is open.
 * A position is only compared inside the listener: it is never stored, dispatched or sent.
 */
export function useArrivalWatch(onArrival: () => void): void {
  const {location, notifier, clock} = useServices();
  const dispatch = useAppDispatch();
  const event = useAgendaState().data?.event;
  const isEnabled = useMeState().data?.arrivalDetection;
  const isCheckedIn = useTicketState().data?.status === 'checkedIn';
  const arrivalDate = useAppSelector(state => state.account.arrivalDate);
  const isPermitted = usePermission('location').isGranted;
  const now = useNow();
  const isBusy = useIsBusy();
  const [isArrivalPending, setIsArrivalPending] = useState(false);

  const isWatching =
    event &&
    isEnabled &&
    isPermitted &&
    !isCheckedIn &&
    arrivalDate !== event.date &&
    getEventPhase(event, now) === 'during';

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    let hasArrived = false;
    return location.watchPosition(position => {
      if (
        !hasArrived &&
        isInArrivalZone(position, event.venue, clock.getTime())
      ) {
        hasArrived = true;
        dispatch(recordArrival(event.date));
        setIsArrivalPending(AppState.currentState === 'active');
        notifier
          .schedule(
            'ticket:arrival',
            new Date(clock.getTime()),
            `Welcome to ${event.name}`,
            'Tap to show your ticket at the door.',
          )
          .catch(noop);
      }
    });
  }, [isWatching, event, location, notifier, clock, dispatch]);

  const reportArrival = useEffectEvent(onArrival);
  useEffect(() => {
    if (isArrivalPending && !isBusy) {
      setIsArrivalPending(false);
      reportArrival();
    }
  }, [isArrivalPending, isBusy]);
}
