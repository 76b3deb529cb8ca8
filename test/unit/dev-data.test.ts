import { createFakeAddressBook } from '@/dev/fake-address-book';
import {
  generateAddressBookEntries,
  generateRecords,
} from '@/dev/generate-records';
import { createSampleRecords } from '@/dev/sample-records';
import { COLLECTION_NAMES, COLLECTIONS } from '@/lib/storage/collections';

const GENERATOR_OPTIONS = { seed: 1, contactCount: 500, pinnedCount: 50 };
const sampleRecords = createSampleRecords(new Date(2026, 11, 29, 12));
const generatedRecords = generateRecords(GENERATOR_OPTIONS);

function getRecordIds(collection, records) {
  return records.map(COLLECTIONS[collection].getId);
}

describe.each([
  ['sample records', sampleRecords],
  ['generated records', generatedRecords],
])('%s', (_name, records) => {
  it.each(COLLECTION_NAMES)('has valid %s', (collection) => {
    const { schema } = COLLECTIONS[collection];

    expect(records[collection].map((record) => schema.parse(record))).toEqual(
      records[collection],
    );
  });

  it.each(COLLECTION_NAMES)('has unique ids in %s', (collection) => {
    const ids = getRecordIds(collection, records[collection]);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('has no dangling reference', () => {
    const ids = new Set(
      [...records.contacts, ...records.labels].map(({ id }) => id),
    );
    const referencedIds = [
      ...records.contactLabels.flatMap((link) => [
        link.contactId,
        link.labelId,
      ]),
      ...records.memos.flatMap((memo) => memo.contactId ?? []),
    ];

    expect(referencedIds.filter((id) => !ids.has(id))).toEqual([]);
  });
});

describe('createSampleRecords', () => {
  it('has 48 contacts', () => {
    expect(sampleRecords.contacts).toHaveLength(48);
  });

  it('has 11 pinned contacts', () => {
    expect(sampleRecords.contacts.filter(({ pinned }) => pinned)).toHaveLength(
      11,
    );
  });

  it('has the designed number of contacts in each label', () => {
    const counts = sampleRecords.labels.map(
      ({ id }) =>
        sampleRecords.contactLabels.filter((link) => link.labelId === id)
          .length,
    );

    expect(counts).toEqual([14, 9, 17, 6, 4, 3]);
  });

  it('sets the birthday of Mum 5 days after today, across a year boundary', () => {
    expect(sampleRecords.contacts.find(({ id }) => id === 'mum')).toMatchObject(
      { birthdayMonth: 1, birthdayDay: 3 },
    );
  });
});

describe('generators', () => {
  it('returns the same records for the same seed', () => {
    expect(generateRecords(GENERATOR_OPTIONS)).toEqual(generatedRecords);
  });

  it('returns different entries for different seeds', () => {
    expect(generateAddressBookEntries({ seed: 1, count: 5 })).not.toEqual(
      generateAddressBookEntries({ seed: 2, count: 5 }),
    );
  });

  it('pins pinnedCount contacts', () => {
    expect(
      generatedRecords.contacts.filter(({ pinned }) => pinned),
    ).toHaveLength(50);
  });
});

describe('createFakeAddressBook', () => {
  it('lists more entries after limited access is extended', async () => {
    const addressBook = createFakeAddressBook({ permission: 'limited' });
    expect(await addressBook.list()).toHaveLength(4);

    await addressBook.extendLimitedAccess();

    expect(await addressBook.list()).toHaveLength(8);
  });

  it('rejects list when permission is denied', async () => {
    const addressBook = createFakeAddressBook({ permission: 'denied' });

    await expect(addressBook.list()).rejects.toThrow('denied');
  });
});
