const DATE_FORMATS = {
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  dayAndShortMonth: { day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Each formatter is a native object in Hermes, so each is created once, on first use.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats the UTC calendar day of `time`, in the Gregorian calendar in every `locale`. */
export function formatDate(
  time: Date | number,
  format: keyof typeof DATE_FORMATS,
  locale: string,
): string {
  const key = `${locale} ${format}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, {
      calendar: 'gregory',
      timeZone: 'UTC',
      ...DATE_FORMATS[format],
    });
    formatters.set(key, formatter);
  }
  return formatter.format(time);
}
