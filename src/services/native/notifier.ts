import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@services/Notifier';

const CHANNEL_ID = 'daily-reminder';
const BRAND_COLOR = '#0E5F72';

const PERMISSION_STATUSES: Record<AuthorizationStatus, NotificationPermission['status']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  // On Android the user can block the channel while the app stays authorized.
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    status: isChannelBlocked ? 'denied' : PERMISSION_STATUSES[settings.authorizationStatus],
    isExactTimeAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Notifee parses text as HTML on Android, and a tip can contain text that the user typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}

function buildNotification(id: string, title: string, body: string): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: BRAND_COLOR,
      visibility: AndroidVisibility.PRIVATE,
      // A tap opens the app only with this action.
      pressAction: { id: 'default' },
      // The default style truncates the body.
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
    },
  };
}

/** Call this once, at the entry point: Android sends background events without rendering the app. */
export function createNotifier(): Notifier {
  const pressListeners = new Set<() => void>();

  async function handleEvent(event: Event): Promise<void> {
    if (event.type === EventType.PRESS) {
      pressListeners.forEach((listener) => listener());
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,

    async requestPermission() {
      // Notifee requests the badge and CarPlay permissions unless they are turned off.
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      return getPermission();
    },

    openExactTimeSettings: () => notifee.openAlarmPermissionSettings(),

    async setChannelName(name) {
      await notifee.createChannel({ id: CHANNEL_ID, name, sound: 'default' });
    },

    async schedule(id, date, title, body) {
      const { isExactTimeAllowed } = await getPermission();
      // Notifee throws on a past timestamp, and `date` can elapse after the caller selects it.
      if (date.getTime() <= Date.now()) {
        return;
      }
      // Doze defers the default WorkManager trigger, and Notifee silently drops an exact alarm
      // that is not permitted.
      const alarmType = isExactTimeAllowed
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildNotification(id, title, body), {
        type: TriggerType.TIMESTAMP,
        timestamp: date.getTime(),
        alarmManager: { type: alarmType },
      });
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
