import Cake from 'lucide-react-native/icons/cake';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PinOff from 'lucide-react-native/icons/pin-off';
import { ScrollView, StyleSheet } from 'react-native';

import type { IndexFilters } from '@/components/contact-index/use-listed-entries';
import type { Selection } from '@/components/contact-index/use-selection';
import { Chip } from '@/components/ui/chip';
import { useNavigator } from '@/components/ui/use-navigator';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

const FILTER_CHIPS = [
  { name: 'isUnpinnedOnly', title: 'Not on board', icon: PinOff },
  { name: 'isBirthdaysOnly', title: 'Birthdays', icon: Cake },
] as const;

interface IndexChipsProps {
  filters: IndexFilters;
  onChangeFilters: (filters: IndexFilters) => void;
  selection: Selection;
}

export function IndexChips({
  filters,
  onChangeFilters,
  selection,
}: IndexChipsProps) {
  const { openImport } = useNavigator();
  return (
    <ScrollView
      // The first chip depends on the mode, so a change of mode scrolls to the start.
      key={String(selection.isActive)}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // iOS ignores a tap on the status bar if two scroll views accept it.
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {selection.isActive && (
        <Chip
          title="Select all"
          icon={ListChecks}
          isChecked={selection.isAllSelected}
          onPress={selection.toggleAll}
        />
      )}
      {FILTER_CHIPS.map(({ name, title, icon }) => (
        <Chip
          key={name}
          title={title}
          icon={icon}
          isChecked={filters[name]}
          onPress={() =>
            onChangeFilters({ ...filters, [name]: !filters[name] })
          }
        />
      ))}
      {!selection.isActive && (
        <Chip title="Import" icon={Download} onPress={openImport} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 7, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
});
