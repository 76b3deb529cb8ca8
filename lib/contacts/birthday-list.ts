import type { Contact } from '@/lib/contacts/contact-schema';
import {
  getNextBirthday,
  type NextBirthday,
} from '@/lib/contacts/next-birthday';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getDateAfter(today: Date, dayCount: number) {
  const date = new Date(
    Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayCount),
  );
  return {
    year: date.getUTCFullYear(),
    monthName: MONTH_NAMES[date.getUTCMonth()] ?? '',
    day: date.getUTCDate(),
  };
}

/** Maps the id of each contact that has a birthday to the days until the next one. */
export function getDaysUntilBirthdays(
  contacts: Iterable<Contact>,
  today: Date,
): Map<string, number> {
  const daysUntilById = new Map<string, number>();
  for (const contact of contacts) {
    const birthday = getNextBirthday(contact, today);
    if (birthday) daysUntilById.set(contact.id, birthday.daysUntil);
  }
  return daysUntilById;
}

/**
 * Returns the entries that are in `daysUntilById`, soonest first, with their month as
 * the section. Entries with the same birthday keep their order.
 */
export function createBirthdayEntries(
  entries: readonly { id: string }[],
  daysUntilById: ReadonlyMap<string, number>,
  today: Date,
): { id: string; section: string }[] {
  return entries
    .flatMap(({ id }) => {
      const daysUntil = daysUntilById.get(id);
      return daysUntil === undefined ? [] : [{ id, daysUntil }];
    })
    .sort((left, right) => left.daysUntil - right.daysUntil)
    .map(({ id, daysUntil }) => {
      const { year, monthName } = getDateAfter(today, daysUntil);
      // The current month can be both first and last; the year tells the two apart.
      const isCurrentYear = year === today.getFullYear();
      return {
        id,
        section: isCurrentYear ? monthName : `${monthName} ${year}`,
      };
    });
}

function formatDaysUntil(daysUntil: number): string {
  if (daysUntil === 0) return 'today';
  return daysUntil === 1 ? 'tomorrow' : `in ${daysUntil} days`;
}

/** Returns text such as "Turns 37 in 5 days · 16 Jan". */
export function formatNextBirthday(
  { daysUntil, age }: NextBirthday,
  today: Date,
): string {
  const { day, monthName } = getDateAfter(today, daysUntil);
  const subject = age !== undefined && age > 0 ? `Turns ${age}` : 'Birthday';
  return `${subject} ${formatDaysUntil(daysUntil)} · ${day} ${monthName.slice(0, 3)}`;
}
