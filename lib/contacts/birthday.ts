import {
  getDayCountOfMonth,
  type BirthdayFields,
} from '@/lib/contacts/next-birthday';
import { formatDate } from '@/lib/text/format-date';

/** A leap year, so that a birthday without a year can be 29 February. */
const DEFAULT_YEAR = 2000;
/** Leaves 12 hours of margin for historical time zone offsets. */
const PICKER_HOUR = 12;
const MIN_YEAR = 1900;

export interface Birthday {
  /** 1 is January. */
  month: number;
  day: number;
  year?: number;
}

export function getBirthday(fields: BirthdayFields): Birthday | undefined {
  const { birthdayMonth: month, birthdayDay: day, birthdayYear: year } = fields;
  return month && day ? { month, day, year } : undefined;
}

export function getBirthdayFields(birthday?: Birthday): BirthdayFields {
  return {
    birthdayMonth: birthday?.month,
    birthdayDay: birthday?.day,
    birthdayYear: birthday?.year,
  };
}

export function convertDateToBirthday(date: Date, hasYear: boolean): Birthday {
  return {
    month: date.getMonth() + 1,
    day: date.getDate(),
    year: hasYear ? date.getFullYear() : undefined,
  };
}

export function convertBirthdayToDate({ month, day, year }: Birthday): Date {
  return new Date(year ?? DEFAULT_YEAR, month - 1, day, PICKER_HOUR);
}

/** Returns bounds that include the whole of the first and the last day. */
export function getBirthdayRange(today: Date) {
  const maximumDate = new Date(today);
  maximumDate.setHours(23, 59, 59);
  return { minimumDate: new Date(MIN_YEAR, 0, 1), maximumDate };
}

export function areBirthdaysEqual(left: Birthday, right?: Birthday): boolean {
  return (
    left.month === right?.month &&
    left.day === right.day &&
    left.year === right.year
  );
}

function isLeapDay({ month, day }: Birthday): boolean {
  return month === 2 && day === 29;
}

/** Returns the message that says why `birthday` is not a possible date of birth. */
export function findBirthdayError(
  birthday: Birthday,
  today: Date,
): string | undefined {
  const { month, day, year = DEFAULT_YEAR } = birthday;
  if (day > getDayCountOfMonth(year, month)) {
    return isLeapDay(birthday)
      ? `${year} has no 29 February`
      : "That date doesn't exist";
  }
  return convertBirthdayToDate(birthday) > getBirthdayRange(today).maximumDate
    ? "A birthday can't be in the future"
    : undefined;
}

/**
 * Returns the birthday that a user means by `pickedDate`. A picker moves 29 February
 * to an adjacent day when the year changes; the result keeps 29 February and that
 * year, which `findBirthdayError` then rejects.
 */
export function getIntendedBirthday(
  previousDate: Date,
  pickedDate: Date,
  hasYear: boolean,
): Birthday {
  const previous = convertDateToBirthday(previousDate, true);
  const year = pickedDate.getFullYear();
  const picked = convertDateToBirthday(pickedDate, hasYear);
  const isAdjacentToLeapDay =
    (picked.month === 2 && picked.day === 28) ||
    (picked.month === 3 && picked.day === 1);
  const isLeapDayMoved =
    isLeapDay(previous) &&
    getDayCountOfMonth(year, 2) < 29 &&
    isAdjacentToLeapDay;
  return isLeapDayMoved ? { ...previous, year } : picked;
}

export function formatBirthday(birthday: Birthday, locale: string): string {
  const { month, day, year } = birthday;
  return formatDate(
    Date.UTC(year ?? DEFAULT_YEAR, month - 1, day, PICKER_HOUR),
    year === undefined ? 'dayAndMonth' : 'fullDate',
    locale,
  );
}
