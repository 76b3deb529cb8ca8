import * as fc from 'fast-check';

import {
  findLabelByName,
  getLabelNameKey,
  sanitizeLabelName,
} from '@/lib/labels/label-name';
import { LABEL_NAME_MAX_LENGTH } from '@/lib/labels/label-schema';
import { buildLabel } from '@/test/support/record-factories';

const nameArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({
    unit: fc.constantFrom('a', 'ß', ' ', '\n', '\0', '\u200b', '\u0085', '🌻'),
    maxLength: 40,
    size: 'max',
  }),
);

describe('sanitizeLabelName', () => {
  it.each([
    ['surrounding spaces', '  Book club '],
    ['repeated spaces', 'Book   club'],
    ['a no-break space', 'Book\u00a0club'],
    ['a line break', 'Book\r\nclub'],
    ['a control character between spaces', 'Book \0 club'],
    ['directional marks', '\u200eBook club\u200e'],
  ])('sanitizes %s', (_, name) => {
    expect(sanitizeLabelName(name)).toBe('Book club');
  });

  it('returns an empty name when no character is visible', () => {
    expect(sanitizeLabelName(' \u200b\u3164 ')).toBe('');
  });

  it('drops an emoji that crosses the length limit', () => {
    expect(sanitizeLabelName(`${'a'.repeat(29)}🌻`)).toBe('a'.repeat(29));
  });

  it('never exceeds the length limit', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(sanitizeLabelName(name).length).toBeLessThanOrEqual(
          LABEL_NAME_MAX_LENGTH,
        );
      }),
    );
  });
});

describe('getLabelNameKey', () => {
  it.each([
    ['Work', 'WORK'],
    ['Straße', 'STRASSE'],
    ['straße', 'STRAẞE'],
    ['φίλος', 'ΦΊΛΟΣ'],
    ['Сусіди', 'сусіди'],
    ['Café', 'Cafe\u0301'],
  ])('is equal for %s and %s', (left, right) => {
    expect(getLabelNameKey(left)).toBe(getLabelNameKey(right));
  });

  it('differs for names that differ in an accent', () => {
    expect(getLabelNameKey('Café')).not.toBe(getLabelNameKey('Cafe'));
  });
});

describe('findLabelByName', () => {
  const labels = [
    buildLabel({ name: 'Work' }),
    buildLabel({ name: 'Follow up' }),
  ];

  it('ignores case and extra spaces', () => {
    expect(findLabelByName(labels, ' follow  UP')).toBe(labels[1]);
  });

  it('does not match a part of a name', () => {
    expect(findLabelByName(labels, 'Follow')).toBeUndefined();
  });
});
