import { screen } from '@testing-library/react-native';

import { createMemoryStore } from '@/test/support/memory-store';
import {
  buildContact,
  buildLabel,
  buildMemo,
} from '@/test/support/record-factories';
import { press, renderApp } from '@/test/support/render-app';

// The preset has no native build to read the app config from.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      expoConfig: { scheme: 'pinfolk', version: '3.1.4' },
    },
  };
});

const url = '/settings';
const records = {
  contacts: [buildContact(), buildContact()],
  labels: [buildLabel()],
  memos: [buildMemo()],
};

describe('appearance', () => {
  it('follows the system by default', async () => {
    await renderApp({ url });
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('keeps the choice after a restart', async () => {
    const { restart } = await renderApp({ url });
    await press('radio', 'Dark');
    await restart(url);
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('information', () => {
  it('states that uninstalling or losing the phone loses the data', async () => {
    await renderApp({ url });
    expect(
      screen.getByText(/uninstall Pinfolk or lose this phone/),
    ).toBeVisible();
  });

  it('shows the version of the app config', async () => {
    await renderApp({ url });
    expect(screen.getByText('3.1.4')).toBeVisible();
  });

  it('counts invalid records after their toast is dismissed', async () => {
    const store = createMemoryStore();
    jest
      .spyOn(store, 'getAll')
      .mockResolvedValueOnce({ records: [], invalidRecordCount: 2 });
    await renderApp({ url, store });
    await press('button', 'Dismiss message');
    expect(screen.getByText(/2 saved items couldn't be read/)).toBeVisible();
  });

  it('opens the font licences', async () => {
    await renderApp({ url });
    await press('button', 'Font licences');
    expect(screen.getByText(/The Poppins Project Authors/)).toBeVisible();
    expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
  });
});

describe('Erase everything', () => {
  async function renderConfirmation() {
    const view = await renderApp({ url, records });
    await press('button', 'Erase everything');
    return view;
  }

  it('names the counts', async () => {
    await renderConfirmation();
    expect(
      screen.getByText(/2 contacts, 1 label, 1 memo and your settings/),
    ).toBeOnTheScreen();
  });

  it('writes nothing on Cancel', async () => {
    const { store } = await renderConfirmation();
    await press('button', 'Cancel');
    expect(store.writeLog).toEqual([]);
  });

  it('clears the store', async () => {
    const { store } = await renderConfirmation();
    await press('button', 'Erase for good');
    expect(store.getRecords('contacts')).toEqual([]);
  });

  it('shows a notice on success', async () => {
    await renderConfirmation();
    await press('button', 'Erase for good');
    expect(screen.getByText('Everything erased')).toBeOnTheScreen();
  });

  it('reports that the data remains when the write fails', async () => {
    const { store } = await renderConfirmation();
    store.failNextWrite();
    await press('button', 'Erase for good');
    expect(screen.getByText(/Not erased yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Everything erased')).toBeNull();
  });
});
