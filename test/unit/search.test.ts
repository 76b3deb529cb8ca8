import * as fc from 'fast-check';

import { createContactDirectory } from '@/lib/contacts/contact-directory';
import { describeMatch } from '@/lib/search/describe-match';
import { createSearchKey, searchEntries } from '@/lib/search/search-entries';
import { nameArbitrary } from '@/test/support/name-arbitrary';

function isFound(record, query) {
  return searchEntries([createSearchKey(record)], query).length === 1;
}

describe('text search', () => {
  it.each([
    ['Łucja Małek', 'malek'],
    ['Søren Weißling', 'soren'],
    ['Søren Weißling', 'weissling'],
    ['Lætitia Morel', 'laetitia'],
    ['Lucja Malek', 'Małek'],
    ['Soren Weissling', 'Søren Weißling'],
    ['Laetitia Morel', 'Lætitia'],
    ['İpek Işıklı', 'ipek'],
    ['İpek Işıklı', 'isikli'],
    ['Χρήστος Λάμπρου', 'χρηστ'],
    ['Χρήστος Λάμπρου', 'ΧΡΗΣ'],
    ['Оксана Верес', 'окс'],
    ["Sean O'Neill-Ruiz", 'o’neill–ruiz'],
    ['أَحْمَد', 'احمد'],
    ['김민준', '기'],
    ['ｶﾞﾄｳ', 'がとう'],
    ['Dana\u00a0 Ruiz', 'dana ruiz'],
  ])('finds %s by %s', (name, query) => {
    expect(isFound({ name }, query)).toBe(true);
  });

  it.each([
    ['かとう', 'がとう'],
    ['कमल', 'कमाल'],
  ])('does not find %s by %s, which has another letter', (name, query) => {
    expect(isFound({ name }, query)).toBe(false);
  });

  it.each(['role', 'company', 'notes'])('searches the %s', (field) => {
    expect(isFound({ name: 'Dana', [field]: 'Goes sailing' }, 'SAIL')).toBe(
      true,
    );
  });

  it.each(['ruiz chef', 'ruizchef', 'ruiz\nchef'])(
    'does not match %j across two fields',
    (query) => {
      expect(isFound({ name: 'Dana Ruiz', role: 'Chef' }, query)).toBe(false);
    },
  );

  it.each([
    ' dana ruiz ',
    'dana  ruiz',
    'dana\u00a0ruiz',
    '\u200edana\truiz\n',
  ])('normalizes the whitespace of %j', (query) => {
    expect(isFound({ name: 'Dana Ruiz' }, query)).toBe(true);
  });

  it('returns the same array for a blank query', () => {
    const entries = [createSearchKey({ name: 'Dana' })];
    expect(searchEntries(entries, ' \u00a0')).toBe(entries);
  });

  it('finds a name by any of its substrings', () => {
    fc.assert(
      fc.property(
        nameArbitrary,
        fc.nat(8),
        fc.nat(8),
        (name, start, length) => {
          const query = [...name].slice(start, start + length + 1).join('');
          expect(isFound({ name }, query)).toBe(true);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('phone search', () => {
  it.each([
    ['+1 202 555 0154', '0154', '0154'],
    ['+1 202 555 0154', '(202) 555-01', '202 555 01'],
    ['+44 20 7946 0958', '020 7946', '20 7946'],
    ['+44 20 7946 0958', '0044 20', '44 20'],
    ['+44 (0)20 7946 0958', '+44 20 79', '44 (0)20 79'],
    ['+44 (0)20 7946 0958', '44020', '44 (0)20'],
    ['+44 20 7946 0958', '+44 (0)20', '44 20'],
    ['020 7946 0958', '+44 20 7946 0958', '20 7946 0958'],
    ['٠٢٠ ٧٩٤٦ ٠٩٥٨', '7946', '٧٩٤٦'],
    ['020 7946 0958', '٧٩٤٦', '7946'],
  ])('finds %s by %s and highlights %s', (phone, query, match) => {
    expect(isFound({ phone }, query)).toBe(true);
    expect(describeMatch({ phone }, query)).toMatchObject({
      field: 'phone',
      excerpt: { match },
    });
  });

  it.each(['studio 54', 'окс', '+', '-', '0555'])(
    'does not find +1 202 555 0154 by %s',
    (query) => {
      const contact = { name: 'Omar Pell', phone: '+1 202 555 0154' };
      expect(isFound(contact, query)).toBe(false);
    },
  );

  it('also searches text for a numeric query', () => {
    expect(isFound({ company: 'Studio 54' }, '54')).toBe(true);
  });
});

describe('searchEntries', () => {
  it('returns only Оксана for a query without digits', () => {
    const entries = [
      createSearchKey({ name: 'Dana Ruiz', phone: '202 555 0143' }),
      createSearchKey({ name: 'Оксана Верес', phone: '202 555 0154' }),
    ];
    expect(searchEntries(entries, 'окс')).toEqual([entries[1]]);
  });

  it('returns, in order, exactly the records that describeMatch matches', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0011+ a', '(0)') });
    const records = fc.array(
      fc.record({ name: text, notes: text, phone: text }),
    );
    const query = text.filter((value) => value.trim() !== '');
    fc.assert(
      fc.property(records, query, (records, query) => {
        const expectedRecords = records.filter((record) =>
          describeMatch(record, query),
        );
        expect(searchEntries(records.map(createSearchKey), query)).toEqual(
          expectedRecords.map(createSearchKey),
        );
      }),
      { numRuns: 500 },
    );
  });

  describe.each(['en', 'tr', 'az', 'lt', 'el'])(
    'in the locale %s',
    (locale) => {
      it.each([
        ['ipek', 'İpek Işıklı'],
        ['isikli', 'İpek Işıklı'],
        ['χρηστ', 'Χρήστος Λάμπρου'],
      ])('%s finds %s', (query, name) => {
        const entries = createContactDirectory(locale).getEntries(
          new Map([['a', { id: 'a', name }]]),
        );
        expect(searchEntries(entries, query)).toHaveLength(1);
      });
    },
  );
});
