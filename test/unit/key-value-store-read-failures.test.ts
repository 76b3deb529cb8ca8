import { createKeyValueStore } from '@/lib/storage/key-value-store';
import {
  StorageReadError,
  StorageWriteError,
  UnsupportedFormatError,
} from '@/lib/storage/storage-errors';
import { createAsyncStorageDouble } from '@/test/support/async-storage-double';
import {
  buildContact,
  buildContacts,
  buildLabel,
} from '@/test/support/record-factories';
import {
  createPopulatedStore,
  loadAfterRestart,
} from '@/test/support/storage-fixtures';

const dana = buildContact();

function serializeRecords(records, version: unknown = 1) {
  return JSON.stringify({ version, records });
}

function createStoreWithValue(value: string) {
  const storage = createAsyncStorageDouble({ contacts: value });
  return { storage, store: createKeyValueStore(storage) };
}

describe.each([
  ['truncated JSON', serializeRecords([dana]).slice(0, -20), StorageReadError],
  [
    'a NaN literal',
    serializeRecords([dana]).replace('"x":0', '"x":NaN'),
    StorageReadError,
  ],
  ['a JSON null', 'null', StorageReadError],
  ['no version', JSON.stringify([dana]), StorageReadError],
  [
    'a version of the wrong type',
    serializeRecords([dana], '1'),
    StorageReadError,
  ],
  ['records of the wrong type', serializeRecords({ dana }), StorageReadError],
  [
    'more than 2 MiB',
    serializeRecords([dana]).padEnd(2_100_000),
    StorageReadError,
  ],
  ['a newer version', serializeRecords([dana], 2), UnsupportedFormatError],
  ['a newer version and another body', '{"version":2}', UnsupportedFormatError],
])('a value with %s', (_name, value, ErrorClass) => {
  it(`fails the load with ${ErrorClass.name}`, async () => {
    const { store } = createStoreWithValue(value);

    await expect(store.getAll('contacts')).rejects.toThrow(ErrorClass);
  });

  it('disables every write after the load', async () => {
    const { storage, store } = createStoreWithValue(value);
    await Promise.allSettled([store.getAll('contacts')]);

    await expect(store.put('contacts', [dana])).rejects.toThrow(
      StorageWriteError,
    );
    await expect(store.put('labels', [buildLabel()])).rejects.toThrow(
      StorageWriteError,
    );
    await expect(store.remove('contacts', [dana.id])).rejects.toThrow(
      StorageWriteError,
    );
    await expect(store.clear()).rejects.toThrow(StorageWriteError);
    expect(storage.values).toEqual(new Map([['contacts', value]]));
  });

  it('is not overwritten by a write that precedes the load', async () => {
    const { storage, store } = createStoreWithValue(value);

    await expect(store.put('contacts', [dana])).rejects.toThrow(
      StorageWriteError,
    );
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe.each([
  ['a field of the wrong type', { ...buildContact(), pinned: 'yes' }],
  ['an unknown colour', { ...buildContact(), colour: 'teal', extra: [1] }],
  ['a NaN position', buildContact({ x: NaN })],
  ['an over-long name', buildContact({ name: 'n'.repeat(81) })],
  ['a duplicate id', { ...dana, name: 'Duplicate' }],
  ['a null body', null],
])('a record with %s', (_name, invalidRecord) => {
  const value = serializeRecords([dana, invalidRecord]);

  it('is counted and omitted, with the stored value intact', async () => {
    const { storage, store } = createStoreWithValue(value);

    expect(await store.getAll('contacts')).toEqual({
      records: [dana],
      invalidRecordCount: 1,
    });
    expect(storage.values.get('contacts')).toBe(value);
  });

  it('is preserved through later writes to its key', async () => {
    const { storage, store } = createStoreWithValue(value);

    await store.put('contacts', [{ ...dana, x: 40 }]);
    await store.remove('contacts', [dana.id]);

    expect(storage.values.get('contacts')?.trimEnd()).toBe(
      serializeRecords([invalidRecord]),
    );
  });

  it('is deleted by clear', async () => {
    const { storage, store } = createStoreWithValue(value);
    await store.getAll('contacts');

    await store.clear();

    expect(storage.values.size).toBe(0);
  });
});

describe('a key that iOS hides after a failed read', () => {
  const contacts = buildContacts(150);

  async function createStoreAfterFailedRead() {
    const fixture = await createPopulatedStore({ contacts });
    fixture.storage.failNextRead('contacts:1');
    await Promise.allSettled([fixture.store.getAll('contacts')]);
    return fixture;
  }

  it('fails the next load too', async () => {
    const { store } = await createStoreAfterFailedRead();

    await expect(store.getAll('contacts')).rejects.toThrow(
      'key "contacts:1" is null after a failed read',
    );
  });

  it('loads after a restart', async () => {
    const { storage } = await createStoreAfterFailedRead();

    expect((await loadAfterRestart(storage, 'contacts')).records).toEqual(
      contacts,
    );
  });
});

it('enables writes once a retried load succeeds', async () => {
  const { storage, store } = createStoreWithValue(serializeRecords([dana]));
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));
  await Promise.allSettled([store.getAll('contacts')]);

  await store.getAll('contacts');
  await store.put('contacts', [buildContact()]);

  expect(storage.writtenKeys).toEqual(['contacts']);
});

it('loads a listed key whose removal was interrupted as empty', async () => {
  const { storage, store } = await createPopulatedStore();
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(['contacts']);

  expect((await store.getAll('contacts')).records).toEqual([]);
});
