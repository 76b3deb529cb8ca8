import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ColourSwatches } from '@/components/ui/colour-swatches';
import { ConfirmDialog, Dialog } from '@/components/ui/dialog';
import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNavigator } from '@/components/ui/use-navigator';
import { describeContacts } from '@/lib/contacts/describe-contacts';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import { getContactLabelId, type Label } from '@/lib/labels/label-schema';
import {
  deleteContacts,
  setContactsColour,
} from '@/lib/state/actions/contact-actions';
import { addContactsToLabel } from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectContactsByIds, selectSortedLabels } from '@/lib/state/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

interface SelectionDialogProps {
  /** The selected contacts. */
  ids: readonly string[];
  onComplete: () => void;
  onCancel: () => void;
}

function useContactsDescription(ids: readonly string[]): string {
  return useApplicationState((state) =>
    describeContacts(selectContactsByIds(state, ids)),
  );
}

interface LabelOptionProps extends Omit<SelectionDialogProps, 'onCancel'> {
  label: Label;
}

function LabelOption({ label, ids, onComplete }: LabelOptionProps) {
  const app = useApplication();
  const hasAllContacts = useApplicationState(({ contactLabels }) =>
    ids.every((contactId) =>
      contactLabels.has(getContactLabelId({ contactId, labelId: label.id })),
    ),
  );
  return (
    <Touchable
      disabled={hasAllContacts}
      onPress={() => {
        addContactsToLabel(app, ids, label.id, { hasToast: true });
        onComplete();
      }}
    >
      <Tape colour={label.tapeColour} style={styles.tape}>
        <Text variant="rowName" colour="onPaper" style={styles.labelName}>
          {label.name}
        </Text>
        {hasAllContacts && (
          <Text variant="small" colour="onPaper">
            Already added
          </Text>
        )}
      </Tape>
    </Touchable>
  );
}

export function LabelDialog({ onCancel, ...props }: SelectionDialogProps) {
  const { openNewLabel } = useNavigator();
  const labels = useApplicationState(selectSortedLabels);
  const description = useContactsDescription(props.ids);
  const hasLabels = labels.length > 0;
  return (
    <Dialog
      title={hasLabels ? 'Add to a label' : 'No labels yet'}
      message={
        hasLabels
          ? `Choose a label for ${description}.`
          : `Make one, such as Work or Family, then choose it here for ${description}.`
      }
      onDismiss={onCancel}
    >
      {labels.map((label) => (
        <LabelOption key={label.id} label={label} {...props} />
      ))}
      {/* The dialog stays open beneath the editor, and then lists the new label. */}
      <Button
        title="New label"
        icon={Plus}
        variant={hasLabels ? 'link' : 'primary'}
        onPress={() => openNewLabel()}
      />
      <Button title="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

export function ColourDialog({
  ids,
  onComplete,
  onCancel,
}: SelectionDialogProps) {
  const app = useApplication();
  const description = useContactsDescription(ids);
  const commonColour = useApplicationState((state) => {
    const contacts = selectContactsByIds(state, ids);
    const firstColour = contacts[0]?.colour;
    return contacts.every(({ colour }) => colour === firstColour)
      ? firstColour
      : undefined;
  });
  return (
    <Dialog
      title="Change colour"
      message={`Choose the paper for ${description}.`}
      onDismiss={onCancel}
    >
      <ColourSwatches
        label="Paper colour"
        colours={PAPER_COLOURS}
        selectedColour={commonColour}
        onSelect={(colour) => {
          setContactsColour(app, ids, colour, { hasToast: true });
          onComplete();
        }}
        style={styles.swatches}
      />
      <Button title="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

export function DeleteDialog({
  ids,
  onComplete,
  onCancel,
}: SelectionDialogProps) {
  const app = useApplication();
  const description = useContactsDescription(ids);
  return (
    <ConfirmDialog
      title={`Delete ${description}?`}
      message="They leave the board and their labels. Their memos are kept, and your phone's contacts don’t change."
      confirmTitle="Delete"
      onConfirm={() => {
        deleteContacts(app, ids);
        onComplete();
      }}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  tape: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
  },
  labelName: { flex: 1 },
  swatches: { justifyContent: 'space-between', marginBottom: 8 },
});
