import type { StoreContext } from '../StoreContext';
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

export function createActions(context: StoreContext): Actions {
  return {
    ...createAiTipActions(context),
    ...createBillingActions(context),
    ...createChatActions(context),
    ...createFavouriteActions(context),
    ...createLockActions(context),
    ...createNotificationActions(context),
    ...createPeriodActions(context),
    ...createProfileActions(context),
    ...createTipActions(context),
    loadCoreTables: () => context.database.loadGroup('core'),
    deleteAllData: () => context.database.deleteAllData(),
  };
}
