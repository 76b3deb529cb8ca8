import {
  COLLECTION_NAMES,
  type CollectionName,
} from '@/lib/storage/collections';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import {
  createAsyncStorageDouble,
  type AsyncStorageDouble,
} from '@/test/support/async-storage-double';
import type { InitialRecords } from '@/test/support/memory-store';

/** Creates a production store that has written `records`, with an empty write log. */
export async function createPopulatedStore(records: InitialRecords = {}) {
  const storage = createAsyncStorageDouble();
  const store = createKeyValueStore(storage);
  for (const name of COLLECTION_NAMES)
    await store.put(name, records[name] ?? []);
  storage.writtenKeys.length = 0;
  return { storage, store };
}

export function loadAfterRestart<Name extends CollectionName>(
  storage: AsyncStorageDouble,
  collection: Name,
) {
  storage.restart();
  return createKeyValueStore(storage).getAll(collection);
}
