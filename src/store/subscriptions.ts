import { i18n } from '@i18n/i18n';
import type { Unsubscribe } from '@services/Unsubscribe';

import type { Actions } from './actions/createActions';
import { type AppState, readDeviceState } from './appState';
import { createNotificationOutput } from './outputs/notificationOutput';
import { syncOutput } from './outputs/Output';
import { createWidgetOutput } from './outputs/widgetOutput';
import { selectIsAiAllowed, selectIsLockEnabled, selectLanguage, selectProfile } from './selectors';
import type { StoreContext } from './StoreContext';
import { combineSubscriptions, watchState } from './watchState';

function selectIsInUse(state: AppState): boolean {
  return state.lifecycleState === 'active' && selectProfile(state) !== undefined;
}

/** Keeps the state and the phone in step. The first frame depends on these subscriptions. */
export function connectDevice({ services, store }: StoreContext, actions: Actions): Unsubscribe {
  return combineSubscriptions([
    services.clock.onTick(() => store.setState(readDeviceState(services))),
    services.appLifecycle.onChange((lifecycleState) => {
      actions.applyLockTimeout(lifecycleState);
      store.setState({ ...readDeviceState(services), lifecycleState });
    }),
    watchState(store, selectLanguage, (language) => i18n.changeLanguage(language)),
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
  { services, store }: StoreContext,
  actions: Actions,
): Unsubscribe {
  actions.loadChats();

  return combineSubscriptions([
    watchState(store, selectIsInUse, (isInUse) => {
      if (isInUse) {
        Promise.allSettled([actions.readNotificationPermission(), actions.checkEntitlement()]);
      }
    }),
    watchState(
      store,
      (state) => ({
        isInUse: selectIsInUse(state),
        isAiAllowed: selectIsAiAllowed(state),
        today: state.today,
        profile: state.tables.profile,
        periodStarts: state.tables.periodStarts,
        favourites: state.tables.favourites,
      }),
      ({ isInUse }) => {
        if (isInUse) {
          Promise.allSettled([actions.storeDailyTip(), actions.requestDailyAiTip()]);
        }
      },
    ),
    services.billing.onChange(actions.applyEntitlementChange),
    syncOutput(store, createNotificationOutput(services)),
    syncOutput(store, createWidgetOutput(services)),
  ]);
}
