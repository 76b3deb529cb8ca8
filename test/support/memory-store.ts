import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type RecordTypes,
} from '@/lib/storage/collections';
import {
  StorageReadError,
  StorageWriteError,
} from '@/lib/storage/storage-errors';
import type { Store } from '@/lib/storage/store';

export type InitialRecords = {
  [Name in CollectionName]?: readonly RecordTypes[Name][];
};

interface WriteLogEntry {
  operation: 'put' | 'remove' | 'clear';
  /** Absent for `clear`. */
  collection?: CollectionName;
  ids: string[];
}

export interface MemoryStore extends Store {
  /** The next `put`, `remove` or `clear` rejects and changes nothing. */
  failNextWrite(): void;
  /** The next `getAll` rejects with `error`, a `StorageReadError` by default. */
  failNextRead(error?: Error): void;
  getRecords<Name extends CollectionName>(
    collection: Name,
  ): RecordTypes[Name][];
  /** Successful writes, oldest first. */
  writeLog: WriteLogEntry[];
}

export function createMemoryStore(
  initialRecords: InitialRecords = {},
): MemoryStore {
  const recordMaps: {
    [Name in CollectionName]: Map<string, RecordTypes[Name]>;
  } = {
    contacts: new Map(),
    labels: new Map(),
    contactLabels: new Map(),
    memos: new Map(),
    settings: new Map(),
  };
  const writeLog: WriteLogEntry[] = [];
  let shouldFailNextWrite = false;
  let nextReadError: Error | undefined;

  function setRecords<Name extends CollectionName>(
    collection: Name,
    records: readonly RecordTypes[Name][],
  ) {
    for (const record of records) {
      recordMaps[collection].set(COLLECTIONS[collection].getId(record), record);
    }
  }

  function getRecords<Name extends CollectionName>(collection: Name) {
    return [...recordMaps[collection].values()];
  }

  function beginWrite(entry: WriteLogEntry) {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new StorageWriteError(`injected failure in ${entry.operation}`);
    }
    writeLog.push(entry);
  }

  for (const collection of COLLECTION_NAMES) {
    setRecords(collection, initialRecords[collection] ?? []);
  }

  return {
    writeLog,
    getRecords,
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    failNextRead(error = new StorageReadError('injected failure in getAll')) {
      nextReadError = error;
    },
    async getAll(collection) {
      const error = nextReadError;
      nextReadError = undefined;
      if (error) throw error;
      return { records: getRecords(collection), invalidRecordCount: 0 };
    },
    async put(collection, records) {
      const ids = records.map(COLLECTIONS[collection].getId);
      beginWrite({ operation: 'put', collection, ids });
      setRecords(collection, records);
    },
    async remove(collection, ids) {
      beginWrite({ operation: 'remove', collection, ids: [...ids] });
      for (const id of ids) recordMaps[collection].delete(id);
    },
    async clear() {
      beginWrite({ operation: 'clear', ids: [] });
      for (const recordMap of Object.values(recordMaps)) recordMap.clear();
    },
  };
}
