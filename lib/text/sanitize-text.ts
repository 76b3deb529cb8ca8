import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SINGLE_LINE_SEPARATOR = /[\n\t]+/g;
// JSON escapes these to six bytes each, which would break the per-key size bound.
const CONTROL_OR_LONE_SURROGATE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const VISIBLE_CHARACTER =
  /[^\s\p{Cf}\u034f\u115f\u1160\u2800\u3164\ufe0f\uffa0]/u;
// Whitespace, zero-width space, directional marks and word joiner.
const INVISIBLE_CHARACTER =
  /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/;

export interface TextConstraints {
  /** In UTF-16 code units. */
  maxLength: number;
  isMultiline?: boolean;
}

/** Cuts `text` to at most `maxLength` code units without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (endIndex + grapheme.length > maxLength) break;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}

/** Normalizes line breaks and removes the characters that a field cannot hold. */
export function removeControlCharacters(
  text: string,
  isMultiline = false,
): string {
  const cleanText = text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_OR_LONE_SURROGATE, '');
  return isMultiline
    ? cleanText
    : cleanText.replace(SINGLE_LINE_SEPARATOR, ' ');
}

function trimInvisibleCharacters(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (INVISIBLE_CHARACTER.test(text.charAt(startIndex))) startIndex += 1;
  while (INVISIBLE_CHARACTER.test(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}

/** Returns the form of `text` that is stored: '' when it has no visible character. */
export function sanitizeText(
  text: string,
  { maxLength, isMultiline }: TextConstraints,
): string {
  const trimmedText = trimInvisibleCharacters(
    removeControlCharacters(text, isMultiline),
  );
  const storedText = truncateText(trimmedText, maxLength).trimEnd();
  return VISIBLE_CHARACTER.test(storedText) ? storedText : '';
}
