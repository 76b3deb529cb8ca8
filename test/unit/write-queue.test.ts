import {
  deleteContacts,
  updateContactDetails,
} from '@/lib/state/actions/contact-actions';
import { eraseAllData } from '@/lib/state/actions/data-actions';
import { saveMemo } from '@/lib/state/actions/memo-actions';
import { setAppearance } from '@/lib/state/actions/settings-actions';
import {
  getContact,
  getToastMessages,
  pressToastAction,
} from '@/test/support/application-fixtures';
import { buildContact, buildMemo } from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildContact();
const memo = buildMemo({ contactId: dana.id });

const loadRecords = () =>
  loadTestApplication({ contacts: [dana], memos: [memo] });

it('starts no write while another is in progress', async () => {
  const { app, store } = await loadRecords();
  const put = jest
    .spyOn(store, 'put')
    .mockReturnValueOnce(new Promise(() => {}));

  updateContactDetails(app, dana.id, { notes: 'First' });
  setAppearance(app, 'dark');
  await new Promise(setImmediate);

  expect(put).toHaveBeenCalledTimes(1);
});

it('combines the edits made during a write into one more write', async () => {
  const { app, store } = await loadRecords();

  for (const notes of ['a', 'ab', 'abc', 'abcd'])
    updateContactDetails(app, dana.id, { notes });
  await app.writeQueue.flush();

  expect(store.writeLog).toHaveLength(2);
  expect(store.getRecords('contacts')).toMatchObject([{ notes: 'abcd' }]);
});

it('writes a restored contact before the memo that refers to it', async () => {
  const { app, store } = await loadRecords();
  deleteContacts(app, [dana.id]);
  await app.writeQueue.flush();
  store.writeLog.length = 0;

  pressToastAction(app, 'Undo');
  await app.writeQueue.flush();

  expect(store.writeLog.map(({ collection }) => collection)).toEqual([
    'contacts',
    'memos',
  ]);
});

it('reports "saving" until the write resolves', async () => {
  const { app } = await loadRecords();

  setAppearance(app, 'dark');
  expect(app.state.getState().saveStatus).toBe('saving');

  await app.writeQueue.flush();
  expect(app.state.getState().saveStatus).toBe('saved');
});

describe('after a failed write', () => {
  async function failEdit() {
    const { app, store } = await loadRecords();
    store.failNextWrite();
    updateContactDetails(app, dana.id, { notes: 'Sails' });
    await app.writeQueue.flush();
    return { app, store };
  }

  it('keeps the edit in memory', async () => {
    const { app } = await failEdit();

    expect(getContact(app, dana.id).notes).toBe('Sails');
  });

  it('shows the toast', async () => {
    const { app } = await failEdit();

    expect(getToastMessages(app)).toEqual(["Couldn't save, try again"]);
  });

  it('stores the edit on Retry', async () => {
    const { app, store } = await failEdit();

    pressToastAction(app, 'Retry');

    expect(store.getRecords('contacts')).toMatchObject([{ notes: 'Sails' }]);
  });

  it('stores the edit with the next write to another collection', async () => {
    const { app, store } = await failEdit();

    saveMemo(app, 'new', { text: 'Call', colour: 'sky' });

    expect(store.getRecords('contacts')).toMatchObject([{ notes: 'Sails' }]);
  });

  it('dismisses the toast once everything is stored', async () => {
    const { app } = await failEdit();

    await app.writeQueue.flush();

    expect(getToastMessages(app)).toEqual([]);
  });

  it('keeps the toast beside a later notice while writes fail', async () => {
    const { app, store } = await failEdit();
    store.failNextWrite();

    deleteContacts(app, [dana.id]);
    await app.writeQueue.flush();

    expect(getToastMessages(app)).toEqual([
      'Dana Ruiz deleted',
      "Couldn't save, try again",
    ]);
  });

  it('discards the unsaved edit on erase', async () => {
    const { app, store } = await failEdit();

    await eraseAllData(app);

    expect(store.writeLog).toEqual([{ operation: 'clear', ids: [] }]);
  });
});
