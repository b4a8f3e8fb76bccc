import {
  formatCount,
  formatUkClock,
  limits,
  MINUTE_MS,
  type Session,
} from '@foyer/contract';
import {showToast} from '../../components/toasts';
import {useNotificationRequest} from '../../containers/profile/NotificationPermission';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {enqueueWrite} from '../../store/outboxSlice';
import {useNow} from '../../store/useNow';
import {getReminderTime} from '../../sync/notificationPlan';
import {useReminderLeads} from '../../sync/reminderLeads';

type ReminderToggle = {isOn: boolean; toggleReminder: () => Promise<void>};

function explainUnavailable(session: Session, now: number): string {
  const minutesToStart = Math.ceil(
    (Date.parse(session.startsAt) - now) / MINUTE_MS,
  );
  if (session.isCancelled) {
    return 'This session has been cancelled.';
  }
  if (now >= Date.parse(session.endsAt)) {
    return 'This session has finished.';
  }
  return minutesToStart > 0
    ? `This session starts in ${formatCount(minutesToStart, 'minute')}, too soon for a reminder.`
    : 'This session has already started.';
}

/** The reminder reads as on only while an alarm is actually pending. */
export function useReminder(session: Session): ReminderToggle {
  const dispatch = useAppDispatch();
  const now = useNow();
  const canNotify = useAppSelector(state => state.device.canNotify);
  const requestNotifications = useNotificationRequest();
  const leadMinutes = useReminderLeads()?.get(session.id);
  const isAvailable =
    !session.isCancelled &&
    now <
      getReminderTime(
        session.startsAt,
        leadMinutes ?? limits.reminderLeadMinutes,
      );
  const isOn = isAvailable && canNotify && leadMinutes !== undefined;

  async function toggleReminder(): Promise<void> {
    const write = {
      request: {sessionId: session.id},
      orderingKey: `reminder:${session.id}`,
    };
    if (!isAvailable) {
      showToast(explainUnavailable(session, now), 'info');
    } else if (isOn) {
      dispatch(enqueueWrite({name: 'removeReminder', ...write}));
    } else if (await requestNotifications()) {
      dispatch(enqueueWrite({name: 'setReminder', ...write}));
      showToast(
        `Reminder set for ${formatUkClock(getReminderTime(session.startsAt, limits.reminderLeadMinutes))} UK time`,
      );
    }
  }

  return {isOn, toggleReminder};
}
