import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNotifier } from './notifier';

// Only the native module is mocked, so Notifee's own validation and defaults apply.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getTriggerNotificationIds: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelAllNotifications: jest.fn(),
  };
  return reactNative;
});

const nativeModule = NativeModules.NotifeeApiModule;
const NOW = new Date('2026-06-01T07:00:00Z');
const REMINDER_DATE = new Date('2026-06-01T08:00:00Z');
const BODY = 'Period · Day 4: Bring her a hot drink.';

let notifier;

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

async function scheduleReminder(body = BODY) {
  await notifier.schedule('2026-06-01', REMINDER_DATE, 'Alongside', body);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  setSettings();
  nativeModule.isChannelBlocked.mockResolvedValue(false);
  notifier = createNotifier();
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (statusName, expected) => {
    setSettings({ authorizationStatus: AuthorizationStatus[statusName] });
    expect(await notifier.getPermission()).toEqual({ status: expected, isExactTimeAllowed: true });
  });

  it('returns the status that follows the system prompt', async () => {
    setSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });
    nativeModule.requestPermission.mockImplementationOnce(async () => {
      setSettings({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
      return {};
    });
    expect(await notifier.requestPermission()).toMatchObject({ status: 'granted' });
  });
});

describe('schedule', () => {
  it('passes the id, title and body', async () => {
    const { notification } = await scheduleReminder();
    expect(notification).toMatchObject({ id: '2026-06-01', title: 'Alongside', body: BODY });
  });

  it('triggers once, at the date', async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toMatchObject({ timestamp: REMINDER_DATE.getTime(), repeatFrequency: -1 });
  });

  it('skips a date that has elapsed', async () => {
    await notifier.schedule('2026-06-01', NOW, 'Alongside', BODY);
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('escapes markup only on Android, where text is parsed as HTML', async () => {
    const { notification } = await scheduleReminder("Ben & Jerry's <b>");
    expect(notification.body).toBe(
      Platform.select({ ios: "Ben & Jerry's <b>", android: "Ben &amp; Jerry's &lt;b&gt;" }),
    );
  });
});

it('lists the scheduled ids', async () => {
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['2026-06-01']);
  expect(await notifier.getScheduledIds()).toEqual(['2026-06-01']);
});

it('cancels only the trigger of an id', async () => {
  jest.spyOn(notifee, 'cancelTriggerNotification');
  await notifier.cancel('2026-06-01');
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('2026-06-01');
});

it('cancels all scheduled and delivered notifications', async () => {
  await notifier.cancelAll();
  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

describe('onPress', () => {
  function emitForegroundEvent(type) {
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: {} });
  }

  it('reports a press in the foreground', () => {
    const listener = jest.fn();
    notifier.onPress(listener);
    emitForegroundEvent(EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press through the background handler that is registered on creation', async () => {
    jest.spyOn(notifee, 'onBackgroundEvent');
    notifier = createNotifier();
    const [emitBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
    const listener = jest.fn();
    notifier.onPress(listener);
    await emitBackgroundEvent({ type: EventType.PRESS, detail: {} });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', (eventName) => {
    const listener = jest.fn();
    notifier.onPress(listener);
    emitForegroundEvent(EventType[eventName]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = notifier.onPress(listener);
    unsubscribe();
    emitForegroundEvent(EventType.PRESS);
    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('requests only the alert and sound permissions', async () => {
      await notifier.requestPermission();
      const [permissions] = nativeModule.requestPermission.mock.lastCall;
      const requestedNames = Object.keys(permissions).filter((name) => permissions[name]);
      expect(requestedNames).toEqual(['alert', 'sound']);
    });

    it('shows a reminder while the app is in the foreground', async () => {
      const { notification } = await scheduleReminder();
      expect(notification.ios.foregroundPresentationOptions).toMatchObject({
        banner: true,
        list: true,
      });
    });

    it('plays the default sound', async () => {
      const { notification } = await scheduleReminder();
      expect(notification.ios.sound).toBe('default');
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('reports a blocked channel as denied', async () => {
      nativeModule.isChannelBlocked.mockResolvedValue(true);
      expect(await notifier.getPermission()).toMatchObject({ status: 'denied' });
    });

    it('reports a missing exact alarm permission', async () => {
      setSettings({ alarm: AndroidNotificationSetting.DISABLED });
      expect(await notifier.getPermission()).toMatchObject({ isExactTimeAllowed: false });
    });

    it('opens the exact alarm settings', async () => {
      await notifier.openExactTimeSettings();
      expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    });

    it('uses an exact alarm when it is permitted', async () => {
      const { trigger } = await scheduleReminder();
      expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE });
    });

    it('uses an inexact alarm without the exact alarm permission', async () => {
      setSettings({ alarm: AndroidNotificationSetting.DISABLED });
      const { trigger } = await scheduleReminder();
      expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
    });

    it('creates the channel that reminders use, with the default sound', async () => {
      await notifier.setChannelName('Daily reminder');
      const { notification } = await scheduleReminder();
      expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
        { id: notification.android.channelId, name: 'Daily reminder', sound: 'default' },
      ]);
    });

    it('launches the app on a press', async () => {
      const { notification } = await scheduleReminder();
      expect(notification.android.pressAction).toMatchObject({ launchActivity: 'default' });
    });

    it("uses the app's icon and color", async () => {
      const { notification } = await scheduleReminder();
      expect(notification.android).toMatchObject({
        smallIcon: 'ic_notification',
        color: '#0E5F72',
      });
    });

    it('expands to show the whole body', async () => {
      const { notification } = await scheduleReminder('Tea & cake');
      expect(notification.android.style).toEqual({
        type: AndroidStyle.BIGTEXT,
        text: 'Tea &amp; cake',
      });
    });
  });
}
