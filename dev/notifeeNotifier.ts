import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {escape as escapeHtml} from 'es-toolkit';
import {Platform} from 'react-native';
import {palette} from '../src/constants/theme';
import type {PermissionStatus} from '../src/context/deviceTypes';
import type {Notifier, ScheduledNotification} from '../src/context/notifier';

type PressListener = (id: string) => void;

/** Android has a notification permission prompt from this API level. */
const PERMISSION_PROMPT_API_LEVEL = 33;

/** notifee rejects a past trigger time, and iOS truncates it to whole seconds. */
const MINIMUM_TRIGGER_DELAY_MS = 2_000;

const channel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android renders a notification's text as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function buildNotification({
  id,
  at,
  title,
  body,
}: ScheduledNotification): Notification {
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    // `data` is returned unchanged, unlike the displayed text and the trigger.
    data: {at: at.toISOString(), title, body},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: palette.brandIcon,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function listTriggers(): Promise<ScheduledNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({notification: {id, data = {}}}) => ({
    id: String(id),
    at: new Date(String(data.at)),
    title: String(data.title),
    body: String(data.body),
  }));
}

function isDue({at}: ScheduledNotification): boolean {
  return at.getTime() - Date.now() < MINIMUM_TRIGGER_DELAY_MS;
}

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** An exact alarm is never delivered without its permission, so the fallback is inexact. */
async function getAlarmType(): Promise<AlarmType> {
  return (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function createTrigger(scheduled: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(buildNotification(scheduled), {
    type: TriggerType.TIMESTAMP,
    timestamp: scheduled.at.getTime(),
    alarmManager: {type: await getAlarmType()},
  });
}

async function scheduleNotification(
  scheduled: ScheduledNotification,
): Promise<void> {
  await notifee.createChannel(channel);
  if (isDue(scheduled)) {
    await notifee.cancelTriggerNotification(scheduled.id);
    await notifee.displayNotification(buildNotification(scheduled));
  } else {
    await createTrigger(scheduled);
  }
}

function mapAuthorizationStatus(
  status: AuthorizationStatus,
  hasPrompted: boolean,
): PermissionStatus {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'requestable';
  }
  if (status !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android also reports DENIED before its first prompt.
  const canPrompt =
    Platform.OS === 'android' &&
    Platform.Version >= PERMISSION_PROMPT_API_LEVEL &&
    !hasPrompted;
  return canPrompt ? 'requestable' : 'blocked';
}

/** Listens immediately and buffers the latest press until the app subscribes. */
function listenForPresses(): Notifier['subscribeToPress'] {
  const listeners = new Set<PressListener>();
  let bufferedId: string | undefined;

  function emitPress(id: string | undefined): void {
    if (id !== undefined) {
      bufferedId = listeners.size === 0 ? id : undefined;
      listeners.forEach(listener => listener(id));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => emitPress(initial?.notification.id));
  }

  return listener => {
    listeners.add(listener);
    emitPress(bufferedId);
    return () => listeners.delete(listener);
  };
}

/** Call it once, outside React: Android delivers background events with no component mounted. */
export function createNotifeeNotifier(): Notifier {
  let hasPrompted = false;
  let registeredAlarmType: AlarmType | undefined;

  /**
   * notifee still lists a trigger whose alarm a force stop removed, and an alarm keeps its type
   * when the exact alarm permission changes. Both cases need the alarms registered again.
   */
  async function refreshAlarms(
    triggers: ScheduledNotification[],
  ): Promise<void> {
    const alarmType = await getAlarmType();
    if (alarmType !== registeredAlarmType) {
      await Promise.all(
        triggers.filter(trigger => !isDue(trigger)).map(createTrigger),
      );
      registeredAlarmType = alarmType;
    }
  }

  return {
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      return mapAuthorizationStatus(authorizationStatus, hasPrompted);
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      hasPrompted = true;
      return mapAuthorizationStatus(authorizationStatus, hasPrompted);
    },

    async listScheduled() {
      const triggers = await listTriggers();
      if (Platform.OS === 'android') {
        await refreshAlarms(triggers);
      }
      return triggers;
    },

    schedule: (id, at, title, body) =>
      scheduleNotification({id, at, title, body}),
    cancel: id => notifee.cancelNotification(id),
    subscribeToPress: listenForPresses(),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
