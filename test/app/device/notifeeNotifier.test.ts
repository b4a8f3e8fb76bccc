import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifeeNotifier} from '../../../dev/notifeeNotifier';
import {describeOn} from '../support/platforms';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const reminder = {
  id: 'session:1',
  at: new Date(Date.now() + 600_123),
  title: 'R&D <live>',
  body: 'Main stage',
};
const triggers = new Map();
const listener = jest.fn();
let settings;
let notifier;

function scheduleReminder(at = reminder.at) {
  return notifier.schedule(reminder.id, at, reminder.title, reminder.body);
}

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({type, detail: {notification: {id: reminder.id}}});
}

beforeEach(() => {
  triggers.clear();
  settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: {alarm: AndroidNotificationSetting.ENABLED},
  };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...triggers.values(),
  ]);
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) =>
      triggers.set(notification.id, {notification, trigger}),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    triggers.delete(id),
  );
  notifee.cancelNotification.mockImplementation(async id =>
    triggers.delete(id),
  );
  notifier = createNotifeeNotifier();
});

describe('scheduling', () => {
  test('lists exactly what was scheduled', async () => {
    await scheduleReminder();
    expect(await notifier.listScheduled()).toEqual([reminder]);
  });

  test('does not list a cancelled notification', async () => {
    await scheduleReminder();
    await notifier.cancel(reminder.id);
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('replaces a trigger with an immediate notification for a past time', async () => {
    await scheduleReminder();
    await scheduleReminder(new Date(0));
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('escapes the text only where it is rendered as HTML', async () => {
    await scheduleReminder();
    expect(triggers.get(reminder.id).notification.title).toBe(
      Platform.select({ios: 'R&D <live>', android: 'R&amp;D &lt;live&gt;'}),
    );
  });

  test('rejects when the trigger cannot be created', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Too many alarms'),
    );
    await expect(scheduleReminder()).rejects.toThrow('Too many alarms');
  });

  describeOn('android', () => {
    const getAlarmType = () =>
      triggers.get(reminder.id).trigger.alarmManager.type;

    test('falls back to an inexact alarm without the exact alarm permission', async () => {
      settings.android.alarm = AndroidNotificationSetting.DISABLED;
      await scheduleReminder();
      expect(await notifier.canScheduleExactly()).toBe(false);
      expect(getAlarmType()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
    });

    test('makes an existing alarm exact once the permission is granted', async () => {
      settings.android.alarm = AndroidNotificationSetting.DISABLED;
      await scheduleReminder();
      await notifier.listScheduled();
      settings.android.alarm = AndroidNotificationSetting.ENABLED;
      await notifier.listScheduled();
      expect(getAlarmType()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    });

    test('registers stored alarms once after a restart', async () => {
      await scheduleReminder();
      notifee.createTriggerNotification.mockClear();
      const restartedNotifier = createNotifeeNotifier();
      await restartedNotifier.listScheduled();
      await restartedNotifier.listScheduled();
      expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
    });
  });
});

describe('permission', () => {
  test('reports an accepted prompt as granted', async () => {
    expect(await notifier.requestPermission()).toBe('granted');
  });

  test('reports a refused prompt as blocked', async () => {
    settings.authorizationStatus = AuthorizationStatus.DENIED;
    expect(await notifier.requestPermission()).toBe('blocked');
    expect(await notifier.getPermission()).toBe('blocked');
  });

  describeOn('ios', () => {
    test('is requestable before the first prompt', async () => {
      settings.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
      expect(await notifier.getPermission()).toBe('requestable');
    });
  });

  describeOn('android', () => {
    test.each([
      [32, 'blocked'],
      [33, 'requestable'],
    ])(
      'at API level %i, DENIED before a prompt is %s',
      async (apiLevel, expected) => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);
        settings.authorizationStatus = AuthorizationStatus.DENIED;
        expect(await notifier.getPermission()).toBe(expected);
      },
    );
  });
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async method => {
      notifier.subscribeToPress(listener);
      await emitEvent(notifee[method], EventType.PRESS);
      expect(listener.mock.calls).toEqual([[reminder.id]]);
    },
  );

  test('ignores a dismissal', async () => {
    notifier.subscribeToPress(listener);
    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers an earlier press to the first subscription only', async () => {
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    const unsubscribe = notifier.subscribeToPress(listener);
    unsubscribe();
    notifier.subscribeToPress(listener);
    expect(listener.mock.calls).toEqual([[reminder.id]]);
  });

  describeOn('android', () => {
    test('reports the press that launched the app', async () => {
      notifee.getInitialNotification.mockResolvedValue({
        notification: {id: reminder.id},
      });
      const pressedId = new Promise(createNotifeeNotifier().subscribeToPress);
      expect(await pressedId).toBe(reminder.id);
    });
  });
});
