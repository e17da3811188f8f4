import type { Services } from '@services/Dependencies';
import type { Unsubscribe } from '@services/Unsubscribe';

import { type Actions, createActions } from './actions/createActions';
import { type AppStateStore, createAppStateStore } from './appState';
import { Database } from './persistence/Database';
import { connectDevice, startDeferredTasks } from './subscriptions';

export interface AppStore {
  store: AppStateStore;
  actions: Actions;
  connectDevice(): Unsubscribe;
  startDeferredTasks(): Unsubscribe;
}

export function createAppStore(services: Services): AppStore {
  const store = createAppStateStore(services);
  const context = { services, store, database: new Database(services.storage, store) };
  const actions = createActions(context);
  return {
    store,
    actions,
    connectDevice: () => connectDevice(context, actions),
    startDeferredTasks: () => startDeferredTasks(context, actions),
  };
}
