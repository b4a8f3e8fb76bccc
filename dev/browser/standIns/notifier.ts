import {partition} from 'es-toolkit';
import type {Notifier} from '../../../src/context/notifier';
import type {SimulatedPhone, StoredNotification} from '../simulatedPhone';

export function createBrowserNotifier(phone: SimulatedPhone): Notifier {
  function deliverDueNotifications(): void {
    const state = phone.getState();
    const [due, scheduled] = partition(
      state.scheduled,
      notification => notification.at <= phone.getTime(),
    );
    if (due.length > 0) {
      const delivered =
        state.permissions.notifications === 'granted'
          ? [...due, ...state.delivered]
          : state.delivered;
      phone.updateState({scheduled, delivered});
    }
  }
  setInterval(deliverDueNotifications, 250);

  function listOthers(id: string): StoredNotification[] {
    return phone
      .getState()
      .scheduled.filter(notification => notification.id !== id);
  }

  return {
    getPermission: async () => phone.getState().permissions.notifications,
    requestPermission: async () => phone.requestPermission('notifications'),
    schedule: async (id, at, title, body) =>
      phone.updateState({
        scheduled: [...listOthers(id), {id, at: at.getTime(), title, body}],
      }),
    cancel: async id => phone.updateState({scheduled: listOthers(id)}),
    async listScheduled() {
      deliverDueNotifications();
      return phone.getState().scheduled.map(notification => ({
        ...notification,
        at: new Date(notification.at),
      }));
    },
    subscribeToPress: listener => phone.subscribeToSignal('press', listener),
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () =>
      phone.recordHandOff('Opened the alarm settings'),
  };
}
