import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildContact, buildMemo } from '@/test/support/record-factories';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
} from '@/test/support/render-app';

const ANIMATION_TIMEOUT_MS = 600;
const MID_FOLD_MS = 100;
const MID_SHRINK_MS = 350;

const CONTACT = buildContact();
const OPEN_MEMOS = [
  buildMemo({ text: 'Buy stamps', createdAt: '2026-01-03T00:00:00.000Z' }),
  buildMemo({
    text: 'Send the plan',
    createdAt: '2026-01-02T00:00:00.000Z',
    contactId: CONTACT.id,
  }),
  buildMemo({ text: 'Order flowers' }),
];
const DONE_MEMOS = [
  buildMemo({
    text: 'Pay the invoice',
    done: true,
    doneAt: '2026-02-02T00:00:00.000Z',
  }),
  buildMemo({
    text: 'Return the ladder',
    done: true,
    doneAt: '2026-02-01T00:00:00.000Z',
  }),
];

function renderMemos(memos = OPEN_MEMOS) {
  return renderApp({ url: '/memos', records: { contacts: [CONTACT], memos } });
}

function getCheckboxLabels(checked: boolean) {
  return screen
    .queryAllByRole('checkbox', { checked })
    .map(({ props }) => props.accessibilityLabel);
}

describe('the grid', () => {
  it('shows "No memos" when there are none', async () => {
    await renderMemos([]);
    expect(screen.getByRole('heading', { name: 'No memos' })).toBeVisible();
  });

  it('shows "All done" when every memo is done', async () => {
    await renderMemos(DONE_MEMOS);
    expect(screen.getByRole('heading', { name: 'All done' })).toBeVisible();
  });

  it('lists only the open memos, newest first', async () => {
    await renderMemos([...DONE_MEMOS, ...OPEN_MEMOS]);
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
    expect(getCheckboxLabels(false)).toEqual([
      'Buy stamps',
      'Send the plan',
      'Order flowers',
    ]);
  });

  it("shows the linked person's name", async () => {
    await renderMemos();
    expect(screen.getByText('Dana Ruiz')).toBeVisible();
  });
});

describe('checking a memo', () => {
  it('stores the memo as done before the animation ends', async () => {
    const { store } = await renderMemos();
    await press('checkbox', 'Buy stamps');
    expect(store.getRecords('memos')[0]).toMatchObject({
      done: true,
      doneAt: expect.any(String),
    });
    expect(getCheckboxLabels(true)).toEqual(['Buy stamps']);
  });

  it('plays the success haptic', async () => {
    const { services } = await renderMemos();
    await press('checkbox', 'Buy stamps');
    expect(services.playHaptic).toHaveBeenCalledWith('success');
  });

  it('unmounts the memo after the animation', async () => {
    await renderMemos();
    await press('checkbox', 'Buy stamps');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(
      screen.queryByText('Buy stamps', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('removes each of several memos checked during one animation', async () => {
    await renderMemos();
    await press('checkbox', 'Buy stamps');
    await advanceTime(MID_FOLD_MS);
    await press('checkbox', 'Order flowers');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(getCheckboxLabels(false)).toEqual(['Send the plan']);
  });

  it('keeps a memo that is unchecked during the fold animation', async () => {
    const { store } = await renderMemos();
    await press('checkbox', 'Buy stamps');
    await advanceTime(MID_FOLD_MS);
    await press('checkbox', 'Buy stamps');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(getCheckboxLabels(false)).toContain('Buy stamps');
    expect(store.getRecords('memos')[0]!.done).toBe(false);
  });

  it('restores a memo that is unchecked in the drawer during the shrink animation', async () => {
    await renderMemos();
    await press('button', 'Done (0)');
    await press('checkbox', 'Buy stamps');
    await advanceTime(MID_SHRINK_MS);
    await press('checkbox', 'Buy stamps');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(getCheckboxLabels(false)).toContain('Buy stamps');
  });

  it('completes when the tab changes during the fold animation', async () => {
    await renderMemos();
    await press('checkbox', 'Buy stamps');
    await openTab('Labels');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    await openTab('Memos');
    expect(screen.getByRole('button', { name: 'Done (1)' })).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: 'Buy stamps' })).toBeNull();
  });
});

describe('the Done drawer', () => {
  async function renderExpandedDrawer() {
    const view = await renderMemos(DONE_MEMOS);
    await press('button', 'Done (2)');
    return view;
  }

  it('starts collapsed', async () => {
    await renderMemos(DONE_MEMOS);
    expect(screen.getByRole('button', { name: 'Done (2)' })).toBeCollapsed();
  });

  it('lists the most recently done memo first', async () => {
    await renderExpandedDrawer();
    expect(getCheckboxLabels(true)).toEqual([
      'Pay the invoice',
      'Return the ladder',
    ]);
  });

  it('returns an unchecked memo to the grid', async () => {
    await renderExpandedDrawer();
    await press('checkbox', 'Return the ladder');
    expect(getCheckboxLabels(false)).toEqual(['Return the ladder']);
  });

  it('deletes a memo', async () => {
    const { store } = await renderExpandedDrawer();
    await press('button', 'Delete Pay the invoice');
    expect(store.getRecords('memos')).toEqual([DONE_MEMOS[1]]);
  });

  it('restores a deleted memo on Undo', async () => {
    const { store } = await renderExpandedDrawer();
    await press('button', 'Delete Pay the invoice');
    await press('button', 'Undo');
    expect(store.getRecords('memos')).toContainEqual(DONE_MEMOS[0]);
  });

  if (Platform.OS === 'android') {
    it('collapses on hardware Back', async () => {
      const { pressHardwareBack } = await renderExpandedDrawer();
      await pressHardwareBack();
      expect(screen.getByRole('button', { name: 'Done (2)' })).toBeCollapsed();
    });
  }

  it('deletes one done memo on a double tap', async () => {
    const memos = ['First', 'Second'].map((text) =>
      buildMemo({ text, done: true }),
    );
    const { store } = await renderApp({ records: { memos }, url: '/memos' });
    await press('button', 'Done (2)');
    await press('button', 'Delete First');
    await press('button', 'Delete Second');
    expect(store.getRecords('memos')).toMatchObject([{ text: 'Second' }]);
  });
});
