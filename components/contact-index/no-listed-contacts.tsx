import Cake from 'lucide-react-native/icons/cake';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListFilter from 'lucide-react-native/icons/list-filter';

import {
  useListedEntries,
  type IndexFilters,
} from '@/components/contact-index/use-listed-entries';
import { NoSearchResults } from '@/components/person-list/no-search-results';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { DirectoryEntry } from '@/lib/contacts/contact-directory';
import { searchEntries } from '@/lib/search/search-entries';
import { formatCount } from '@/lib/text/format-count';

interface NoListedContactsProps {
  /** Every contact, before the search and the filters. */
  entries: readonly DirectoryEntry[];
  query: string;
  filters: IndexFilters;
  onClearFilters: () => void;
}

/** Says whether the search or a filter left the list empty. */
export function NoListedContacts({
  entries,
  query,
  filters,
  onClearFilters,
}: NoListedContactsProps) {
  const countWithPinned = useListedEntries(entries, '', {
    ...filters,
    isUnpinnedOnly: false,
  }).length;
  const matchCount = searchEntries(entries, query).length;
  const clearButton = (
    <Button
      title={query === '' ? 'Show everyone' : 'Search everyone'}
      variant="secondary"
      onPress={onClearFilters}
    />
  );

  if (matchCount === 0) return <NoSearchResults query={query} />;
  if (query !== '') {
    return (
      <EmptyState
        icon={ListFilter}
        colour="lilac"
        title="No one found"
        message={`The filters hide ${formatCount(matchCount, 'match', 'matches')} for “${query}”.`}
      >
        {clearButton}
      </EmptyState>
    );
  }
  if (countWithPinned === 0) {
    return (
      <EmptyState
        icon={Cake}
        colour="coral"
        title="No birthdays yet"
        message="Add a birthday to someone's card and they will appear here, soonest first."
      >
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CircleCheckBig}
      colour="mint"
      title="Everyone is on the board"
      message={
        filters.isBirthdaysOnly
          ? 'Everyone with a birthday on their card is already pinned.'
          : 'Anyone you unpin will show here.'
      }
    >
      {clearButton}
    </EmptyState>
  );
}
