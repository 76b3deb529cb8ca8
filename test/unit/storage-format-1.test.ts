import { createKeyValueStore } from '@/lib/storage/key-value-store';
import storedValues from '@/test/fixtures/storage-format-1.json';
import { createAsyncStorageDouble } from '@/test/support/async-storage-double';

// The fixture represents data that released versions have stored. Never regenerate it.
const store = createKeyValueStore(createAsyncStorageDouble(storedValues));

it.each([
  ['contacts', 48],
  ['labels', 6],
  ['contactLabels', 53],
  ['memos', 9],
  ['settings', 1],
] as const)(
  'loads the %s of format version 1',
  async (collection, recordCount) => {
    const { records, invalidRecordCount } = await store.getAll(collection);

    expect(records).toHaveLength(recordCount);
    expect(invalidRecordCount).toBe(0);
    expect(records).toMatchObject(JSON.parse(storedValues[collection]).records);
  },
);
