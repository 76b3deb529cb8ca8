import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildContact,
  buildMemo,
  buildMemos,
} from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const DANA = buildContact({ name: 'Dana Ruiz' });
const ZOE = buildContact({ name: 'Zoë Lindqvist' });
const MEMO = buildMemo({ text: 'Send the plan', contactId: DANA.id });

function renderNewMemo(query = '') {
  return renderApp({
    url: `/memo/new${query}`,
    records: { contacts: [DANA, ZOE] },
  });
}

function renderExistingMemo() {
  return renderApp({
    url: `/memo/${MEMO.id}`,
    records: { contacts: [DANA, ZOE], memos: [MEMO] },
  });
}

describe('a new memo', () => {
  it('is stored with its text and colour', async () => {
    const { store } = await renderNewMemo();
    await typeText('Memo text', '  Buy stamps\n');
    await press('radio', 'Mint');
    await press('button', 'Save');
    expect(store.getRecords('memos')).toMatchObject([
      { text: 'Buy stamps', colour: 'mint', done: false },
    ]);
  });

  it('starts with the next colour in the rotation', async () => {
    await renderApp({ url: '/memo/new', records: { memos: [buildMemo()] } });
    expect(screen.getByRole('radio', { name: 'Coral' })).toBeChecked();
  });

  it.each(['', ' \n ', '\u200b'])(
    'shows an error for the blank text %j',
    async (text) => {
      await renderNewMemo();
      await typeText('Memo text', text);
      await press('button', 'Save');
      expect(
        screen.getByText('Write something on the memo first'),
      ).toBeVisible();
    },
  );

  it('stops the text at 500 characters', async () => {
    await renderNewMemo();
    await typeText('Memo text', 'a'.repeat(600));
    expect(screen.getByText('500/500')).toBeVisible();
  });

  it('is stored once after a double tap on Save', async () => {
    const { store } = await renderNewMemo();
    await typeText('Memo text', 'Buy stamps');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(store.getRecords('memos')).toHaveLength(1);
  });

  it('keeps its text at the memo limit', async () => {
    const memos = buildMemos(10_000);
    await renderApp({ url: '/memo/new', records: { memos } });
    await typeText('Memo text', 'One more');
    await press('button', 'Save');
    expect(
      screen.getByText('Pinfolk holds up to 10,000 memos'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo text')).toHaveDisplayValue('One more');
  });
});

describe('an existing memo', () => {
  it('opens from the grid and shows the saved text there', async () => {
    await renderApp({ url: '/memos', records: { memos: [buildMemo()] } });
    await press('button', 'Buy stamps');
    await typeText('Memo text', 'Buy envelopes');
    await press('button', 'Save');
    expect(screen.getByRole('button', { name: 'Buy envelopes' })).toBeVisible();
  });

  it('is deleted without confirmation of unsaved changes', async () => {
    const { store, getPathname } = await renderExistingMemo();
    await typeText('Memo text', 'Changed');
    await press('button', 'Delete memo');
    expect(store.getRecords('memos')).toEqual([]);
    expect(getPathname()).toBe('/');
  });

  it('shows a message when its id is unknown', async () => {
    await renderApp({ url: '/memo/unknown' });
    expect(
      screen.getByRole('heading', { name: 'This memo is gone' }),
    ).toBeVisible();
  });
});

describe('the linked person', () => {
  it('comes from the contactId parameter', async () => {
    await renderNewMemo(`?contactId=${DANA.id}`);
    expect(
      screen.getByRole('button', { name: 'Unlink Dana Ruiz' }),
    ).toBeVisible();
  });

  it('is absent when the contactId parameter is unknown', async () => {
    await renderNewMemo('?contactId=unknown');
    expect(screen.getByRole('button', { name: 'Link a person' })).toBeVisible();
  });

  it('is chosen from search results without losing the text', async () => {
    const { store } = await renderNewMemo();
    await typeText('Memo text', 'Regatta entry');
    await press('button', 'Link a person');
    await typeText('Search', 'zoe');
    await advanceTime(200);
    await press('radio', /Lindqvist/);
    await press('button', 'Save');
    expect(store.getRecords('memos')).toMatchObject([
      { text: 'Regatta entry', contactId: ZOE.id },
    ]);
  });

  it('can be unlinked', async () => {
    const { store } = await renderExistingMemo();
    await press('button', 'Unlink Dana Ruiz');
    await press('button', 'Save');
    expect(store.getRecords('memos')[0]!.contactId).toBeUndefined();
  });

  it('has an empty state when there are no contacts', async () => {
    await renderApp({ url: '/memo/new' });
    await press('button', 'Link a person');
    expect(
      screen.getByRole('heading', { name: 'No one to link yet' }),
    ).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('returns from the picker to the form on hardware Back', async () => {
      const { pressHardwareBack } = await renderNewMemo();
      await press('button', 'Link a person');
      await pressHardwareBack();
      expect(screen.getByRole('heading', { name: 'New memo' })).toBeVisible();
    });
  }
});

describe('unsaved text', () => {
  it('requires confirmation on Close', async () => {
    await renderNewMemo();
    await typeText('Memo text', 'Buy stamps');
    await press('button', 'Close');
    expect(
      screen.getByRole('heading', { name: 'Discard changes?' }),
    ).toBeOnTheScreen();
  });

  it('persists when the process is terminated in the background', async () => {
    const { setAppState, restart } = await renderNewMemo();
    await typeText('Memo text', 'Buy stamps');
    await setAppState('background');
    await restart('/memos');
    expect(screen.getByRole('checkbox', { name: 'Buy stamps' })).toBeVisible();
  });

  it('creates one memo when it is saved after the background', async () => {
    const { store, setAppState } = await renderNewMemo();
    await typeText('Memo text', 'Buy stamps');
    await setAppState('background');
    await setAppState('active');
    await press('button', 'Save');
    expect(store.getRecords('memos')).toMatchObject([{ text: 'Buy stamps' }]);
  });

  it.each([
    ['a new memo', renderNewMemo, []],
    ['an existing memo', renderExistingMemo, [MEMO]],
  ])(
    'of %s can be discarded after the background',
    async (_, renderEditor, expectedMemos) => {
      const { store, setAppState } = await renderEditor();
      await typeText('Memo text', 'Changed');
      await setAppState('inactive');
      await setAppState('background');
      await setAppState('active');
      await press('button', 'Close');
      await press('button', 'Discard');
      expect(store.getRecords('memos')).toEqual(expectedMemos);
    },
  );
});
