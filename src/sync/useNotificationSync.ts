import {noop} from 'es-toolkit';
import {useEffect, useRef} from 'react';
import {useAgendaState} from '../api/agenda';
import {useMeetingsState} from '../api/meetings';
import {showToast} from '../components/toasts';
import {useServices} from '../context/services';
import {setCanNotify} from '../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {AppThunk} from '../store/rootReducer';
import {useIsForeground} from '../utils/appState';
import {planNotifications, reconcileNotifications} from './notificationPlan';
import {useReminderLeads} from './reminderLeads';

/** Reconciles the phone's notifications at launch, on returning to the app and on every change. */
export function useNotificationSync(): void {
  const {notifier, clock} = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const canNotify = useAppSelector(state => state.device.canNotify);
  const clockOffsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const agenda = useAgendaState().data;
  const meetings = useMeetingsState().data?.items;
  const reminderLeads = useReminderLeads();
  const lastReconciliation = useRef(Promise.resolve());

  useEffect(() => {
    notifier
      .getPermission()
      .then(status => dispatch(setCanNotify(status === 'granted')), noop);
  }, [notifier, dispatch, isForeground]);

  useEffect(() => {
    if (canNotify && agenda && reminderLeads) {
      const plan = planNotifications({
        agenda,
        reminderLeads,
        meetings: meetings ?? [],
      });
      lastReconciliation.current = lastReconciliation.current
        .then(() =>
          reconcileNotifications(
            notifier,
            plan,
            clock.getTime() + clockOffsetMs,
            clockOffsetMs,
          ),
        )
        .catch(() =>
          showToast(
            'Your phone could not schedule reminders. Reopen Foyer to try again.',
            'danger',
          ),
        );
    }
  }, [
    notifier,
    clock,
    canNotify,
    agenda,
    reminderLeads,
    meetings,
    clockOffsetMs,
    isForeground,
  ]);
}

/** Resolves to whether notifications are permitted after asking. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    const isGranted = await services.notifier.requestPermission().then(
      status => status === 'granted',
      () => false,
    );
    dispatch(setCanNotify(isGranted));
    return isGranted;
  };
}
