import * as fc from 'fast-check';

import {
  arePhoneNumbersEqual,
  findPhoneWarning,
  getDialableNumber,
} from '@/lib/contacts/phone-number';

describe('getDialableNumber', () => {
  it.each([
    ['keeps the digits and the plus', '+1 (202) 555-0143', '+12025550143'],
    ['keeps a short code', '112', '112'],
    ['drops a trunk prefix', '+44 (0)20 7946 0958', '+442079460958'],
    [
      'drops a trunk prefix after 00',
      '0044 (0) 20 7946 0958',
      '00442079460958',
    ],
    ['keeps a national (0)', '(0)20 7946 0958', '02079460958'],
    [
      'reads a bracketed country code',
      '(+44) (0)20 7946 0958',
      '+442079460958',
    ],
    ['drops "ext."', '+1 202 555 0143 ext. 212', '+12025550143'],
    ['drops "x"', '202-555-0143x212', '2025550143'],
    ['drops a pause', '202 555 0143,,212', '2025550143'],
    ['drops a wait', '202 555 0143;212', '2025550143'],
    ['drops "#"', '202 555 0143 #212', '2025550143'],
    ['drops an extension in Russian', '202 555 0143 доб. 12', '2025550143'],
    ['reads Arabic-Indic digits', '٠٢٠ ٧٩٤٦ ٠٩٥٨', '02079460958'],
    ['reads Devanagari digits', '०२० ७९४६ ०९५८', '02079460958'],
    [
      'reads a full-width plus',
      '＋４４（０）２０ー７９４６ー０９５８',
      '+442079460958',
    ],
    [
      'ignores invisible marks',
      '\u202a+\u200e44 20\u200b7946\u00a00958\u202c',
      '+442079460958',
    ],
    ['reads a tel: URL', 'tel:+1-202-555-0143;ext=2', '+12025550143'],
    ['decodes a tel: URL', 'tel:%2B1%20202%20555%200143', '+12025550143'],
    ['skips a label with an x', 'Fax: +44 20 7946 0958', '+442079460958'],
    ['skips a label with no colon', 'Box office 020 7946 0958', '02079460958'],
    ['skips digits in a label', 'Line 2: 020 7946 0958 (24h)', '02079460958'],
    ['skips a bracketed note', '020 7946 0958 (9-5 only)', '02079460958'],
    ['keeps a slash inside a number', '020/7946 0958', '02079460958'],
    ['keeps a spaced dash inside a number', '020 7946 - 0958', '02079460958'],
    ['drops an alternative ending', '020 7946 0958/59', '02079460958'],
    [
      'keeps a slash after an area code',
      '+44 (0)1632 / 960123',
      '+441632960123',
    ],
    [
      'keeps a slash after 00 and an area code',
      '0044 207 / 9460958',
      '00442079460958',
    ],
    [
      'keeps a dash after an area code',
      '+44 (0)1632 - 0960123',
      '+4416320960123',
    ],
    ['drops opening times', '020 7946 0958 9am-5pm', '02079460958'],
    ['drops "24h"', '020 7946 0958 24h', '02079460958'],
    ['drops "24 hours"', '020 7946 0958 - 24 hours', '02079460958'],
    ['keeps a final pair before a word', '01 99 00 12 34 home', '0199001234'],
    ['skips a numbered label', 'Office 2 - 020 7946 0958', '02079460958'],
    ['skips a bracketed label', '(Line 2) 020 7946 0958', '02079460958'],
    ['skips a list number', '1) 020 7946 0958', '02079460958'],
  ])('%s', (_title, phone, expectedNumber) => {
    expect(getDialableNumber(phone)).toBe(expectedNumber);
  });

  it.each([' / ', '/', ', ', '; ', ' or ', ' - ', ' | ', '  ', ' +1 '])(
    'dials the first of two numbers separated by %j',
    (separator) => {
      const phone = `020 7946 0958${separator}202 555 0143`;
      expect(getDialableNumber(phone)).toBe('02079460958');
    },
  );

  it.each(['', ' ', '+', 'ask Dana', 'tel:%20'])(
    'returns undefined for %j',
    (phone) => {
      expect(getDialableNumber(phone)).toBeUndefined();
    },
  );

  it('returns only digits and a leading plus for any text', () => {
    fc.assert(
      fc.property(fc.string(), fc.string({ unit: 'binary' }), (left, right) => {
        expect(getDialableNumber(`${left} 7${right}`)).toMatch(/^\+?\d+$/);
      }),
    );
  });
});

describe('findPhoneWarning', () => {
  it.each([
    ['1-800-FLOWERS', '1800'],
    ['*67 202 555 0143', '672025550143'],
  ])('names the digits that %s dials', (phone, number) => {
    expect(findPhoneWarning(phone)).toBe(
      `Call and Text will use only ${number}`,
    );
  });

  it.each(['202-555-0143-ext-2', 'Home 202 555 0143', ''])(
    'accepts %j',
    (phone) => {
      expect(findPhoneWarning(phone)).toBeUndefined();
    },
  );
});

describe('arePhoneNumbersEqual', () => {
  it.each([
    ['+1 202 555 0143', '+1 (202) 555-0143'],
    ['+1 202 555 0143', '202 555 0143'],
    ['1-202-555-0143', '202 555 0143'],
    ['+44 (0)20 7946 0958', '020 7946 0958'],
    ['+44 20 7946 0958', '0044 20 7946 0958'],
    ['٠٢٠ ٧٩٤٦ ٠٩٥٨', '02079460958'],
  ])('equates %s and %s', (left, right) => {
    expect(arePhoneNumbersEqual(left, right)).toBe(true);
    expect(arePhoneNumbersEqual(right, left)).toBe(true);
  });

  it.each([
    ['202 555 0143', '202 555 0144'],
    ['+1 202 555 0143', '+44 202 555 0143'],
    ['+1 202 555 0143', '555 0143'],
    ['+1 202 555 0143', '0143'],
    ['unknown', 'unknown'],
    [undefined, undefined],
  ])('distinguishes %s and %s', (left, right) => {
    expect(arePhoneNumbersEqual(left, right)).toBe(false);
    expect(arePhoneNumbersEqual(right, left)).toBe(false);
  });
});
