import uuid from 'react-native-uuid';

import { MAX_TABLE_BYTE_COUNT } from '@domain/limits';
import type { KeyValueStorage } from '@services/KeyValueStorage';

import type { StateStore, LoadStatus } from '../storeState';
import { createTaskQueue } from '../taskQueue';
import { NewerVersionError, parseTable, serializeTable } from './tableFormat';
import { EMPTY_TABLES, TABLE_GROUPS, TABLE_NAMES, type TableGroup, type Tables } from './tables';

/** Present from the start of "Delete all data" until every other key has been removed. */
const DELETION_MARKER_KEY = 'deletionPending';

/**
 * Moves tables between the storage and the state store, one operation at a time. The state changes
 * only after the storage has accepted a write, so whatever a screen shows as saved is on disk.
 */
export class Database {
  private readonly enqueueTask = createTaskQueue();
  private deletionController = new AbortController();
  private isDeletionPending = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: StateStore,
  ) {}

  /** Returns a signal that aborts when the data that exists now is deleted. */
  getDeletionSignal(): AbortSignal {
    return this.deletionController.signal;
  }

  /** Loads the tables of `group`, and reports the outcome through `loadStatus`. */
  loadGroup(group: TableGroup): Promise<void> {
    this.setLoadStatus(group, 'loading');
    return this.enqueueTask(async () => {
      try {
        this.setTables(await this.readGroup(group));
        this.setLoadStatus(group, 'ready');
      } catch (error) {
        this.setLoadStatus(group, error instanceof NewerVersionError ? 'newerVersion' : 'failed');
      }
    });
  }

  /**
   * Atomically writes the tables that `getChanges` returns. `getChanges` runs after all earlier
   * writes, so it sees their result. A write that was queued behind a deletion is discarded, and
   * so is one without a profile: an Undo still on screen must not restore deleted data.
   */
  writeTables(
    getChanges: (tables: Tables) => Partial<Tables>,
    maxByteCount: number = MAX_TABLE_BYTE_COUNT,
  ): Promise<void> {
    const deletionSignal = this.getDeletionSignal();
    return this.enqueueTask(async () => {
      const { tables } = this.store.getState();
      const changes = deletionSignal.aborted ? {} : getChanges(tables);
      const entries = this.serializeChanges(changes, maxByteCount);
      const hasProfile = (changes.profile ?? tables.profile).length > 0;
      if (Object.keys(entries).length === 0 || !hasProfile) {
        return;
      }
      if (this.isDeletionPending) {
        // A marker that outlived this write would delete the new data at the next launch.
        await this.completeDeletion();
      }
      await this.storage.setMany(entries);
      this.setTables(changes);
    });
  }

  /** Changes tables in memory only. */
  setTables(changes: Partial<Tables>): void {
    this.store.setState(({ tables }) => ({ tables: { ...tables, ...changes } }));
  }

  deleteAllData(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.storage.setMany({ [DELETION_MARKER_KEY]: 'true' });
      this.isDeletionPending = true;
      this.deletionController.abort();
      this.deletionController = new AbortController();
      try {
        await this.completeDeletion();
      } finally {
        this.store.setState({
          tables: EMPTY_TABLES,
          loadStatus: { core: 'ready', chat: 'ready' },
          hasRecoveredData: false,
        });
      }
    });
  }

  private async completeDeletion(): Promise<void> {
    // removeMany is atomic, so the marker is removed together with the data.
    await this.storage.removeMany(await this.storage.getAllKeys());
    this.isDeletionPending = false;
  }

  private async readGroup(group: TableGroup): Promise<Partial<Tables>> {
    const names = TABLE_NAMES.filter((name) => TABLE_GROUPS[name] === group);
    const values = await this.storage.getMany([...names, DELETION_MARKER_KEY]);
    if (values[DELETION_MARKER_KEY]) {
      await this.completeDeletion();
      return {};
    }

    const tables: Record<string, unknown[]> = {};
    const recoveryEntries: Record<string, string> = {};
    for (const name of names) {
      const json = values[name];
      if (typeof json !== 'string') {
        continue;
      }
      const { validRows, hasInvalidData } = parseTable(name, json);
      tables[name] = validRows;
      if (hasInvalidData) {
        recoveryEntries[`recovery/${name}/${uuid.v4()}`] = json;
        recoveryEntries[name] = serializeTable(validRows, Infinity);
      }
    }
    if (Object.keys(recoveryEntries).length > 0) {
      await this.storage.setMany(recoveryEntries);
      this.store.setState({ hasRecoveredData: true });
    }
    return tables;
  }

  private serializeChanges(changes: Partial<Tables>, maxByteCount: number): Record<string, string> {
    const { loadStatus } = this.store.getState();
    const entries: Record<string, string> = {};
    for (const name of TABLE_NAMES) {
      const rows = changes[name];
      if (rows === undefined) {
        continue;
      }
      const status = loadStatus[TABLE_GROUPS[name]];
      if (status !== 'ready') {
        throw new Error(`Cannot write table ${name} while its load status is ${status}`);
      }
      entries[name] = serializeTable(rows, maxByteCount);
    }
    return entries;
  }

  private setLoadStatus(group: TableGroup, status: LoadStatus): void {
    this.store.setState(({ loadStatus }) => ({ loadStatus: { ...loadStatus, [group]: status } }));
  }
}
