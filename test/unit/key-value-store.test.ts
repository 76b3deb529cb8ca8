import { generateRecords } from '@/dev/generate-records';
import { CONTACT_FIELD_MAX_LENGTHS } from '@/lib/contacts/contact-schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import {
  buildContact,
  buildContacts,
  buildLabel,
} from '@/test/support/record-factories';
import {
  createPopulatedStore,
  loadAfterRestart,
} from '@/test/support/storage-fixtures';

describe('format', () => {
  it('continues in numbered keys of 100 records', async () => {
    const contacts = buildContacts(201);
    const { storage } = await createPopulatedStore({ contacts });

    const valuesByKey = Object.fromEntries(
      [...storage.values].map(([key, value]) => [key, JSON.parse(value)]),
    );

    expect(valuesByKey).toEqual({
      contacts: { version: 1, records: contacts.slice(0, 100) },
      'contacts:1': { version: 1, records: contacts.slice(100, 200) },
      'contacts:2': { version: 1, records: contacts.slice(200) },
    });
  });

  it('pads a short value to 1,025 code units', async () => {
    const { storage } = await createPopulatedStore({ labels: [buildLabel()] });

    expect(storage.values.get('labels')).toHaveLength(1025);
  });

  it('applies schema defaults to stored settings', async () => {
    const { storage } = await createPopulatedStore();
    const records = [
      { boardScale: 0.9, boardOffsetX: 0, boardOffsetY: 0, maxZ: 0 },
    ];
    storage.values.set('settings', JSON.stringify({ version: 1, records }));

    expect((await loadAfterRestart(storage, 'settings')).records).toEqual([
      DEFAULT_SETTINGS,
    ]);
  });

  it('keeps unrelated keys on clear', async () => {
    const { storage, store } = await createPopulatedStore({
      contacts: buildContacts(101),
    });
    storage.values.set('contacts:cache', 'other');

    await store.clear();

    expect([...storage.values.keys()]).toEqual(['contacts:cache']);
  });
});

describe('key assignment', () => {
  const contacts = buildContacts(250);

  it('writes nothing on load', async () => {
    const { storage, store } = await createPopulatedStore({ contacts });

    await store.getAll('contacts');
    await store.getAll('settings');

    expect(storage.writtenKeys).toEqual([]);
  });

  it('writes only the key of an edited record', async () => {
    const { storage, store } = await createPopulatedStore({ contacts });

    await store.put('contacts', [{ ...contacts[150]!, x: 40 }]);

    expect(storage.writtenKeys).toEqual(['contacts:1']);
  });

  it('moves no record when an earlier one is removed', async () => {
    const { storage, store } = await createPopulatedStore({ contacts });

    await store.remove('contacts', [contacts[0]!.id]);

    expect(storage.writtenKeys).toEqual(['contacts']);
  });

  it('returns a restored record to its key', async () => {
    const { storage, store } = await createPopulatedStore({ contacts });

    await store.remove('contacts', [contacts[150]!.id]);
    await store.put('contacts', [contacts[150]!]);

    expect(storage.writtenKeys).toEqual(['contacts:1', 'contacts:1']);
  });

  it('reuses freed capacity after a restart', async () => {
    const { storage, store } = await createPopulatedStore({ contacts });
    await store.remove('contacts', [contacts[0]!.id]);

    await createKeyValueStore(storage).put('contacts', [buildContact()]);

    expect(storage.writtenKeys).toEqual(['contacts', 'contacts']);
  });

  it('overwrites no key when the key sequence has a gap', async () => {
    const { storage } = await createPopulatedStore({ contacts });
    storage.values.delete('contacts:1');

    await createKeyValueStore(storage).put('contacts', buildContacts(200));

    expect((await loadAfterRestart(storage, 'contacts')).records).toHaveLength(
      350,
    );
  });
});

describe('capacity', () => {
  const maximumLengthFields = Object.fromEntries(
    Object.entries(CONTACT_FIELD_MAX_LENGTHS).map(([field, maxLength]) => [
      field,
      '陈'.repeat(maxLength),
    ]),
  );
  const generateContacts = (contactCount) =>
    generateRecords({ seed: 1, contactCount, pinnedCount: 1000 }).contacts;

  it.each([
    ['20,000 contacts', () => generateContacts(20_000)],
    [
      '2,000 contacts with 1 KB of notes each',
      () => buildContacts(2000, { notes: 'n'.repeat(1024) }),
    ],
    [
      'a full key of maximum-length non-Latin contacts',
      () =>
        generateContacts(100).map((contact) => ({
          ...contact,
          ...maximumLengthFields,
          deviceContactId: `${contact.id}:ABPerson`,
        })),
    ],
  ])('loads %s after a restart', async (_name, createContacts) => {
    const contacts = createContacts();
    const { storage } = await createPopulatedStore({ contacts });

    expect(await loadAfterRestart(storage, 'contacts')).toEqual({
      records: contacts,
      invalidRecordCount: 0,
    });
  });

  it('refuses a value above 2,000,000 bytes without writing it', async () => {
    const { storage, store } = await createPopulatedStore();
    const contact = buildContact({ deviceContactId: '陈'.repeat(700_000) });

    await expect(store.put('contacts', [contact])).rejects.toMatchObject({
      name: 'StorageWriteError',
      message: expect.stringMatching(
        /^key "contacts" is 2100\d{3} bytes; limit is 2000000$/,
      ),
    });
    expect(storage.writtenKeys).toEqual([]);
  });
});
