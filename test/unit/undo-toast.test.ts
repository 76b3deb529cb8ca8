import { deleteContacts } from '@/lib/state/actions/contact-actions';
import {
  createLabel,
  deleteLabel,
  removeContactFromLabel,
} from '@/lib/state/actions/label-actions';
import { deleteMemo, saveMemo } from '@/lib/state/actions/memo-actions';
import { unpinContacts } from '@/lib/state/actions/pin-actions';
import {
  getRecordSnapshot,
  getToastMessages,
  pressToastAction,
} from '@/test/support/application-fixtures';
import {
  buildLabel,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildPinnedContact();
const omar = buildPinnedContact({ name: 'Omar Pell' });
const label = buildLabel();
const memo = buildMemo({ contactId: dana.id });

async function loadLinkedRecords() {
  const { app } = await loadTestApplication({
    contacts: [dana, omar],
    labels: [label],
    contactLabels: [{ contactId: dana.id, labelId: label.id }],
    memos: [memo],
  });
  return app;
}

it.each([
  ['Dana Ruiz deleted', (app) => deleteContacts(app, [dana.id])],
  ['2 people deleted', (app) => deleteContacts(app, [dana.id, omar.id])],
  ['Label “Work” deleted', (app) => deleteLabel(app, label.id)],
  ['Memo deleted', (app) => deleteMemo(app, memo.id)],
  ['Dana Ruiz removed from the board', (app) => unpinContacts(app, [dana.id])],
  [
    'Dana Ruiz removed from Work',
    (app) => removeContactFromLabel(app, dana.id, label.id, { hasToast: true }),
  ],
])('restores records and links from the toast "%s"', async (message, run) => {
  const app = await loadLinkedRecords();
  const expectedRecords = getRecordSnapshot(app);
  run(app);
  expect(getToastMessages(app)).toEqual([message]);

  pressToastAction(app, 'Undo');

  expect(getRecordSnapshot(app)).toEqual(expectedRecords);
});

it('keeps a memo link that was changed after the deletion', async () => {
  const app = await loadLinkedRecords();
  deleteContacts(app, [dana.id]);
  saveMemo(app, memo.id, { ...memo, contactId: omar.id });

  pressToastAction(app, 'Undo');

  expect(getRecordSnapshot(app).memos[memo.id]?.contactId).toBe(omar.id);
});

it('keeps the Undo toast when a deletion is repeated', async () => {
  const app = await loadLinkedRecords();
  deleteContacts(app, [dana.id]);

  deleteContacts(app, [dana.id]);

  expect(getToastMessages(app)).toEqual(['Dana Ruiz deleted']);
});

it('refuses to restore a label whose name is in use', async () => {
  const app = await loadLinkedRecords();
  deleteLabel(app, label.id);
  createLabel(app, { name: 'WORK', tapeColour: 'grey' });

  pressToastAction(app, 'Undo');

  expect(app.state.getState().labels.has(label.id)).toBe(false);
  expect(getToastMessages(app)).toEqual([
    'You already have a label called “Work”',
  ]);
});
