import { useShallow } from 'zustand/react/shallow';

import {
  createBirthdayEntries,
  getDaysUntilBirthdays,
} from '@/lib/contacts/birthday-list';
import type { DirectoryEntry } from '@/lib/contacts/contact-directory';
import { searchEntries } from '@/lib/search/search-entries';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectPinnedContacts } from '@/lib/state/selectors';

export interface IndexFilters {
  isUnpinnedOnly: boolean;
  isBirthdaysOnly: boolean;
}

export type ListedEntry = Pick<DirectoryEntry, 'id' | 'section'>;

/**
 * Applies `query` and `filters` to `entries`. The selectors hold no card position, so
 * the result keeps its identity when a card moves.
 */
export function useListedEntries(
  entries: readonly DirectoryEntry[],
  query: string,
  { isUnpinnedOnly, isBirthdaysOnly }: IndexFilters,
): readonly ListedEntry[] {
  const { locale } = useApplication().services;
  const today = useApplicationState((state) => state.today);
  const excludedIds = useApplicationState(
    useShallow((state) =>
      isUnpinnedOnly
        ? new Set(selectPinnedContacts(state).map(({ id }) => id))
        : undefined,
    ),
  );
  const daysUntilById = useApplicationState(
    useShallow((state) =>
      isBirthdaysOnly
        ? getDaysUntilBirthdays(state.contacts.values(), state.today)
        : undefined,
    ),
  );

  const results = searchEntries(entries, query);
  const filteredResults = excludedIds
    ? results.filter(({ id }) => !excludedIds.has(id))
    : results;
  return daysUntilById
    ? createBirthdayEntries(filteredResults, daysUntilById, today, locale)
    : filteredResults;
}
