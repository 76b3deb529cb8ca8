import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { IndexRow } from '@/components/contact-index/index-row';
import { LetterRail } from '@/components/contact-index/letter-rail';
import { SectionDivider } from '@/components/contact-index/section-divider';
import type { ListedEntry } from '@/components/contact-index/use-listed-entries';
import { useRowHandlers } from '@/components/contact-index/use-row-handlers';
import { useSectionScroll } from '@/components/contact-index/use-section-scroll';
import type { Selection } from '@/components/contact-index/use-selection';
import {
  createSectionRows,
  type SectionRow,
} from '@/lib/contacts/section-rows';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

/**
 * FlashList keeps the first visible key in position when the data changes. A constant
 * first key keeps the list at its top when a section is inserted there.
 */
function getRowKey(row: SectionRow, index: number): string {
  return index === 0 ? 'first-row' : row.key;
}

function getRowType(row: SectionRow): string {
  return row.type;
}

interface IndexListProps {
  entries: readonly ListedEntry[];
  query: string;
  showsBirthdays: boolean;
  /** Pinning a person then removes their row. */
  isUnpinnedOnly: boolean;
  checkedIds: Selection['checkedIds'];
  onSetChecked: Selection['setChecked'];
}

export function IndexList({
  entries,
  query,
  showsBirthdays,
  isUnpinnedOnly,
  checkedIds,
  onSetChecked,
}: IndexListProps) {
  const { rows, sections } = createSectionRows(entries);
  const { listRef, currentSectionIndex, scrollToSection, handleScroll } =
    useSectionScroll(sections);
  const rowHandlers = useRowHandlers(onSetChecked, isUnpinnedOnly);
  const hasRail = query === '' && !showsBirthdays && sections.length > 1;

  function renderRow({ item, target }: ListRenderItemInfo<SectionRow>) {
    return (
      <View style={[styles.row, hasRail && styles.rowBesideRail]}>
        {item.type === 'section' ? (
          <SectionDivider
            title={item.letter}
            sectionIndex={item.sectionIndex}
            isSticky={target === 'StickyHeader'}
          />
        ) : (
          <IndexRow
            id={item.id}
            query={query}
            showsBirthday={showsBirthdays}
            isChecked={checkedIds?.has(item.id)}
            {...rowHandlers}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        stickyHeaderIndices={sections.map(({ rowIndex }) => rowIndex)}
        onScroll={handleScroll}
        showsVerticalScrollIndicator={!hasRail}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {hasRail && (
        <LetterRail
          letters={sections.map(({ letter }) => letter)}
          currentIndex={currentSectionIndex}
          onSelect={scrollToSection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: 6 },
  // Lets the last row scroll clear of a toast.
  content: { paddingBottom: 72 },
  // On each row, because a sticky header ignores the padding of the content.
  row: { paddingHorizontal: SCREEN_MARGIN },
  rowBesideRail: { paddingRight: 38 },
});
