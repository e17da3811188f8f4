import {
  buildNotificationSchedule,
  type ScheduledNotification,
} from '@domain/notificationSchedule';
import { getTranslator } from '@i18n/i18n';
import type { Services } from '@services/Dependencies';
import type { NotificationPermission } from '@services/Notifier';

import { getPartnerData, getPartnerNames } from '../selectors';
import type { Output } from './Output';

interface NotificationPlan {
  channelName: string;
  notifications: ScheduledNotification[];
  /** Part of the plan because Android chooses the alarm type when a notification is scheduled. */
  permission: NotificationPermission | null;
}

/** The value is null when no reminder may exist. */
export function createNotificationOutput({
  clock,
  notifier,
}: Services): Output<NotificationPlan | null> {
  let isCancellationPending = false;

  return {
    selectInputs: ({ tables, notificationPermission, now }) => [
      tables.profile,
      tables.periodStarts,
      tables.favourites,
      tables.dailyTips,
      notificationPermission,
      // A reminder is scheduled as an instant, so it does not follow a change of time zone.
      now.getTimezoneOffset(),
    ],

    buildValue({ tables, notificationPermission: permission }) {
      const partnerData = getPartnerData(tables);
      const isBlocked = permission !== null && permission.status !== 'granted';
      if (partnerData === null || !partnerData.profile.notifyEnabled || isBlocked) {
        return null;
      }
      const t = getTranslator(partnerData.language);
      const notifications = buildNotificationSchedule({
        reminder: partnerData.profile,
        partnerNames: getPartnerNames(tables),
        tipContext: partnerData,
        dailyTips: tables.dailyTips,
        now: clock.getNow(),
        t,
      });
      return { channelName: t('notification.channelName'), notifications, permission };
    },

    serializeValue: (plan) => JSON.stringify(plan),

    async writeValue(plan) {
      // Only cancelAll removes delivered notifications, so a later plan repeats one that failed.
      isCancellationPending ||= plan === null;
      if (isCancellationPending) {
        await notifier.cancelAll();
        isCancellationPending = false;
      }
      if (plan === null) {
        return;
      }
      // Scheduling over the same ids leaves no moment without reminders, as cancelAll would.
      const plannedIds = plan.notifications.map(({ id }) => id);
      for (const id of await notifier.getScheduledIds()) {
        if (!plannedIds.includes(id)) {
          await notifier.cancel(id);
        }
      }
      await notifier.setChannelName(plan.channelName);
      for (const { id, date, title, body } of plan.notifications) {
        await notifier.schedule(id, date, title, body);
      }
    },
  };
}
