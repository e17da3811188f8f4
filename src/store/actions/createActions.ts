import type { StoreDependencies } from '../StoreDependencies';
import { type AiTipActions, createAiTipActions } from './aiTipActions';
import { type BillingActions, createBillingActions } from './billingActions';
import { type ChatActions, createChatActions } from './chatActions';
import { createFavouriteActions, type FavouriteActions } from './favouriteActions';
import { createLockActions, type LockActions } from './lockActions';
import { createNotificationActions, type NotificationActions } from './notificationActions';
import { createPeriodActions, type PeriodActions } from './periodActions';
import { createProfileActions, type ProfileActions } from './profileActions';
import { createTipActions, type TipActions } from './tipActions';

/** An action that writes rejects if the write fails, and leaves the state unchanged. */
export interface Actions
  extends
    AiTipActions,
    BillingActions,
    ChatActions,
    FavouriteActions,
    LockActions,
    NotificationActions,
    PeriodActions,
    ProfileActions,
    TipActions {
  loadCoreTables(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function createActions(dependencies: StoreDependencies): Actions {
  return {
    ...createAiTipActions(dependencies),
    ...createBillingActions(dependencies),
    ...createChatActions(dependencies),
    ...createFavouriteActions(dependencies),
    ...createLockActions(dependencies),
    ...createNotificationActions(dependencies),
    ...createPeriodActions(dependencies),
    ...createProfileActions(dependencies),
    ...createTipActions(dependencies),
    loadCoreTables: () => dependencies.database.loadGroup('core'),
    deleteAllData: () => dependencies.database.deleteAllData(),
  };
}
