import {
  createBirthdayEntries,
  formatNextBirthday,
  getDaysUntilBirthdays,
} from '@/lib/contacts/birthday-list';
import { buildContact } from '@/test/support/record-factories';

const TODAY = new Date(2027, 0, 11, 23, 30);

function listBirthdays(
  ...birthdays: [id: string, month?: number, day?: number][]
) {
  const contacts = birthdays.map(([id, birthdayMonth, birthdayDay]) =>
    buildContact({ id, birthdayMonth, birthdayDay }),
  );
  return createBirthdayEntries(
    contacts,
    getDaysUntilBirthdays(contacts, TODAY),
    TODAY,
    'en-GB',
  );
}

describe('createBirthdayEntries', () => {
  it('omits a contact without a birthday', () => {
    expect(listBirthdays(['a'])).toEqual([]);
  });

  it('puts a birthday that has passed this month last, under next year', () => {
    expect(listBirthdays(['a', 1, 10], ['b', 12, 31], ['c', 1, 11])).toEqual([
      { id: 'c', section: 'January' },
      { id: 'b', section: 'December' },
      { id: 'a', section: 'January 2028' },
    ]);
  });

  it('names the month in the locale', () => {
    const entries = createBirthdayEntries(
      [{ id: 'a' }],
      new Map([['a', 60]]),
      TODAY,
      'de',
    );
    expect(entries).toEqual([{ id: 'a', section: 'März' }]);
  });

  it('sorts 29 February with 28 February, in input order, outside leap years', () => {
    const entries = listBirthdays(['a', 3, 1], ['b', 2, 29], ['c', 2, 28]);
    expect(entries.map(({ id }) => id)).toEqual(['b', 'c', 'a']);
  });
});

describe('formatNextBirthday', () => {
  it.each([
    [0, 37, 'Turns 37 today · 11 Jan'],
    [1, 37, 'Turns 37 tomorrow · 12 Jan'],
    [5, undefined, 'Birthday in 5 days · 16 Jan'],
    [364, 1, 'Turns 1 in 364 days · 10 Jan'],
    [0, 0, 'Birthday today · 11 Jan'],
  ])('formats %i days and age %s as "%s"', (daysUntil, age, expected) => {
    expect(formatNextBirthday({ daysUntil, age }, TODAY, 'en-GB')).toBe(
      expected,
    );
  });

  it.each([
    ['en-US', 'Jan 16'],
    ['fr', '16 janv.'],
  ])('formats the date in %s as "%s"', (locale, expected) => {
    expect(formatNextBirthday({ daysUntil: 5, age: 37 }, TODAY, locale)).toBe(
      `Turns 37 in 5 days · ${expected}`,
    );
  });
});
