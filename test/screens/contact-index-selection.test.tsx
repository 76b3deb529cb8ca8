import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderIndex, searchIndex } from '@/test/support/contact-index-driver';
import type { MemoryStore } from '@/test/support/memory-store';
import {
  buildContact,
  buildLabel,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  getHeading,
  performAccessibilityAction,
  press,
} from '@/test/support/render-app';

const asa = buildContact({ name: 'Åsa Berg' });
const dana = buildPinnedContact({ name: 'Dana Ruiz' });
const kenji = buildPinnedContact({ name: 'Kenji Mori' });
const noor = buildContact({ name: 'Noor Haddad' });
const contacts = [asa, dana, kenji, noor];
const work = buildLabel({ name: 'Work' });

async function renderSelection(
  records: Parameters<typeof renderIndex>[0] = { contacts, labels: [work] },
) {
  const view = await renderIndex(records);
  await press('button', 'More options');
  await press('button', 'Select several');
  return view;
}

async function pressInOrder(steps: string[][]) {
  for (const [role, name] of steps) await press(role!, name!);
}

function getStoredSummary(store: MemoryStore) {
  return {
    contacts: store
      .getRecords('contacts')
      .map(({ id, pinned, colour }) => ({ id, pinned, colour })),
    contactLabels: store.getRecords('contactLabels'),
  };
}

describe('the selection mode', () => {
  it('starts with the row that is long-pressed', async () => {
    await renderIndex({ contacts });
    fireEvent(screen.getByRole('button', { name: /^Dana Ruiz/ }), 'longPress');
    expect(screen.getByRole('checkbox', { name: /^Dana Ruiz/ })).toBeChecked();
  });

  it('starts from the accessibility action of a row', async () => {
    await renderIndex({ contacts });
    await performAccessibilityAction(
      screen.getByRole('button', { name: /^Dana Ruiz/ }),
      'longpress',
    );
    expect(getHeading('1 selected')).toBeVisible();
  });

  it('ends with Done', async () => {
    await renderSelection();
    await press('button', 'Done');
    expect(getHeading('Index')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('ends with hardware Back', async () => {
      const { pressHardwareBack } = await renderSelection();
      await pressHardwareBack();
      expect(getHeading('Index')).toBeVisible();
    });

    it('continues when hardware Back closes a dialog', async () => {
      const { pressHardwareBack } = await renderSelection();
      await press('checkbox', 'Select all');
      await press('button', 'Delete');
      await pressHardwareBack();
      expect(getHeading('4 selected')).toBeVisible();
    });
  }

  it.each(['Pin', 'Unpin', 'Label', 'Colour', 'Delete'])(
    'disables %s while the selection is empty',
    async (name) => {
      await renderSelection();
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});

describe('Select all', () => {
  it('selects only the people who are listed', async () => {
    await renderSelection();
    await press('checkbox', 'Not on board');
    await press('checkbox', 'Select all');
    await press('checkbox', 'Not on board');
    expect(getHeading('2 selected')).toBeVisible();
  });

  it('clears the selection on a second press', async () => {
    await renderSelection();
    await press('checkbox', 'Select all');
    await press('checkbox', 'Select all');
    expect(getHeading('Select people')).toBeVisible();
  });
});

describe('a selected person whom the search hides', () => {
  async function renderHiddenSelection() {
    const view = await renderSelection();
    await press('checkbox', /^Dana Ruiz/);
    await searchIndex('noor');
    await press('checkbox', /^Noor Haddad/);
    return view;
  }

  it('is counted separately', async () => {
    await renderHiddenSelection();
    expect(getHeading('1 selected')).toBeVisible();
    expect(screen.getByText(/^1 more is hidden/)).toBeVisible();
  });

  it('is excluded from an action', async () => {
    const { store } = await renderHiddenSelection();
    await press('button', 'Delete');
    await press('button', 'Delete');
    expect(store.getRecords('contacts')).toEqual([asa, dana, kenji]);
  });

  it('is selected again when the search is cleared', async () => {
    await renderHiddenSelection();
    await press('button', 'Clear search');
    expect(getHeading('2 selected')).toBeVisible();
  });
});

describe.each([
  {
    action: 'Pin',
    steps: [],
    write: { operation: 'put', collection: 'contacts' },
    count: 2,
  },
  {
    action: 'Unpin',
    steps: [],
    write: { operation: 'put', collection: 'contacts' },
    count: 2,
  },
  {
    action: 'Label',
    steps: [['button', 'Work']],
    write: { operation: 'put', collection: 'contactLabels' },
    count: 4,
  },
  {
    action: 'Colour',
    steps: [['radio', 'Mint']],
    write: { operation: 'put', collection: 'contacts' },
    count: 4,
  },
  {
    action: 'Delete',
    steps: [['button', 'Delete']],
    write: { operation: 'remove', collection: 'contacts' },
    count: 4,
  },
])('$action on all contacts', ({ action, steps, write, count }) => {
  const applyAction = () =>
    pressInOrder([['checkbox', 'Select all'], ['button', action], ...steps]);

  it('is one batch write', async () => {
    const { store } = await renderSelection();
    await applyAction();
    const recordWrites = store.writeLog.filter(
      ({ collection }) => collection !== 'settings',
    );
    expect(recordWrites).toMatchObject([
      { ...write, ids: Array(count).fill(expect.any(String)) },
    ]);
  });

  it('is one undo step', async () => {
    const { store } = await renderSelection();
    const expected = getStoredSummary(store);
    await applyAction();
    await press('button', 'Undo');
    expect(getStoredSummary(store)).toEqual(expected);
  });

  it('ends the mode', async () => {
    await renderSelection();
    await applyAction();
    expect(getHeading('Index')).toBeVisible();
  });
});

describe('the dialogs', () => {
  it('delete nothing after Cancel', async () => {
    const { store } = await renderSelection();
    await press('checkbox', 'Select all');
    await press('button', 'Delete');
    await press('button', 'Cancel');
    expect(store.writeLog).toEqual([]);
  });

  it('offer a new label when there is none', async () => {
    const { getPathname } = await renderSelection({ contacts });
    await press('checkbox', 'Select all');
    await press('button', 'Label');
    expect(getHeading('No labels yet')).toBeVisible();
    await press('button', 'New label');
    expect(getPathname()).toBe('/label/new');
  });

  it('disable a label that every selected person has', async () => {
    await renderSelection({
      contacts,
      labels: [work],
      contactLabels: [{ contactId: dana.id, labelId: work.id }],
    });
    await press('checkbox', /^Dana Ruiz/);
    await press('button', 'Label');
    expect(
      screen.getByRole('button', { name: /Already added/ }),
    ).toBeDisabled();
  });
});
