import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PersonList } from '@/components/person-list/person-list';
import { PersonRow } from '@/components/person-list/person-row';
import { useSearchQuery } from '@/components/person-list/use-search-query';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { useApplicationState } from '@/lib/state/application-context';
import { useDirectoryEntries } from '@/lib/state/use-directory';

interface ContactOptionProps {
  contactId: string;
  query: string;
  isSelected: boolean;
  onPress: () => void;
}

function ContactOption({ contactId, ...rowProps }: ContactOptionProps) {
  const contact = useApplicationState((state) => state.contacts.get(contactId));
  return contact ? (
    <PersonRow role="radio" person={contact} {...rowProps} />
  ) : null;
}

interface MemoContactPickerProps {
  selectedId: string | null;
  onSelect: (contactId: string) => void;
  onBack: () => void;
}

/** The editor's second step. It is not a route, so the form keeps its values. */
export function MemoContactPicker({
  selectedId,
  onSelect,
  onBack,
}: MemoContactPickerProps) {
  const insets = useSafeAreaInsets();
  const entries = useDirectoryEntries();
  const search = useSearchQuery();
  useHardwareBack(onBack);

  return (
    <View style={[styles.picker, { paddingBottom: insets.bottom }]}>
      <SheetHeader title="Link a person" onBack={onBack} />
      {entries.length === 0 ? (
        <EmptyState
          icon={Users}
          colour="sky"
          title="No one to link yet"
          message="Add people on the Board or in the Index. You can link this memo to one of them later."
        >
          <Button title="Back to the memo" onPress={onBack} />
        </EmptyState>
      ) : (
        <PersonList
          entries={entries}
          search={search}
          renderRow={(id) => (
            <ContactOption
              contactId={id}
              query={search.query}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
