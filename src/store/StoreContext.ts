import type { Services } from '@services/Dependencies';

import type { AppStateStore } from './appState';
import type { Database } from './persistence/Database';

/** What actions and subscribers work with. */
export interface StoreContext {
  services: Services;
  store: AppStateStore;
  database: Database;
}
