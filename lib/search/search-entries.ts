import { extractPhoneDigits } from '@/lib/contacts/phone-number';
import { normalizeSearchText } from '@/lib/search/normalize-search-text';
import {
  findPhoneMatch,
  getPhoneVariants,
  parsePhoneQuery,
} from '@/lib/search/phone-query';

/** In the order in which a match is reported. */
export const SEARCH_TEXT_FIELDS = ['name', 'role', 'company', 'notes'] as const;

// A normalized query never contains it, so no match spans two fields.
const FIELD_SEPARATOR = '\n';

export type SearchField = (typeof SEARCH_TEXT_FIELDS)[number] | 'phone';

export type SearchFields = Partial<Record<SearchField, string>>;

/** The normalized form of a record, computed once for each edit. */
export interface SearchKey {
  searchText: string;
  phoneDigits: string;
}

export function createSearchKey(record: SearchFields): SearchKey {
  return {
    searchText: SEARCH_TEXT_FIELDS.map((field) =>
      normalizeSearchText(record[field] ?? ''),
    ).join(FIELD_SEPARATOR),
    phoneDigits: getPhoneVariants(record.phone ?? '')
      .map(extractPhoneDigits)
      .join(FIELD_SEPARATOR),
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

/** Filters `entries` by `query` as typed. A blank query returns `entries` itself. */
export function searchEntries<T extends SearchKey>(
  entries: readonly T[],
  query: string,
): readonly T[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;
  const phoneQuery = parsePhoneQuery(normalizedQuery);
  return entries.filter(
    (entry) =>
      entry.searchText.includes(normalizedQuery) ||
      (phoneQuery !== undefined &&
        findPhoneMatch(entry.phoneDigits, phoneQuery) !== undefined),
  );
}
