import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'react';

import { advanceTime, press, typeText } from '@/test/support/render-app';
import {
  AUTOSAVE_DELAY_MS,
  renderContactSheet,
  SHEET_URL,
} from '@/test/support/render-contact-sheet';

describe('autosave', () => {
  it.each([
    ['Name', 'name'],
    ['Role', 'role'],
    ['Company', 'company'],
    ['Phone', 'phone'],
    ['Email', 'email'],
    ['Address', 'address'],
    ['Notes', 'notes'],
  ])('stores the %s field', async (label, field) => {
    const { getStoredContact } = await renderContactSheet();
    await typeText(label, 'New text');
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(getStoredContact()).toHaveProperty(field, 'New text');
  });

  it('writes once for consecutive keystrokes', async () => {
    const { store } = await renderContactSheet();
    for (const text of ['A', 'Ar', 'Arc']) {
      await typeText('Role', text);
      await advanceTime(AUTOSAVE_DELAY_MS - 1);
    }
    expect(store.writeLog).toHaveLength(0);
    await advanceTime(1);
    expect(store.writeLog).toHaveLength(1);
  });

  it('shows Saving until the edit is stored', async () => {
    await renderContactSheet();
    await typeText('Role', 'Architect');
    expect(screen.getByText('Saving')).toBeVisible();
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('leaves a trailing space in the field and out of storage', async () => {
    const { getStoredContact } = await renderContactSheet();
    await typeText('Name', 'Dana ');
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(/^Dana $/, {
      normalizer: String,
    });
    expect(getStoredContact()?.name).toBe('Dana');
  });

  it('writes nothing for a sheet that is only opened and closed', async () => {
    const { store } = await renderContactSheet();
    await press('button', 'Close');
    expect(store.writeLog).toEqual([]);
  });
});

describe('leaving 100 ms after a keystroke', () => {
  type Sheet = Awaited<ReturnType<typeof renderContactSheet>>;

  it.each<[string, (sheet: Sheet) => Promise<unknown>]>([
    ['Close', () => press('button', 'Close')],
    ['Back', () => act(async () => router.back())],
    ['another route', () => act(async () => router.push('/unknown'))],
    ['the background', (sheet) => sheet.setAppState('background')],
    ['the app switcher', (sheet) => sheet.setAppState('inactive')],
  ])('keeps the text after %s and a restart', async (_title, leaveSheet) => {
    const sheet = await renderContactSheet();
    await typeText('Notes', 'Loves sailing');
    await advanceTime(100);
    await leaveSheet(sheet);
    await sheet.restart(SHEET_URL);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Loves sailing');
  });
});

describe('a failed write', () => {
  async function renderFailedEdit() {
    const sheet = await renderContactSheet();
    sheet.store.failNextWrite();
    await typeText('Role', 'Architect');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return sheet;
  }

  it('keeps the edit in the field', async () => {
    await renderFailedEdit();
    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Architect');
  });

  it('shows the toast', async () => {
    await renderFailedEdit();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('shows the status Not saved', async () => {
    await renderFailedEdit();
    expect(screen.getByText('Not saved')).toBeVisible();
  });

  it('is repeated by Retry', async () => {
    const { getStoredContact } = await renderFailedEdit();
    await press('button', 'Retry');
    expect(getStoredContact()?.role).toBe('Architect');
  });
});
