import * as fc from 'fast-check';

import { contactSchema, type Contact } from '@/lib/contacts/contact-schema';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import { createImportCandidate } from '@/lib/import/import-candidate';
import { buildImportList } from '@/lib/import/import-list';
import { buildContact } from '@/test/support/record-factories';

const DANA = {
  name: 'Dana Ruiz',
  phone: '+44 20 7946 0958',
  email: 'dana@example.com',
};
const STORED_DANA = buildContact({ ...DANA, deviceContactId: 'a1' });

async function getStatuses(entries: AddressBookEntry[], contacts: Contact[]) {
  const { candidates } = await buildImportList(entries, contacts, 'en');
  return [...candidates.values()].map(({ status }) => status);
}

describe('createImportCandidate', () => {
  it.each([
    ['company', { ...DANA, name: ' ', company: 'Harbour' }, 'Harbour'],
    ['email', { ...DANA, name: '\u200b' }, DANA.email],
    ['phone', { phone: '202 555 0188' }, '202 555 0188'],
  ])('names a nameless entry after its %s', (_, fields, expectedName) => {
    expect(createImportCandidate({ id: 'a1', ...fields })?.name).toBe(
      expectedName,
    );
  });

  it('truncates a name at 80 code units without splitting an emoji', () => {
    const name = `🌻 Mia ${'🌻'.repeat(50)}`;
    expect(createImportCandidate({ id: 'a1', name })?.name).toBe(
      `🌻 Mia ${'🌻'.repeat(36)}`,
    );
  });

  it('truncates a fallback name to the name limit', () => {
    const company = 'x'.repeat(150);
    expect(createImportCandidate({ id: 'a1', company })).toMatchObject({
      name: 'x'.repeat(80),
      company,
    });
  });

  it('returns fields that the contact schema accepts, for any text', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    const fields = { name: text, role: text, company: text, email: text };
    fc.assert(
      fc.property(fc.record(fields, { requiredKeys: [] }), (entry) => {
        const candidate = createImportCandidate({ id: 'a1', ...entry });
        expect(() =>
          contactSchema.parse(buildContact(candidate)),
        ).not.toThrow();
      }),
    );
  });
});

describe('buildImportList', () => {
  it('lists nameless entries under the letter of their fallback name', async () => {
    const { entries } = await buildImportList(
      [
        { id: 'a1', phone: '202 555 0188' },
        { id: 'a2', company: 'Harbour Plumbing' },
      ],
      [],
      'en',
    );
    expect(entries.map(({ section }) => section)).toEqual(['H', '#']);
  });

  it('omits an entry that has nothing to use as a name', async () => {
    expect(await getStatuses([{ id: 'a1', role: 'Baker' }], [])).toEqual([]);
  });

  it('lists a repeated id once', async () => {
    const entry = { id: 'a1', ...DANA };
    expect(await getStatuses([entry, entry], [])).toEqual(['new']);
  });

  it.each([
    ['name', { name: 'DANA  RUÍZ' }],
    ['phone', { name: 'Dee', phone: '020 7946 0958' }],
    ['email', { name: 'Dee', email: 'Dana@Example.com' }],
  ])('marks the same id and %s as imported', async (_, fields) => {
    expect(await getStatuses([{ id: 'a1', ...fields }], [STORED_DANA])).toEqual(
      ['imported'],
    );
  });

  it.each([
    ['respaced phone', { phone: '+44 (0)20 79460958' }],
    ['national phone', { phone: '020 7946 0958' }],
    ['email', { email: 'DANA@example.com' }],
    ['address in a named email', { email: 'Dana <dana@example.com>' }],
  ])(
    'marks another id with the same name and %s as a likely duplicate',
    async (_, fields) => {
      const entry = { id: 'b7', name: DANA.name, ...fields };
      expect(await getStatuses([entry], [STORED_DANA])).toEqual([
        'likely-duplicate',
      ]);
    },
  );

  it.each([
    ['id', { id: 'a1', name: 'Omar Pell', phone: '202 555 0154' }],
    ['name', { id: 'b7', name: DANA.name }],
    ['phone', { id: 'b7', name: 'Sam Ruiz', phone: DANA.phone }],
    [
      'name and final digits',
      { id: 'b7', name: DANA.name, phone: '0113 946 0958' },
    ],
  ])('does not match on the %s alone', async (_, entry) => {
    expect(await getStatuses([entry], [STORED_DANA])).toEqual(['new']);
  });

  it('marks the second copy of a person in the address book', async () => {
    const entries = ['a1', 'b7'].map((id) => ({ id, ...DANA }));
    expect(await getStatuses(entries, [])).toEqual(['new', 'likely-duplicate']);
  });

  it('reads each stored contact a bounded number of times when all names are equal', async () => {
    const people = Array.from({ length: 1200 }, (_, index) => ({
      id: `device-${index}`,
      name: DANA.name,
      email: `dana${index}@example.com`,
    }));
    let readCount = 0;
    const contacts = people.map(({ email }) => ({
      ...buildContact(),
      get email() {
        readCount += 1;
        return email;
      },
    }));
    await buildImportList(people, contacts, 'en');
    expect(readCount).toBeLessThan(5 * contacts.length);
  });
});
