import { describeContacts } from '@/lib/contacts/describe-contacts';
import { sanitizeLabelName } from '@/lib/labels/label-name';
import { getContactLabelId, type Label } from '@/lib/labels/label-schema';
import { getTimestamp, type Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';
import { selectContactsByIds, selectSortedLabels } from '@/lib/state/selectors';
import { commitUndoableChanges } from '@/lib/state/undo';

export type LabelFields = Pick<Label, 'name' | 'tapeColour'>;

/** Appends a label. Returns undefined if its name is empty or a rule refused it. */
export function createLabel(
  app: Application,
  fields: LabelFields,
): Label | undefined {
  const label: Label = {
    id: app.services.createId(),
    name: sanitizeLabelName(fields.name),
    tapeColour: fields.tapeColour,
    order: (selectSortedLabels(app.state.getState()).at(-1)?.order ?? -1) + 1,
    createdAt: getTimestamp(app),
  };
  return label.name !== '' && commitChanges(app, { labels: { put: [label] } })
    ? label
    : undefined;
}

/** Returns false if the label is missing, the name is empty or a rule refused it. */
export function updateLabel(
  app: Application,
  labelId: string,
  fields: LabelFields,
): boolean {
  const label = app.state.getState().labels.get(labelId);
  const name = sanitizeLabelName(fields.name);
  if (!label || name === '') return false;
  return (
    commitChanges(app, {
      labels: { put: [{ ...label, name, tapeColour: fields.tapeColour }] },
    }) !== undefined
  );
}

/** Moves the label at `fromIndex` of the sorted labels to `toIndex`. */
export function moveLabel(
  app: Application,
  fromIndex: number,
  toIndex: number,
): void {
  const labels = [...selectSortedLabels(app.state.getState())];
  if (!labels[fromIndex]) return;
  labels.splice(Math.max(0, toIndex), 0, ...labels.splice(fromIndex, 1));
  const put = labels.flatMap((label, order) =>
    label.order === order ? [] : [{ ...label, order }],
  );
  commitChanges(app, { labels: { put } });
}

/** Deletes the label and its links. The contacts stay. */
export function deleteLabel(app: Application, labelId: string): void {
  const label = app.state.getState().labels.get(labelId);
  if (!label) return;
  commitUndoableChanges(
    app,
    { labels: { remove: [labelId] } },
    { message: `Label “${label.name}” deleted` },
  );
}

export function addContactsToLabel(
  app: Application,
  contactIds: readonly string[],
  labelId: string,
  { hasToast = false } = {},
): void {
  const state = app.state.getState();
  const label = state.labels.get(labelId);
  if (!label) return;
  const contacts = selectContactsByIds(state, contactIds).filter(
    ({ id }) =>
      !state.contactLabels.has(getContactLabelId({ contactId: id, labelId })),
  );
  commitUndoableChanges(
    app,
    {
      contactLabels: {
        put: contacts.map(({ id }) => ({ contactId: id, labelId })),
      },
    },
    {
      message: hasToast
        ? `${describeContacts(contacts)} added to ${label.name}`
        : undefined,
    },
  );
}

export function removeContactFromLabel(
  app: Application,
  contactId: string,
  labelId: string,
  { hasToast = false } = {},
): void {
  const { contacts, labels } = app.state.getState();
  const contact = contacts.get(contactId);
  const label = labels.get(labelId);
  if (!contact || !label) return;
  commitUndoableChanges(
    app,
    { contactLabels: { remove: [getContactLabelId({ contactId, labelId })] } },
    {
      message: hasToast
        ? `${contact.name} removed from ${label.name}`
        : undefined,
    },
  );
}
