import { extractPhoneDigits } from '@/lib/contacts/phone-number';
import { normalizeSearchText } from '@/lib/search/normalize-search-text';
import {
  findPhoneMatch,
  getPhoneVariants,
  parsePhoneQuery,
  type PhoneQuery,
} from '@/lib/search/phone-query';
import {
  createTextCorpus,
  findTextIndices,
  TEXT_SEPARATOR,
  type TextCorpus,
} from '@/lib/search/text-corpus';

/** In the order in which a match is reported. */
export const SEARCH_TEXT_FIELDS = ['name', 'role', 'company', 'notes'] as const;

export type SearchField = (typeof SEARCH_TEXT_FIELDS)[number] | 'phone';

export type SearchFields = Partial<Record<SearchField, string>>;

/** The normalized form of a record, computed once for each edit. */
export interface SearchKey {
  searchText: string;
  phoneDigits: string;
}

interface SearchCorpora {
  text: TextCorpus;
  phone: TextCorpus;
}

const corporaByEntries = new WeakMap<readonly SearchKey[], SearchCorpora>();

export function createSearchKey(record: SearchFields): SearchKey {
  return {
    searchText: SEARCH_TEXT_FIELDS.map((field) =>
      normalizeSearchText(record[field] ?? ''),
    ).join(TEXT_SEPARATOR),
    phoneDigits: getPhoneVariants(record.phone ?? '')
      .map(extractPhoneDigits)
      .join(TEXT_SEPARATOR),
  };
}

export function areSearchFieldsEqual(
  left: SearchFields,
  right: SearchFields,
): boolean {
  return (
    left.phone === right.phone &&
    SEARCH_TEXT_FIELDS.every((field) => left[field] === right[field])
  );
}

function getCorpora(entries: readonly SearchKey[]): SearchCorpora {
  let corpora = corporaByEntries.get(entries);
  if (!corpora) {
    corpora = {
      text: createTextCorpus(entries.map((entry) => entry.searchText)),
      phone: createTextCorpus(entries.map((entry) => entry.phoneDigits)),
    };
    corporaByEntries.set(entries, corpora);
  }
  return corpora;
}

function findPhoneIndices(
  entries: readonly SearchKey[],
  query: PhoneQuery,
): number[] {
  const indices = findTextIndices(
    getCorpora(entries).phone,
    query.requiredDigits,
  );
  if (query.requiredDigits === query.digits) return indices;
  return indices.filter((index) =>
    findPhoneMatch(entries[index]?.phoneDigits ?? '', query),
  );
}

function mergeIndices(left: number[], right: number[]): number[] {
  if (left.length === 0) return right;
  return [...new Set([...left, ...right])].sort(
    (first, second) => first - second,
  );
}

/**
 * Filters `entries` by `query` as typed; a blank query returns `entries` itself. Work
 * is cached for each `entries` array, so apply other filters to the result.
 */
export function searchEntries<T extends SearchKey>(
  entries: readonly T[],
  query: string,
): readonly T[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;
  const textIndices = findTextIndices(
    getCorpora(entries).text,
    normalizedQuery,
  );
  const phoneQuery = parsePhoneQuery(normalizedQuery);
  const indices = phoneQuery
    ? mergeIndices(textIndices, findPhoneIndices(entries, phoneQuery))
    : textIndices;
  return indices.map((index) => entries[index] as T);
}
