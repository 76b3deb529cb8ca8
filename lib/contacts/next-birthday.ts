import type { Contact } from '@/lib/contacts/contact-schema';

const DAY_MS = 86_400_000;
const UPCOMING_BIRTHDAY_DAY_COUNT = 7;

export type BirthdayFields = Pick<
  Contact,
  'birthdayMonth' | 'birthdayDay' | 'birthdayYear'
>;

export interface NextBirthday {
  /** 0 on the birthday itself. */
  daysUntil: number;
  /** The age reached on that day. Undefined without a year of birth. */
  age: number | undefined;
}

export function getDayCountOfMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Counts from the local calendar day of `today`. 29 February is 28 February in other years. */
export function getNextBirthday(
  contact: BirthdayFields,
  today: Date,
): NextBirthday | undefined {
  const { birthdayMonth: month, birthdayDay: day, birthdayYear } = contact;
  if (month === undefined || day === undefined) return undefined;

  // UTC has no daylight saving time, so the difference is a whole number of days.
  const todayTime = Date.UTC(
    today.getFullYear(),
    today.getMonth(),
    today.getDate(),
  );
  const getDaysUntil = (year: number) =>
    (Date.UTC(year, month - 1, Math.min(day, getDayCountOfMonth(year, month))) -
      todayTime) /
    DAY_MS;
  const year =
    today.getFullYear() + (getDaysUntil(today.getFullYear()) < 0 ? 1 : 0);
  return {
    daysUntil: getDaysUntil(year),
    age: birthdayYear === undefined ? undefined : year - birthdayYear,
  };
}

export function isBirthdayUpcoming(
  contact: BirthdayFields,
  today: Date,
): boolean {
  const birthday = getNextBirthday(contact, today);
  return (
    birthday !== undefined && birthday.daysUntil <= UPCOMING_BIRTHDAY_DAY_COUNT
  );
}
