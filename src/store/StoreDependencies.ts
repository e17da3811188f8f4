import type { Services } from '@services/Dependencies';

import type { StateStore } from './storeState';
import type { Database } from './persistence/Database';

/** What actions and subscribers work with. */
export interface StoreDependencies {
  services: Services;
  store: StateStore;
  database: Database;
}
