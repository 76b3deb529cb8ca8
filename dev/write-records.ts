import type { RecordArrays } from '@/dev/sample-records';
import { COLLECTION_NAMES } from '@/lib/storage/collections';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { createKeyValueStore } from '@/lib/storage/key-value-store';

/** Writes `records` to `storage` in the production format. */
export async function writeRecords(
  storage: KeyValueStorage,
  records: Partial<RecordArrays>,
): Promise<void> {
  const store = createKeyValueStore(storage);
  for (const collection of COLLECTION_NAMES) {
    await store.put(collection, records[collection] ?? []);
  }
}
