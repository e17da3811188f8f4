import type { NotificationPermission } from '@services/Notifier';

import type { StoreDependencies } from '../StoreDependencies';

/** Neither action rejects. After a failure the permission is read at the next foreground. */
export interface NotificationActions {
  readNotificationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function createNotificationActions({
  services,
  store,
}: StoreDependencies): NotificationActions {
  async function storePermission(result: Promise<NotificationPermission>): Promise<void> {
    const notificationPermission = await result.catch(() => null);
    if (notificationPermission !== null) {
      store.setState({ notificationPermission });
    }
  }

  return {
    readNotificationPermission: () => storePermission(services.notifier.getPermission()),
    requestNotificationPermission: () => storePermission(services.notifier.requestPermission()),
  };
}
