import {
  deleteMemo,
  saveMemo,
  setMemoDone,
} from '@/lib/state/actions/memo-actions';
import {
  selectContactMemos,
  selectDoneMemos,
  selectOpenMemos,
} from '@/lib/state/selectors';
import { pressToastAction } from '@/test/support/application-fixtures';
import { buildContact, buildMemo } from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildContact();
const olderMemo = buildMemo({ contactId: dana.id });
const newerMemo = buildMemo({
  contactId: dana.id,
  createdAt: '2026-06-01T00:00:00.000Z',
});

async function loadMemos() {
  const memos = [olderMemo, newerMemo];
  return (await loadTestApplication({ contacts: [dana], memos })).app;
}

const getMemo = (app, id) => app.state.getState().memos.get(id);

it.each([
  ['trims text and keeps line breaks', ' Call\r\nDana ', 'Call\nDana'],
  ['truncates text at 500 characters', 'a'.repeat(501), 'a'.repeat(500)],
  ['keeps the stored text when the new text is blank', ' ', olderMemo.text],
])('%s', async (_, text, expectedText) => {
  const app = await loadMemos();

  saveMemo(app, olderMemo.id, { ...olderMemo, text });

  expect(getMemo(app, olderMemo.id).text).toBe(expectedText);
});

it('saves a memo without its link when the contact is missing', async () => {
  const app = await loadMemos();

  saveMemo(app, 'new', { text: 'Call', colour: 'sky', contactId: 'missing' });

  expect(getMemo(app, 'new').contactId).toBeUndefined();
});

it('keeps a memo done when it is edited', async () => {
  const app = await loadMemos();
  setMemoDone(app, olderMemo.id, true);

  saveMemo(app, olderMemo.id, { text: 'Call', colour: 'sky' });

  expect(getMemo(app, olderMemo.id).done).toBe(true);
});

it('clears doneAt when a memo is unchecked', async () => {
  const app = await loadMemos();
  setMemoDone(app, olderMemo.id, true);

  setMemoDone(app, olderMemo.id, false);

  expect(getMemo(app, olderMemo.id).doneAt).toBeUndefined();
});

it('sorts open memos by createdAt, newest first', async () => {
  const app = await loadMemos();

  expect(selectOpenMemos(app.state.getState())).toEqual([newerMemo, olderMemo]);
});

it('sorts done memos by doneAt, newest first', async () => {
  const app = await loadMemos();

  setMemoDone(app, newerMemo.id, true);
  setMemoDone(app, olderMemo.id, true);

  expect(selectDoneMemos(app.state.getState())).toMatchObject([
    { id: olderMemo.id },
    { id: newerMemo.id },
  ]);
});

it("returns a restored memo to its index among the contact's memos", async () => {
  const app = await loadMemos();
  deleteMemo(app, olderMemo.id);

  pressToastAction(app, 'Undo');

  expect(selectContactMemos(app.state.getState(), dana.id)).toEqual([
    olderMemo,
    newerMemo,
  ]);
});
