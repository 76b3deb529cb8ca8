import type { CollectionName, RecordTypes } from '@/lib/storage/collections';

export interface LoadedCollection<StoredRecord> {
  records: StoredRecord[];
  /** Records that failed validation. They stay in storage unchanged. */
  invalidRecordCount: number;
}

/** Persistent storage. The caller awaits each write before starting the next. */
export interface Store {
  /** Rejects with `StorageReadError` or `UnsupportedFormatError`. Never writes. */
  getAll<Name extends CollectionName>(
    collection: Name,
  ): Promise<LoadedCollection<RecordTypes[Name]>>;
  /** Inserts or replaces `records` by id. Rejects with `StorageWriteError`. */
  put<Name extends CollectionName>(
    collection: Name,
    records: readonly RecordTypes[Name][],
  ): Promise<void>;
  /** Ignores unknown `ids`. Rejects with `StorageWriteError`. */
  remove(collection: CollectionName, ids: readonly string[]): Promise<void>;
  /** Deletes every record, invalid ones included. Rejects with `StorageWriteError`. */
  clear(): Promise<void>;
}
