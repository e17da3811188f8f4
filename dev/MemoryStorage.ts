import type { KeyValueStorage } from '@services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries: Record<string, string>;

  constructor(entries: Record<string, string> = {}) {
    this.entries = { ...entries };
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map((key) => [key, this.entries[key] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    Object.assign(this.entries, entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach((key) => delete this.entries[key]);
  }

  async getAllKeys(): Promise<string[]> {
    return Object.keys(this.entries);
  }
}
