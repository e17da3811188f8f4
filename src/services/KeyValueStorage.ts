export interface KeyValueStorage {
  /** Resolves to a value for each of `keys`: null where the key is absent. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all of `keys` or none. */
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
