import type { Services } from '@services/Dependencies';
import type { Unsubscribe } from '@services/Unsubscribe';

import { type Actions, createActions } from './actions/createActions';
import { type StateStore, createStateStore } from './storeState';
import { Database } from './persistence/Database';
import { subscribeToDevice, startDeferredTasks } from './subscriptions';

export interface AppStore {
  store: StateStore;
  actions: Actions;
  subscribeToDevice(): Unsubscribe;
  startDeferredTasks(): Unsubscribe;
}

export function createAppStore(services: Services): AppStore {
  const store = createStateStore(services);
  const dependencies = { services, store, database: new Database(services.storage, store) };
  const actions = createActions(dependencies);
  return {
    store,
    actions,
    subscribeToDevice: () => subscribeToDevice(dependencies, actions),
    startDeferredTasks: () => startDeferredTasks(dependencies, actions),
  };
}
