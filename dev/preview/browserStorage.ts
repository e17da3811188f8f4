import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@services/KeyValueStorage';

/** The app's keys and the stand-ins' keys share localStorage. "Delete all data" sees the first. */
export const APP_KEY_PREFIX = 'app/';
export const STAND_IN_KEY_PREFIX = 'standIn/';

export const browserStorage: KeyValueStorage = {
  async getMany(keys) {
    return Object.fromEntries(keys.map((key) => [key, localStorage.getItem(APP_KEY_PREFIX + key)]));
  },
  async setMany(entries) {
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(APP_KEY_PREFIX + key, value),
    );
  },
  async removeMany(keys) {
    keys.forEach((key) => localStorage.removeItem(APP_KEY_PREFIX + key));
  },
  async getAllKeys() {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(APP_KEY_PREFIX))
      .map((key) => key.slice(APP_KEY_PREFIX.length));
  },
};

/** Keeps `fields` of a stand-in's state across reloads, as the phone or the store would. */
export function persistStandIn<State extends object>(
  name: string,
  state: StoreApi<State>,
  fields: (keyof State & string)[],
): void {
  const key = STAND_IN_KEY_PREFIX + name;
  state.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value, fields)));
}
