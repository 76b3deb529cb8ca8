import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IndexChips } from '@/components/contact-index/index-chips';
import {
  IndexHeader,
  SelectionHeader,
} from '@/components/contact-index/index-header';
import { IndexList } from '@/components/contact-index/index-list';
import { NoListedContacts } from '@/components/contact-index/no-listed-contacts';
import { SelectionBar } from '@/components/contact-index/selection-bar';
import {
  useListedEntries,
  type IndexFilters,
} from '@/components/contact-index/use-listed-entries';
import { useSelection } from '@/components/contact-index/use-selection';
import { NoContacts } from '@/components/person-list/no-contacts';
import { useSearchQuery } from '@/components/person-list/use-search-query';
import { SearchField } from '@/components/ui/search-field';
import { TabScreen } from '@/components/ui/tab-screen';
import { useApplicationState } from '@/lib/state/application-context';
import { useDirectoryEntries } from '@/lib/state/use-directory';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

const NO_FILTERS: IndexFilters = {
  isUnpinnedOnly: false,
  isBirthdaysOnly: false,
};

function IndexContent() {
  // An import commits many batches, and the list beneath it need not render for each.
  const entries = useDeferredValue(useDirectoryEntries());
  const { text, setText, query } = useSearchQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const listedEntries = useListedEntries(entries, query, filters);
  const selection = useSelection(entries, listedEntries);
  const [selectionBarHeight, setSelectionBarHeight] = useState(0);

  return (
    <TabScreen toastOffset={selection.isActive ? selectionBarHeight : 0}>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <IndexHeader
          totalCount={entries.length}
          listedCount={listedEntries.length}
          onSelectSeveral={selection.enterMode}
        />
      )}
      {entries.length === 0 ? (
        <NoContacts />
      ) : (
        <>
          <SearchField
            placeholder="Names, jobs, numbers, notes"
            value={text}
            onChangeText={setText}
            style={styles.searchField}
          />
          <IndexChips
            filters={filters}
            onChangeFilters={setFilters}
            selection={selection}
          />
          {listedEntries.length === 0 ? (
            <NoListedContacts
              entries={entries}
              query={query}
              filters={filters}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
          ) : (
            <IndexList
              // A new query or filter starts at the top of its results.
              key={JSON.stringify([query, filters])}
              entries={listedEntries}
              query={query}
              showsBirthdays={filters.isBirthdaysOnly}
              isUnpinnedOnly={filters.isUnpinnedOnly}
              checkedIds={selection.checkedIds}
              onSetChecked={selection.setChecked}
            />
          )}
        </>
      )}
      {selection.isActive && (
        <View
          onLayout={({ nativeEvent }) =>
            setSelectionBarHeight(nativeEvent.layout.height)
          }
        >
          <SelectionBar selection={selection} />
        </View>
      )}
    </TabScreen>
  );
}

export function ContactIndexScreen() {
  const hasContacts = useApplicationState((state) => state.contacts.size > 0);
  // The key resets the search and the filters, which would hide the next first contact.
  return <IndexContent key={String(hasContacts)} />;
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_MARGIN, marginTop: 4 },
});
