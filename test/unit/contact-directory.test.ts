import * as fc from 'fast-check';

import {
  BUILD_SLICE_SIZE,
  createContactDirectory,
} from '@/lib/contacts/contact-directory';
import type { Contact } from '@/lib/contacts/contact-schema';
import { searchEntries } from '@/lib/search/search-entries';
import { localeArbitrary, nameArbitrary } from '@/test/support/name-arbitrary';
import { buildContact } from '@/test/support/record-factories';

const CONTACT_COUNT = BUILD_SLICE_SIZE * 4;

function createContacts() {
  return new Map(
    Array.from({ length: CONTACT_COUNT }, (_value, index) => {
      const name = `Émile ${(index * 7919) % CONTACT_COUNT}`;
      return [`id-${index}`, buildContact({ id: `id-${index}`, name })];
    }),
  );
}

function updateContact(contacts, id, changes) {
  return new Map<string, Contact>(contacts).set(id, {
    ...contacts.get(id),
    id,
    ...changes,
  });
}

function buildEntries(contacts, locale = 'en') {
  return createContactDirectory(locale).getEntries(contacts);
}

afterEach(() => jest.restoreAllMocks());

describe('a built directory', () => {
  let contacts, directory, entries, compareSpy, normalizeSpy;

  beforeEach(() => {
    contacts = createContacts();
    directory = createContactDirectory('en');
    entries = directory.getEntries(contacts);
    compareSpy = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
    normalizeSpy = jest.spyOn(String.prototype, 'normalize');
  });

  describe.each([
    ['a card drop', { x: 10, y: 20, z: 3 }],
    ['a pin toggle', { pinned: true }],
    ['a colour change', { colour: 'mint' }],
  ])('after %s', (_title, changes) => {
    it('returns the same array', () => {
      const nextContacts = updateContact(contacts, 'id-5', changes);
      expect(directory.getEntries(nextContacts)).toBe(entries);
    });

    it('makes no collator or normalize call', () => {
      directory.getEntries(updateContact(contacts, 'id-5', changes));
      expect(compareSpy).not.toHaveBeenCalled();
      expect(normalizeSpy).not.toHaveBeenCalled();
    });
  });

  it('makes no collator call for edited notes', () => {
    directory.getEntries(updateContact(contacts, 'id-5', { notes: 'Sails' }));
    expect(compareSpy).not.toHaveBeenCalled();
  });

  it('makes no collator or normalize call for an ASCII query', () => {
    searchEntries(entries, 'emile');
    expect(compareSpy).not.toHaveBeenCalled();
    expect(normalizeSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['a rename', 'id-5'],
    ['an addition', 'id-new'],
  ])('makes one binary search for %s', (_title, id) => {
    directory.getEntries(updateContact(contacts, id, { name: 'Émile 500 b' }));
    const callCount = compareSpy.mock.calls.length;
    expect(callCount).toBeGreaterThan(0);
    expect(callCount).toBeLessThanOrEqual(Math.ceil(Math.log2(CONTACT_COUNT)));
  });

  it('leaves an array that it returned earlier unchanged', () => {
    directory.getEntries(updateContact(contacts, 'id-5', { name: 'Zora' }));
    expect(entries).toEqual(buildEntries(contacts));
  });
});

describe('buildSlice', () => {
  it('reports completion on the last slice', () => {
    const contacts = createContacts();
    const directory = createContactDirectory('en');
    const results = Array.from({ length: 4 }, () =>
      directory.buildSlice(contacts),
    );
    expect(results).toEqual([false, false, false, true]);
  });

  it('leaves no sorting for getEntries once complete', () => {
    const contacts = createContacts();
    const directory = createContactDirectory('en');
    while (!directory.buildSlice(contacts));
    const compareSpy = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
    directory.getEntries(contacts);
    expect(compareSpy).not.toHaveBeenCalled();
  });

  it('keeps getEntries correct when contacts change before the last slice', () => {
    const contacts = createContacts();
    const directory = createContactDirectory('en');
    directory.buildSlice(contacts);
    const nextContacts = updateContact(contacts, 'id-5', { name: 'Anna' });
    nextContacts.delete('id-6');
    expect(directory.getEntries(nextContacts)).toEqual(
      buildEntries(nextContacts),
    );
  });
});

it('gives the same entries after incremental updates as a fresh build', () => {
  const changeArbitrary = fc.record({
    id: fc.nat(15).map(String),
    fields: fc.option(
      fc.record(
        {
          name: nameArbitrary,
          notes: fc.string(),
          phone: fc.string(),
          x: fc.nat(),
        },
        { requiredKeys: [] },
      ),
    ),
  });
  const batchesArbitrary = fc.array(fc.array(changeArbitrary));
  fc.assert(
    fc.property(localeArbitrary, batchesArbitrary, (locale, batches) => {
      const directory = createContactDirectory(locale);
      let contacts = new Map();
      for (const batch of batches) {
        contacts = new Map(contacts);
        for (const { id, fields } of batch) {
          if (fields === null) contacts.delete(id);
          else
            contacts.set(id, {
              id,
              name: 'Dana',
              ...contacts.get(id),
              ...fields,
            });
        }
        expect(directory.getEntries(contacts)).toEqual(
          buildEntries(contacts, locale),
        );
      }
    }),
  );
});
