import type { Contact } from '@/lib/contacts/contact-schema';
import {
  getNextBirthday,
  type NextBirthday,
} from '@/lib/contacts/next-birthday';
import { formatDate } from '@/lib/text/format-date';

function getUtcDateAfter(today: Date, dayCount: number): Date {
  return new Date(
    Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayCount),
  );
}

function formatSection(daysUntil: number, today: Date, locale: string): string {
  const date = getUtcDateAfter(today, daysUntil);
  // The current month can be both first and last; the year tells the two apart.
  const isCurrentYear = date.getUTCFullYear() === today.getFullYear();
  return formatDate(date, isCurrentYear ? 'month' : 'monthAndYear', locale);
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
  locale: string,
): { id: string; section: string }[] {
  // Formatting is a native call, so it runs once per day and not once per entry.
  const sectionByDaysUntil = new Map<number, string>();
  return entries
    .flatMap(({ id }) => {
      const daysUntil = daysUntilById.get(id);
      return daysUntil === undefined ? [] : [{ id, daysUntil }];
    })
    .sort((left, right) => left.daysUntil - right.daysUntil)
    .map(({ id, daysUntil }) => {
      const section =
        sectionByDaysUntil.get(daysUntil) ??
        formatSection(daysUntil, today, locale);
      sectionByDaysUntil.set(daysUntil, section);
      return { id, section };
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
  locale: string,
): string {
  const dateText = formatDate(
    getUtcDateAfter(today, daysUntil),
    'dayAndShortMonth',
    locale,
  );
  const subject = age !== undefined && age > 0 ? `Turns ${age}` : 'Birthday';
  return `${subject} ${formatDaysUntil(daysUntil)} · ${dateText}`;
}
