import * as fc from 'fast-check';

import {
  getDayCountOfMonth,
  getNextBirthday,
} from '@/lib/contacts/next-birthday';

const MARCH_14 = { birthdayMonth: 3, birthdayDay: 14 };
const LEAP_DAY = { birthdayMonth: 2, birthdayDay: 29 };

describe('getDayCountOfMonth', () => {
  it.each([
    [2023, 2, 28],
    [2024, 2, 29],
    [1900, 2, 28],
    [2000, 2, 29],
    [2027, 4, 30],
    [2027, 12, 31],
  ])('gives %i-%i a count of %i', (year, month, expectedCount) => {
    expect(getDayCountOfMonth(year, month)).toBe(expectedCount);
  });
});

describe('getNextBirthday', () => {
  it.each([{}, { birthdayMonth: 3 }, { birthdayDay: 14 }])(
    'returns undefined for %j',
    (contact) => {
      expect(getNextBirthday(contact, new Date(2027, 0, 11))).toBeUndefined();
    },
  );

  it.each([
    ['is 0 at the start of the birthday', MARCH_14, new Date(2027, 2, 14), 0],
    [
      'is 0 at the end of the birthday',
      MARCH_14,
      new Date(2027, 2, 14, 23, 59),
      0,
    ],
    [
      'is 1 a minute before the birthday',
      MARCH_14,
      new Date(2027, 2, 13, 23, 59),
      1,
    ],
    ['counts to next year a day later', MARCH_14, new Date(2026, 2, 15), 364],
    [
      'counts across the new year',
      { birthdayMonth: 1, birthdayDay: 2 },
      new Date(2026, 11, 30),
      3,
    ],
    [
      'takes 29 February as 28 February in a common year',
      LEAP_DAY,
      new Date(2027, 1, 28),
      0,
    ],
    ['keeps 29 February in a leap year', LEAP_DAY, new Date(2028, 1, 28), 1],
  ])('daysUntil %s', (_title, contact, today, expectedDays) => {
    expect(getNextBirthday(contact, today)?.daysUntil).toBe(expectedDays);
  });

  it.each([
    ['on the birthday', new Date(2027, 2, 14), 79],
    ['after the birthday', new Date(2027, 2, 15), 80],
  ])('gives the age to be reached, %s', (_title, today, expectedAge) => {
    const contact = { ...MARCH_14, birthdayYear: 1948 };
    expect(getNextBirthday(contact, today)?.age).toBe(expectedAge);
  });

  it('gives no age without a year of birth', () => {
    expect(getNextBirthday(MARCH_14, new Date(2027, 0, 11))).toEqual({
      daysUntil: 62,
      age: undefined,
    });
  });

  it('reaches the birthday when daysUntil is added to any day', () => {
    const dates = fc.date({
      min: new Date(1990, 0),
      max: new Date(2090, 0),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, (today) => {
        const date = new Date(today);
        date.setHours(12);
        date.setDate(
          date.getDate() + getNextBirthday(MARCH_14, today)!.daysUntil,
        );
        expect([date.getMonth() + 1, date.getDate()]).toEqual([3, 14]);
      }),
    );
  });
});
