import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { extractDigits } from '@/lib/contacts/phone-number';
import {
  foldText,
  normalizeSearchText,
} from '@/lib/search/normalize-search-text';
import {
  findPhoneMatch,
  getPhoneVariants,
  parsePhoneQuery,
  type TextRange,
} from '@/lib/search/phone-query';
import {
  createSearchKey,
  SEARCH_TEXT_FIELDS,
  type SearchField,
  type SearchFields,
} from '@/lib/search/search-entries';
import { TEXT_SEPARATOR } from '@/lib/search/text-corpus';

/** In UTF-16 code units. Short enough that the match stays on a row's one line. */
const MAX_LEADING_CONTEXT_LENGTH = 20;
const REGEXP_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g;
const WHITESPACE_RUN = /\s+/g;
const PARTIAL_FIRST_WORD = /^\S* /;

export interface SearchMatch {
  field: SearchField;
  /** The match in the field's original text, widened to whole graphemes. */
  range: TextRange;
  /**
   * The field as one line, split around the match. Except in a name, a long `before`
   * is cut and starts with "…". The view truncates `after`.
   */
  excerpt: { before: string; match: string; after: string };
}

/** Maps `range` in `transform(text)` back to `text`. */
function getSourceRange(
  text: string,
  range: TextRange,
  transform: (grapheme: string) => string,
): TextRange {
  let startIndex = 0;
  let transformedLength = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    if (transformedLength <= range.startIndex) startIndex = index;
    transformedLength += transform(segment).length;
    if (transformedLength >= range.endIndex) {
      return { startIndex, endIndex: index + segment.length };
    }
  }
  return { startIndex, endIndex: text.length };
}

function findTextRange(text: string, pattern: RegExp): TextRange | undefined {
  const match = pattern.exec(foldText(text));
  if (!match) return undefined;
  const endIndex = match.index + match[0].length;
  return getSourceRange(text, { startIndex: match.index, endIndex }, foldText);
}

function findPhoneRange(
  phone: string,
  normalizedQuery: string,
): TextRange | undefined {
  const phoneQuery = parsePhoneQuery(normalizedQuery);
  if (!phoneQuery) return undefined;
  const { phoneDigits } = createSearchKey({ phone });
  const range = findPhoneMatch(phoneDigits, phoneQuery);
  if (!range) return undefined;
  // `phoneDigits` has one line for each variant of `phone`.
  const precedingVariants = phoneDigits
    .slice(0, range.startIndex)
    .split(TEXT_SEPARATOR);
  const variant =
    getPhoneVariants(phone)[precedingVariants.length - 1] ?? phone;
  const startIndex = extractDigits(precedingVariants.at(-1) ?? '').length;
  const endIndex = startIndex + range.endIndex - range.startIndex;
  return getSourceRange(variant, { startIndex, endIndex }, extractDigits);
}

function truncateLeadingContext(text: string): string {
  const minIndex = text.length - MAX_LEADING_CONTEXT_LENGTH;
  if (minIndex <= 0) return text;
  for (const { index } of graphemeSegments(text)) {
    if (index >= minIndex) {
      return `…${text.slice(index).replace(PARTIAL_FIRST_WORD, '')}`;
    }
  }
  return '…';
}

function createMatch(
  field: SearchField,
  text: string,
  range: TextRange,
): SearchMatch {
  const sliceLine = (startIndex: number, endIndex?: number) =>
    text.slice(startIndex, endIndex).replace(WHITESPACE_RUN, ' ');
  const before = sliceLine(0, range.startIndex);
  return {
    field,
    range,
    excerpt: {
      before: field === 'name' ? before : truncateLeadingContext(before),
      match: sliceLine(range.startIndex, range.endIndex),
      after: sliceLine(range.endIndex),
    },
  };
}

/**
 * Returns the first field of `record` that `query` matches, or undefined for a blank
 * query or no match. It folds the record again, so call it for visible rows only.
 */
export function describeMatch(
  record: SearchFields,
  query: string,
): SearchMatch | undefined {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return undefined;
  // Folded text keeps its runs of spaces, so that indices map back to the original.
  const pattern = new RegExp(
    normalizedQuery
      .replace(REGEXP_SYNTAX_CHARACTER, '\\$&')
      .replaceAll(' ', ' +'),
  );
  for (const field of SEARCH_TEXT_FIELDS) {
    const text = record[field] ?? '';
    const range = findTextRange(text, pattern);
    if (range) return createMatch(field, text, range);
  }
  const phone = record.phone ?? '';
  const range = findPhoneRange(phone, normalizedQuery);
  return range && createMatch('phone', phone, range);
}
