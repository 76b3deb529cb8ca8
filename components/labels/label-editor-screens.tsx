import { LabelForm } from '@/components/labels/label-form';
import { LabelNotFoundScreen } from '@/components/labels/label-not-found-screen';
import { getLeastUsedTapeColour } from '@/lib/labels/label-suggestions';
import {
  addContactsToLabel,
  createLabel,
  updateLabel,
  type LabelFields,
} from '@/lib/state/actions/label-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import {
  selectLabelContactCount,
  selectSortedLabels,
} from '@/lib/state/selectors';

/** The new label is applied to `contactId`, if given. */
export function NewLabelScreen({ contactId }: { contactId?: string }) {
  const app = useApplication();
  const labels = useApplicationState(selectSortedLabels);

  function saveLabel(fields: LabelFields): boolean {
    const label = createLabel(app, fields);
    if (label && contactId) addContactsToLabel(app, [contactId], label.id);
    return label !== undefined;
  }

  return (
    <LabelForm
      title="New label"
      defaultValues={{ name: '', tapeColour: getLeastUsedTapeColour(labels) }}
      otherLabels={labels}
      contactCount={contactId ? 1 : 0}
      onSave={saveLabel}
    />
  );
}

export function EditLabelScreen({ labelId }: { labelId: string }) {
  const app = useApplication();
  const labels = useApplicationState(selectSortedLabels);
  const contactCount = useApplicationState((state) =>
    selectLabelContactCount(state, labelId),
  );
  const label = labels.find(({ id }) => id === labelId);
  if (!label) return <LabelNotFoundScreen />;

  return (
    <LabelForm
      title="Edit label"
      defaultValues={{ name: label.name, tapeColour: label.tapeColour }}
      otherLabels={labels.filter((other) => other !== label)}
      contactCount={contactCount}
      onSave={(fields) => updateLabel(app, labelId, fields)}
    />
  );
}
