import * as fc from 'fast-check';

import { createContactDirectory } from '@/lib/contacts/contact-directory';
import { createNameComparator } from '@/lib/contacts/name-order';
import { createSectionRows } from '@/lib/contacts/section-rows';
import { truncateText } from '@/lib/text/sanitize-text';
import { localeArbitrary, nameArbitrary } from '@/test/support/name-arbitrary';

function createRecords(names) {
  return names.map((name, index) => ({ id: `id-${index}`, name }));
}

function getEntries(locale, names) {
  return createContactDirectory(locale).getEntries(
    new Map(createRecords(names).map((record) => [record.id, record])),
  );
}

function sortNames(locale, names) {
  return getEntries(locale, names).map(({ name }) => name);
}

function getSectionLetters(locale, names) {
  const { sections } = createSectionRows(getEntries(locale, names));
  return sections.map(({ letter }) => letter);
}

describe('name order', () => {
  it.each([
    ['de', 'Zora Örjan Otto Anna', 'Anna Örjan Otto Zora'],
    ['sv', 'Zora Örjan Otto Anna', 'Anna Otto Zora Örjan'],
    [
      'sk',
      'Lada Ľalia Lola Cyril Hana Chmel',
      'Cyril Hana Chmel Lada Ľalia Lola',
    ],
    ['zh', '张伟 林小雨 陈静', '陈静 林小雨 张伟'],
    ['en', '3M zoe 🌻Mia Adam', 'Adam zoe 🌻Mia 3M'],
    ['en', 'Flat10 Flat9', 'Flat9 Flat10'],
  ])('in %s sorts %s as %s', (locale, names, expectedNames) => {
    expect(sortNames(locale, names.split(' ')).join(' ')).toBe(expectedNames);
  });

  it('orders equal names by id', () => {
    const compareNames = createNameComparator('en');
    expect(
      compareNames({ id: 'b', name: 'Dana' }, { id: 'a', name: 'Dana' }),
    ).toBeGreaterThan(0);
  });

  it('is the same for the comparator and the directory', () => {
    fc.assert(
      fc.property(localeArbitrary, fc.array(nameArbitrary), (locale, names) => {
        const records = createRecords(names).sort(createNameComparator(locale));
        expect(records.map(({ name }) => name)).toEqual(
          sortNames(locale, names),
        );
      }),
    );
  });
});

describe('sections', () => {
  it.each([
    ['de', 'Zora Örjan Otto Anna', 'A O Z'],
    ['sv', 'Zora Örjan Otto Anna', 'A O Z Ö'],
    ['sv', 'Örjan O\u0308sten Øyvind Ülle', 'Y Ö'],
    ['da', 'Aage Åse Örjan Øyvind Anna', 'A Ø Å'],
    ['en', 'Łucja Øyvind Æsa Émile Chen 𝓜ia ılgın', 'A C E I L M O'],
    ['sk', 'Lada Ľalia Lola Cyril Hana Chmel CHOVAN', 'C H Ch L'],
    ['es', 'Ñusta Nora Chelo', 'C N Ñ'],
    ['tr', 'İpek irem Işık ılgın', 'I İ'],
    ['vi', 'Ấn Ân An Đức', 'A Â Đ'],
    ['zh', '张伟 林小雨 陈静', '字'],
    ['ko', '김민준 까치 박서연 이도윤', 'ㄱ ㅂ ㅇ'],
    ['ja', 'さとう カトウ ごとう ｽｽﾞｷ わだ', 'か さ わ'],
    ['el', 'Χρήστος Άννα αλέξης', 'Α Χ'],
    ['ru', 'Оксана Ёлкин Елена Йосип Иван', 'Е И Й О'],
    ['ar', 'أحمد إبراهيم امل بدر', 'ا ب'],
    ['hi', 'किरण कमल अमित', 'अ क'],
    ['th', 'เกษม กมล', 'ก'],
    ['en', '202 +44 (Sam) Zora Оксана', 'Z О #'],
  ])('in %s lists %s under %s', (locale, names, expectedLetters) => {
    expect(getSectionLetters(locale, names.split(' ')).join(' ')).toBe(
      expectedLetters,
    );
  });

  it.each(['🌻 Mia', truncateText(`M${'🌻'.repeat(50)}`, 80).slice(1)])(
    'lists an emoji initial under # (%#)',
    (name) => {
      expect(getSectionLetters('en', [name])).toEqual(['#']);
    },
  );

  it('records the row index of each header', () => {
    const { rows, sections } = createSectionRows(
      getEntries('en', ['Anna', 'Adam', 'Bo']),
    );
    expect(sections.map(({ rowIndex }) => rows[rowIndex])).toMatchObject([
      { type: 'section', letter: 'A', sectionIndex: 0 },
      { type: 'section', letter: 'B', sectionIndex: 1 },
    ]);
  });

  it('lists every contact in exactly one section', () => {
    fc.assert(
      fc.property(localeArbitrary, fc.array(nameArbitrary), (locale, names) => {
        const { rows } = createSectionRows(getEntries(locale, names));
        const listedIds = rows.flatMap((row) =>
          row.type === 'contact' ? [row.id] : [],
        );
        const expectedIds = createRecords(names).map(({ id }) => id);
        expect(listedIds.sort()).toEqual(expectedIds.sort());
      }),
    );
  });

  it('lists each section once', () => {
    fc.assert(
      fc.property(
        localeArbitrary,
        fc.array(nameArbitrary, { minLength: 30 }),
        (locale, names) => {
          const letters = getSectionLetters(locale, names);
          expect(letters).toEqual([...new Set(letters)]);
        },
      ),
    );
  });
});
