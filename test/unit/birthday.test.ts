import {
  convertBirthdayToDate,
  convertDateToBirthday,
  findBirthdayError,
  formatBirthday,
  getIntendedBirthday,
} from '@/lib/contacts/birthday';

const TODAY = new Date(2027, 0, 11, 8);

describe('findBirthdayError', () => {
  it.each([
    ['29 February without a year', { month: 2, day: 29 }],
    ['29 February in a leap year', { month: 2, day: 29, year: 2024 }],
    ['a year before 1970', { month: 7, day: 4, year: 1948 }],
    ['today, also before noon', { month: 1, day: 11, year: 2027 }],
    ['a later month without a year', { month: 12, day: 9 }],
  ])('accepts %s', (_title, birthday) => {
    expect(findBirthdayError(birthday, TODAY)).toBeUndefined();
  });

  it.each([
    [{ month: 2, day: 29, year: 2023 }, '2023 has no 29 February'],
    [{ month: 4, day: 31 }, "That date doesn't exist"],
    [{ month: 1, day: 12, year: 2027 }, "A birthday can't be in the future"],
  ])('rejects %j', (birthday, expectedMessage) => {
    expect(findBirthdayError(birthday, TODAY)).toBe(expectedMessage);
  });
});

describe('convertBirthdayToDate', () => {
  it('returns local noon', () => {
    expect(convertBirthdayToDate({ month: 12, day: 9, year: 1990 })).toEqual(
      new Date(1990, 11, 9, 12),
    );
  });

  it('keeps 29 February without a year', () => {
    const date = convertBirthdayToDate({ month: 2, day: 29 });
    expect(convertDateToBirthday(date, false)).toEqual({ month: 2, day: 29 });
  });
});

describe('getIntendedBirthday', () => {
  const leapDay = new Date(2000, 1, 29, 12);

  it.each([new Date(2023, 1, 28), new Date(2023, 2, 1)])(
    'keeps 29 February when the picker moves it to %s',
    (pickedDate) => {
      expect(getIntendedBirthday(leapDay, pickedDate, true)).toEqual({
        month: 2,
        day: 29,
        year: 2023,
      });
    },
  );

  it.each([
    ['28 February of a leap year', new Date(2000, 1, 28)],
    ['a distant day of a common year', new Date(2023, 5, 3)],
  ])('follows a change to %s', (_title, pickedDate) => {
    expect(getIntendedBirthday(leapDay, pickedDate, true)).toEqual(
      convertDateToBirthday(pickedDate, true),
    );
  });
});

describe('formatBirthday', () => {
  it.each([
    [{ month: 7, day: 4 }, 'en-GB', '4 July'],
    [{ month: 7, day: 4, year: 1948 }, 'en-GB', '4 July 1948'],
    [{ month: 2, day: 29 }, 'en-US', 'February 29'],
  ])('formats %j in %s as %s', (birthday, locale, expectedText) => {
    expect(formatBirthday(birthday, locale)).toBe(expectedText);
  });

  it('uses the Gregorian year where the locale has another calendar', () => {
    expect(formatBirthday({ month: 7, day: 4, year: 1948 }, 'th-TH')).toContain(
      '1948',
    );
  });
});
