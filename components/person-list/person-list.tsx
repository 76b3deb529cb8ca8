import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoSearchResults } from '@/components/person-list/no-search-results';
import type { SearchQuery } from '@/components/person-list/use-search-query';
import { Panel } from '@/components/ui/panel';
import { SearchField } from '@/components/ui/search-field';
import type { DirectoryEntry } from '@/lib/contacts/contact-directory';
import { searchEntries } from '@/lib/search/search-entries';
import { formatPersonCount } from '@/lib/text/format-count';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

interface PersonListProps {
  /** Everyone who can be listed, before the search. */
  entries: readonly DirectoryEntry[];
  search: SearchQuery;
  /** Returns the `PersonRow` of the entry with `id`. */
  renderRow: (id: string) => ReactElement | null;
}

/** A search field above a virtualized list of people. Its sheet needs `shrinksForKeyboard`. */
export function PersonList({ entries, search, renderRow }: PersonListProps) {
  const results = searchEntries(entries, search.query);
  return (
    <View style={personListStyles.container}>
      <SearchField
        placeholder={`Search ${formatPersonCount(entries.length)}`}
        value={search.text}
        onChangeText={search.setText}
      />
      {results.length === 0 ? (
        <NoSearchResults query={search.query} />
      ) : (
        <Panel style={personListStyles.panel}>
          <FlashList
            // A new query starts at the top of its results.
            key={search.query}
            data={results}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => renderRow(item.id)}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </Panel>
      )}
    </View>
  );
}

export const personListStyles = StyleSheet.create({
  container: {
    flex: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  panel: { flex: 1 },
});
