import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabelHeading } from '@/components/labels/label-heading';
import { LabelNotFoundScreen } from '@/components/labels/label-not-found-screen';
import { NoContacts } from '@/components/person-list/no-contacts';
import { PersonList } from '@/components/person-list/person-list';
import { PersonRow } from '@/components/person-list/person-row';
import { useSearchQuery } from '@/components/person-list/use-search-query';
import { SheetHeader } from '@/components/ui/sheet-header';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { useNavigator } from '@/components/ui/use-navigator';
import {
  getContactLabelId,
  type ContactLabel,
} from '@/lib/labels/label-schema';
import {
  addContactsToLabel,
  removeContactFromLabel,
} from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { useDirectoryEntries } from '@/lib/state/use-directory';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

function ChecklistRow({
  contactId,
  labelId,
  query,
}: ContactLabel & { query: string }) {
  const app = useApplication();
  const contact = useApplicationState((state) => state.contacts.get(contactId));
  const hasLabel = useApplicationState((state) =>
    state.contactLabels.has(getContactLabelId({ contactId, labelId })),
  );
  if (!contact) return null;
  return (
    <PersonRow
      person={contact}
      query={query}
      isSelected={hasLabel}
      onPress={() =>
        hasLabel
          ? removeContactFromLabel(app, contactId, labelId)
          : addContactsToLabel(app, [contactId], labelId)
      }
    />
  );
}

/** A checklist of every contact. Each tap is stored at once. */
export function LabelPeopleScreen({ labelId }: { labelId: string }) {
  const insets = useSafeAreaInsets();
  const { closeScreen } = useNavigator();
  const label = useApplicationState((state) => state.labels.get(labelId));
  const entries = useDirectoryEntries();
  const search = useSearchQuery();
  if (!label) return <LabelNotFoundScreen />;

  return (
    <SheetScreen shrinksForKeyboard>
      <SheetHeader
        title="Add people"
        action={{ title: 'Done', onPress: closeScreen }}
      />
      <View style={styles.heading}>
        <LabelHeading label={label} />
      </View>
      <View style={[styles.content, { paddingBottom: insets.bottom }]}>
        {entries.length === 0 ? (
          <NoContacts />
        ) : (
          <PersonList
            entries={entries}
            search={search}
            renderRow={(contactId) => (
              <ChecklistRow
                contactId={contactId}
                labelId={labelId}
                query={search.query}
              />
            )}
          />
        )}
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 14,
  },
  content: { flex: 1 },
});
