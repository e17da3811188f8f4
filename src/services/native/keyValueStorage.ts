import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@services/KeyValueStorage';

// A named instance writes each batch in one transaction; the default export does not on iOS.
const database = createAsyncStorage('alongside');

export const keyValueStorage: KeyValueStorage = {
  async getMany(keys) {
    // A named instance omits absent keys, although its documentation says that they are null.
    const values = await database.getMany(keys);
    return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
  },
  setMany: (entries) => database.setMany(entries),
  removeMany: (keys) => database.removeMany(keys),
  getAllKeys: () => database.getAllKeys(),
};
