import { generateRecords } from '@/dev/generate-records';
import { StorageWriteError } from '@/lib/storage/storage-errors';
import { buildContact, buildContacts } from '@/test/support/record-factories';
import {
  createPopulatedStore,
  loadAfterRestart,
} from '@/test/support/storage-fixtures';

const contacts = buildContacts(250);
const movedContacts = contacts.map((contact) => ({ ...contact, x: 40 }));

it('writes a key whose write failed with the next write', async () => {
  const { storage, store } = await createPopulatedStore({ contacts });
  storage.failNthWrite(2);
  await expect(store.put('contacts', movedContacts)).rejects.toThrow(
    StorageWriteError,
  );

  await store.put('contacts', []);

  expect(storage.writtenKeys).toEqual(['contacts', 'contacts:1', 'contacts:2']);
  expect((await loadAfterRestart(storage, 'contacts')).records).toEqual(
    movedContacts,
  );
});

it('writes a removal that is retried after a failure', async () => {
  const { storage, store } = await createPopulatedStore({ contacts });
  const ids = [contacts[0]!.id];
  storage.failNthWrite(1);
  await expect(store.remove('contacts', ids)).rejects.toThrow(
    StorageWriteError,
  );

  await store.remove('contacts', ids);

  expect((await loadAfterRestart(storage, 'contacts')).records).toEqual(
    contacts.slice(1),
  );
});

it('keeps a key modified when it is read back after a failed write', async () => {
  const { storage, store } = await createPopulatedStore({ contacts });
  storage.failNthWrite(1);
  await Promise.allSettled([store.put('contacts', [movedContacts[0]!])]);

  await store.getAll('contacts');
  await store.put('contacts', []);

  expect(storage.writtenKeys).toEqual(['contacts']);
});

it('persists a new key that is retried after an iOS manifest failure', async () => {
  const { storage, store } = await createPopulatedStore();
  const dana = buildContact();
  storage.failNextManifestWrite();
  await expect(store.put('contacts', [dana])).rejects.toThrow(
    StorageWriteError,
  );

  await store.put('contacts', [dana]);

  expect((await loadAfterRestart(storage, 'contacts')).records).toEqual([dana]);
});

it.each([0, 1, 2])(
  'loses no record when a batch stops after %i of 3 keys',
  async (keyCount) => {
    const { storage, store } = await createPopulatedStore({ contacts });
    storage.stopWritesAfter(keyCount);

    await expect(store.put('contacts', movedContacts)).rejects.toThrow(
      StorageWriteError,
    );

    expect((await loadAfterRestart(storage, 'contacts')).records).toEqual([
      ...movedContacts.slice(0, keyCount * 100),
      ...contacts.slice(keyCount * 100),
    ]);
  },
);

it.each([0, 1, 2, 3, 4, 5, 6])(
  'leaves no dangling reference when clear stops after %i of 7 keys',
  async (keyCount) => {
    const records = generateRecords({
      seed: 1,
      contactCount: 150,
      pinnedCount: 0,
    });
    const { storage, store } = await createPopulatedStore(records);
    storage.stopWritesAfter(keyCount);

    await expect(store.clear()).rejects.toThrow(StorageWriteError);

    const loadRecords = async (name) =>
      (await loadAfterRestart(storage, name)).records;
    const targets = [
      ...(await loadRecords('contacts')),
      ...(await loadRecords('labels')),
    ];
    const referrers = [
      ...(await loadRecords('contactLabels')),
      ...(await loadRecords('memos')),
    ];
    const referencedIds = referrers
      .flatMap(({ contactId, labelId }) => [contactId, labelId])
      .filter(Boolean);
    expect(targets.map(({ id }) => id)).toEqual(
      expect.arrayContaining(referencedIds),
    );
  },
);
