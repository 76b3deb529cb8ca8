import {
  addContactsToLabel,
  createLabel,
  deleteLabel,
  moveLabel,
  updateLabel,
} from '@/lib/state/actions/label-actions';
import {
  selectContactLabels,
  selectLabelContactIds,
  selectSortedLabels,
} from '@/lib/state/selectors';
import {
  getToastMessages,
  pressToastAction,
} from '@/test/support/application-fixtures';
import { buildContact, buildLabel } from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const work = buildLabel({ name: 'Work', order: 0 });
const family = buildLabel({ name: 'Family', order: 1 });
const friends = buildLabel({ name: 'Friends', order: 2 });
const dana = buildContact();
const omar = buildContact({ name: 'Omar Pell' });

async function loadLabels() {
  const { app } = await loadTestApplication({
    contacts: [dana, omar],
    labels: [friends, work, family],
    contactLabels: [{ contactId: dana.id, labelId: family.id }],
  });
  return app;
}

const getLabelNames = (app) =>
  selectSortedLabels(app.state.getState()).map(({ name }) => name);

it('appends a new label with its whitespace collapsed', async () => {
  const app = await loadLabels();

  createLabel(app, { name: '  Follow \n up ', tapeColour: 'kraft' });

  expect(getLabelNames(app).at(-1)).toBe('Follow up');
});

it('refuses a blank name', async () => {
  const app = await loadLabels();

  expect(createLabel(app, { name: '  ', tapeColour: 'sky' })).toBeUndefined();
});

it.each([
  ['creation', (app, fields) => createLabel(app, fields)],
  ['renaming', (app, fields) => updateLabel(app, family.id, fields)],
])('refuses a name that differs only in case on %s', async (_, saveLabel) => {
  const app = await loadLabels();

  saveLabel(app, { name: 'wORK', tapeColour: 'sky' });

  expect(getLabelNames(app)).toEqual(['Work', 'Family', 'Friends']);
  expect(getToastMessages(app)).toEqual([
    'You already have a label called “wORK”',
  ]);
});

it('lets a label change the case of its own name', async () => {
  const app = await loadLabels();

  updateLabel(app, work.id, { ...work, name: 'WORK' });

  expect(getLabelNames(app)[0]).toBe('WORK');
});

it.each([
  [0, 2, ['Family', 'Friends', 'Work']],
  [2, 0, ['Friends', 'Work', 'Family']],
  [0, -1, ['Work', 'Family', 'Friends']],
  [1, 9, ['Work', 'Friends', 'Family']],
  [-1, 0, ['Work', 'Family', 'Friends']],
])('moves index %i to index %i', async (fromIndex, toIndex, expectedNames) => {
  const app = await loadLabels();

  moveLabel(app, fromIndex, toIndex);

  expect(getLabelNames(app)).toEqual(expectedNames);
});

it('lists a restored label before a newer label of the same order', async () => {
  const app = await loadLabels();
  deleteLabel(app, friends.id);
  createLabel(app, { name: 'Choir', tapeColour: 'sky' });

  pressToastAction(app, 'Undo');

  expect(getLabelNames(app)).toEqual(['Work', 'Family', 'Friends', 'Choir']);
});

it('deletes the links of a deleted label and keeps its contacts', async () => {
  const app = await loadLabels();

  deleteLabel(app, family.id);

  const { contactLabels, contacts } = app.state.getState();
  expect(contactLabels.size).toBe(0);
  expect([...contacts.values()]).toEqual([dana, omar]);
});

it('links only existing contacts, each once', async () => {
  const app = await loadLabels();

  addContactsToLabel(app, [dana.id, omar.id, 'missing'], family.id);

  expect(selectLabelContactIds(app.state.getState(), family.id)).toEqual([
    dana.id,
    omar.id,
  ]);
});

it("lists a contact's labels in label order", async () => {
  const app = await loadLabels();

  addContactsToLabel(app, [dana.id], work.id);

  expect(selectContactLabels(app.state.getState(), dana.id)).toEqual([
    work,
    family,
  ]);
});
