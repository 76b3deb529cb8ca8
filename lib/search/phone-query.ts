import {
  extractDigits,
  extractPhoneDigits,
  getInternationalPrefixLength,
  maskTrunkPrefix,
  MAX_COUNTRY_CODE_LENGTH,
  MIN_FULL_NUMBER_LENGTH,
  removeNationalPrefix,
} from '@/lib/contacts/phone-number';

const PHONE_LIKE_QUERY = /^[\d +()./*#ー-]+$/;
const LEADING_ZEROS = /^0{1,2}/;

/** `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface PhoneQuery {
  digits: string;
  /** The digits after a leading "0" or "00"; '' if the query has neither. */
  digitsAfterZeros: string;
  /** For an international query, the digits after each possible country code. */
  nationalNumbers: string[];
  /** The suffix of `digits` that every matching phone contains. */
  requiredDigits: string;
}

/** Returns undefined unless `normalizedQuery` is digits and phone punctuation only. */
export function parsePhoneQuery(
  normalizedQuery: string,
): PhoneQuery | undefined {
  if (!PHONE_LIKE_QUERY.test(normalizedQuery)) return undefined;
  const number = extractPhoneDigits(maskTrunkPrefix(normalizedQuery));
  const digits = extractDigits(number);
  if (digits === '') return undefined;
  const prefixLength = getInternationalPrefixLength(number);
  const digitsAfterZeros = LEADING_ZEROS.test(number)
    ? number.replace(LEADING_ZEROS, '')
    : '';
  const nationalNumbers = Array.from(
    { length: prefixLength > 0 ? MAX_COUNTRY_CODE_LENGTH : 0 },
    (_value, index) => number.slice(prefixLength + index + 1),
  ).filter(({ length }) => length >= MIN_FULL_NUMBER_LENGTH);
  const requiredDigits = nationalNumbers.at(-1) ?? (digitsAfterZeros || digits);
  return { digits, digitsAfterZeros, nationalNumbers, requiredDigits };
}

/** Returns `phone` without its bracketed trunk prefix and, if it has one, as typed. */
export function getPhoneVariants(phone: string): string[] {
  const maskedPhone = maskTrunkPrefix(phone);
  return maskedPhone === phone ? [phone] : [maskedPhone, phone];
}

function findDigits(
  phoneDigits: string,
  digits: string,
): TextRange | undefined {
  const startIndex = phoneDigits.indexOf(digits);
  if (startIndex < 0) return undefined;
  return { startIndex, endIndex: startIndex + digits.length };
}

/** A leading 0 stands for the country code, so the rest must follow that code. */
function findAfterCountryCode(
  phoneDigits: string,
  digits: string,
): TextRange | undefined {
  const range = findDigits(phoneDigits, digits);
  if (!range) return undefined;
  const prefixLength = getInternationalPrefixLength(phoneDigits);
  const maxStartIndex = prefixLength + MAX_COUNTRY_CODE_LENGTH;
  return prefixLength > 0 && range.startIndex <= maxStartIndex
    ? range
    : undefined;
}

/** Returns the range of `phoneDigits`, from `extractPhoneDigits`, that `query` matches. */
export function findPhoneMatch(
  phoneDigits: string,
  query: PhoneQuery,
): TextRange | undefined {
  const range =
    findDigits(phoneDigits, query.digits) ??
    (query.digitsAfterZeros === ''
      ? undefined
      : findAfterCountryCode(phoneDigits, query.digitsAfterZeros));
  if (range || query.nationalNumbers.length === 0) return range;
  const significantDigits = removeNationalPrefix(phoneDigits);
  const nationalNumber = query.nationalNumbers.find((digits) =>
    significantDigits.startsWith(digits),
  );
  return nationalNumber ? findDigits(phoneDigits, nationalNumber) : undefined;
}
