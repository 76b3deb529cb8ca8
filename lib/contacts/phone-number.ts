import { foldText } from '@/lib/search/normalize-search-text';
import { decodeAsciiEscapes } from '@/lib/text/decode-ascii-escapes';

export const MAX_COUNTRY_CODE_LENGTH = 3;
/** Fewer digits are a short code, an extension or part of a label. */
export const MIN_FULL_NUMBER_LENGTH = 7;
/** After this many digits, a slash or bracket starts a note: "/59" or "(24h)". */
const MIN_LENGTH_BEFORE_NOTE = 10;
const NOTE_SEPARATORS = ['/', '('];

const NON_DIGIT = /\D/g;
const PLUS_BEFORE_FIRST_DIGIT = /^\D*\+[\s(]*\d/;
const BRACKETED_TRUNK_PREFIX =
  /(\p{Nd}[\s\p{Cf}).-]*)([(（]\s*[0０]\s*[)）])/gu;
// 0 in most countries; 1 in North America and 8 in Russia, before ten digits.
const NATIONAL_PREFIX = /^(?:0|[18](?=\d{10}$))/;
const COUNTRY_CODE = /^(?:\+|00)[\s(]*\d{1,3}/;
// "1) ", "(line 2) " or "office 2 - ".
const NUMBERED_LABEL = /^\s*\d\)|^[^\d+]*\p{L} ?\d(?:\)| - )/u;
// " 9am", " 9:30 am", " 9-5pm", " 24h" or " 24 hours".
const OPENING_HOURS =
  /[\s(]\d{1,2}(?:[:.]\d\d)?(?:-\d{1,2})?(?:h|\s?(?:[ap]m|hrs?|hours))\b/;
// "*67", or the letters of "1-800-flowers".
const UNDIALLED_KEYS = /\*\d|\d-(?!x|ext)[a-z]{3}/;
// A letter or a pause character ends a number. Japanese keyboards type ー for a hyphen.
const NUMBER_CANDIDATE = /(?:\+[\s(]*)?\d(?:ー|[^\p{L},;:#+|&、])*/gu;
// Each occurs both inside one number ("030/901820") and between two numbers.
const AMBIGUOUS_SEPARATOR = /[/(]| - | {2,}/g;

/** Returns the digits of `text`, in any script, as ASCII digits. */
export function extractDigits(text: string): string {
  return foldText(text).replace(NON_DIGIT, '');
}

/** Returns every digit of `phone`, after a "+" if one precedes the first digit. */
export function extractPhoneDigits(phone: string): string {
  const prefix = PLUS_BEFORE_FIRST_DIGIT.test(foldText(phone)) ? '+' : '';
  return prefix + extractDigits(phone);
}

/** Replaces the "(0)" of "+44 (0)20" with spaces, so that indices stay valid. */
export function maskTrunkPrefix(phone: string): string {
  return phone.replace(
    BRACKETED_TRUNK_PREFIX,
    (_match, precedingText: string, trunkPrefix: string) =>
      precedingText + ' '.repeat(trunkPrefix.length),
  );
}

/** Returns the length of the leading "+" or "00" of `phoneDigits`; 0 if it has none. */
export function getInternationalPrefixLength(phoneDigits: string): number {
  if (phoneDigits.startsWith('+')) return 1;
  return phoneDigits.startsWith('00') ? 2 : 0;
}

export function removeNationalPrefix(phoneDigits: string): string {
  return phoneDigits.replace(NATIONAL_PREFIX, '');
}

function hasFullNumberLength(text: string): boolean {
  return extractDigits(text).length >= MIN_FULL_NUMBER_LENGTH;
}

function removeTextAfterNumber(candidate: string): string {
  for (const separator of candidate.matchAll(AMBIGUOUS_SEPARATOR)) {
    const leftText = candidate.slice(0, separator.index);
    const rightText = candidate.slice(separator.index);
    const nationalText = maskTrunkPrefix(leftText).replace(COUNTRY_CODE, '');
    if (!hasFullNumberLength(nationalText)) continue;
    const isNote =
      NOTE_SEPARATORS.includes(separator[0]) &&
      extractDigits(leftText).length >= MIN_LENGTH_BEFORE_NOTE;
    if (isNote || hasFullNumberLength(rightText)) return leftText;
  }
  return candidate;
}

/**
 * Returns the digits and leading "+" of the first number in `phone`, without labels,
 * extension or bracketed trunk prefix. Returns undefined if `phone` has no digit.
 */
export function getDialableNumber(phone: string): string | undefined {
  const text = foldText(decodeAsciiEscapes(phone));
  const candidates =
    text
      .replace(NUMBERED_LABEL, '')
      .replace(OPENING_HOURS, ',')
      .match(NUMBER_CANDIDATE) ?? text.match(NUMBER_CANDIDATE);
  if (!candidates) return undefined;
  const candidate = candidates.find(hasFullNumberLength) ?? candidates[0];
  return extractPhoneDigits(maskTrunkPrefix(removeTextAfterNumber(candidate)));
}

/** Returns a message if `phone` has keys that are part of the number but are not dialled. */
export function findPhoneWarning(phone = ''): string | undefined {
  const number =
    UNDIALLED_KEYS.test(foldText(phone)) && getDialableNumber(phone);
  return number ? `Call and Text will use only ${number}` : undefined;
}

function isInternationalFormOf(
  number: string,
  nationalNumber: string,
): boolean {
  const prefixLength = getInternationalPrefixLength(number);
  const significantDigits = removeNationalPrefix(nationalNumber);
  const countryCodeLength =
    number.length - prefixLength - significantDigits.length;
  return (
    prefixLength > 0 &&
    hasFullNumberLength(nationalNumber) &&
    countryCodeLength <= MAX_COUNTRY_CODE_LENGTH &&
    number.endsWith(significantDigits)
  );
}

function removeDiallingPrefix(number: string): string {
  const prefixLength = getInternationalPrefixLength(number);
  return prefixLength > 0
    ? number.slice(prefixLength)
    : removeNationalPrefix(number);
}

/** Compares two phones, ignoring formatting and national or international form. */
export function arePhoneNumbersEqual(
  leftPhone: string | undefined,
  rightPhone: string | undefined,
): boolean {
  const leftNumber = getDialableNumber(leftPhone ?? '');
  const rightNumber = getDialableNumber(rightPhone ?? '');
  if (leftNumber === undefined || rightNumber === undefined) return false;
  return (
    removeDiallingPrefix(leftNumber) === removeDiallingPrefix(rightNumber) ||
    isInternationalFormOf(leftNumber, rightNumber) ||
    isInternationalFormOf(rightNumber, leftNumber)
  );
}
