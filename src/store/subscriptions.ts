import { i18n } from '@i18n/i18n';
import type { Unsubscribe } from '@services/Unsubscribe';

import type { Actions } from './actions/createActions';
import { type StoreState, readDeviceState } from './storeState';
import { ignoreError } from './ignoreError';
import { createNotificationOutput } from './outputs/notificationOutput';
import { syncOutput } from './outputs/Output';
import { createWidgetOutput } from './outputs/widgetOutput';
import {
  selectAppearance,
  selectIsAiAllowed,
  selectIsLockEnabled,
  selectLanguage,
  selectProfile,
} from './selectors';
import type { StoreDependencies } from './StoreDependencies';
import { combineSubscriptions, watchState } from './watchState';

function selectIsActiveWithProfile(state: StoreState): boolean {
  return state.lifecycleState === 'active' && selectProfile(state) !== undefined;
}

/** Synchronizes the state with the phone. The first frame depends on these subscriptions. */
export function subscribeToDevice(
  { services, store }: StoreDependencies,
  actions: Actions,
): Unsubscribe {
  store.setState({ lifecycleState: services.appLifecycle.getState() });
  return combineSubscriptions([
    services.clock.onTick(() => store.setState(readDeviceState(services))),
    services.appLifecycle.onChange((lifecycleState) => {
      actions.applyLockTimeout(lifecycleState);
      store.setState({ ...readDeviceState(services), lifecycleState });
    }),
    watchState(store, selectLanguage, (language) => i18n.changeLanguage(language)),
    watchState(store, selectAppearance, (appearance) =>
      services.systemAppearance.setAppearance(appearance),
    ),
    watchState(store, selectIsLockEnabled, (isEnabled) =>
      services.deviceLock.setAppSwitcherHidden(isEnabled),
    ),
  ]);
}

/**
 * Starts the work that Today does not wait for. Requires the core tables. A step that fails is
 * not reported, because each one runs again at the next foreground.
 */
export function startDeferredTasks(
  { services, store }: StoreDependencies,
  actions: Actions,
): Unsubscribe {
  actions.loadChats();

  return combineSubscriptions([
    watchState(store, selectIsActiveWithProfile, (isActiveWithProfile) => {
      if (isActiveWithProfile) {
        actions.readNotificationPermission();
        actions.checkEntitlement().catch(ignoreError);
      }
    }),
    watchState(
      store,
      (state) => ({
        isActiveWithProfile: selectIsActiveWithProfile(state),
        isAiAllowed: selectIsAiAllowed(state),
        today: state.today,
        profile: state.tables.profile,
        periodStarts: state.tables.periodStarts,
        favourites: state.tables.favourites,
      }),
      ({ isActiveWithProfile }) => {
        if (isActiveWithProfile) {
          actions.storeDailyTip().catch(ignoreError);
          actions.requestDailyAiTip().catch(ignoreError);
        }
      },
    ),
    services.billing.onChange(actions.applyEntitlementChange),
    syncOutput(store, createNotificationOutput(services)),
    syncOutput(store, createWidgetOutput(services)),
  ]);
}
