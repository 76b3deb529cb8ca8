import { createMemoryKeyValueStorage } from '@/dev/memory-key-value-storage';
import { getContactLabelId } from '@/lib/labels/label-schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import { COLLECTION_NAMES } from '@/lib/storage/collections';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import {
  StorageReadError,
  StorageWriteError,
} from '@/lib/storage/storage-errors';
import type { Store } from '@/lib/storage/store';
import { createMemoryStore } from '@/test/support/memory-store';
import {
  buildContact,
  buildLabel,
  buildMemo,
} from '@/test/support/record-factories';

interface StoreFixture {
  store: Store;
  failNextRead: () => void;
  failNextWrite: () => void;
}

function createMemoryFixture(): StoreFixture {
  const store = createMemoryStore();
  return { ...store, store };
}

function createKeyValueFixture(): StoreFixture {
  const storage = createMemoryKeyValueStorage();
  return {
    store: createKeyValueStore(storage),
    failNextRead: () =>
      jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O')),
    failNextWrite: () =>
      jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('I/O')),
  };
}

describe.each([
  ['memory store', createMemoryFixture],
  ['key-value store', createKeyValueFixture],
])('%s', (_name, createFixture) => {
  const dana = buildContact({ name: 'Dana Ruiz' });
  const kenji = buildContact({ name: 'Kenji Mori' });
  const link = { contactId: dana.id, labelId: 'work' };
  const recordsByCollection = {
    contacts: [dana, kenji],
    labels: [buildLabel()],
    contactLabels: [link],
    memos: [buildMemo()],
    settings: [DEFAULT_SETTINGS],
  };
  let store: Store;
  let failNextRead: () => void;
  let failNextWrite: () => void;

  beforeEach(() => {
    ({ store, failNextRead, failNextWrite } = createFixture());
  });

  async function loadRecords(collection) {
    return (await store.getAll(collection)).records;
  }

  it.each(COLLECTION_NAMES)('starts with no %s', async (collection) => {
    expect(await store.getAll(collection)).toEqual({
      records: [],
      invalidRecordCount: 0,
    });
  });

  it.each(COLLECTION_NAMES)('returns the stored %s', async (collection) => {
    await store.put(collection, recordsByCollection[collection]);

    expect(await loadRecords(collection)).toEqual(
      recordsByCollection[collection],
    );
  });

  it.each(COLLECTION_NAMES)('deletes %s on clear', async (collection) => {
    await store.put(collection, recordsByCollection[collection]);
    await store.clear();

    expect(await loadRecords(collection)).toEqual([]);
  });

  it('replaces the record with the same id', async () => {
    const editedDana = { ...dana, role: 'Architect' };
    await store.put('contacts', [dana, kenji]);
    await store.put('contacts', [editedDana]);

    expect(await loadRecords('contacts')).toEqual([editedDana, kenji]);
  });

  it('keeps a single settings record', async () => {
    const zoomedSettings = { ...DEFAULT_SETTINGS, boardScale: 2 };
    await store.put('settings', [DEFAULT_SETTINGS]);
    await store.put('settings', [zoomedSettings]);

    expect(await loadRecords('settings')).toEqual([zoomedSettings]);
  });

  it('removes records by id and ignores unknown ids', async () => {
    await store.put('contacts', [dana, kenji]);
    await store.remove('contacts', [dana.id, 'unknown']);

    expect(await loadRecords('contacts')).toEqual([kenji]);
  });

  it('identifies a link by its contact and label', async () => {
    const otherLink = { ...link, labelId: 'family' };
    await store.put('contactLabels', [link, otherLink, link]);
    await store.remove('contactLabels', [getContactLabelId(link)]);

    expect(await loadRecords('contactLabels')).toEqual([otherLink]);
  });

  it('accepts empty batches', async () => {
    await store.put('contacts', []);
    await store.remove('contacts', []);

    expect(await loadRecords('contacts')).toEqual([]);
  });

  it('does not restore cleared records on the next write', async () => {
    await store.put('contacts', [dana]);
    await store.clear();
    await store.put('contacts', [kenji]);

    expect(await loadRecords('contacts')).toEqual([kenji]);
  });

  it('stores a batch that is retried after a StorageWriteError', async () => {
    failNextWrite();
    await expect(store.put('contacts', [dana])).rejects.toThrow(
      StorageWriteError,
    );
    await store.put('contacts', [dana]);

    expect(await loadRecords('contacts')).toEqual([dana]);
  });

  it('loads the records on a retry after a StorageReadError', async () => {
    await store.put('contacts', [dana]);
    failNextRead();
    await expect(store.getAll('contacts')).rejects.toThrow(StorageReadError);

    expect(await loadRecords('contacts')).toEqual([dana]);
  });
});
