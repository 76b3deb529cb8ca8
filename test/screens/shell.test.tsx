import { screen } from '@testing-library/react-native';

import { UnsupportedFormatError } from '@/lib/storage/storage-errors';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildPinnedContact } from '@/test/support/record-factories';
import {
  advanceTime,
  openTab,
  press,
  queryTab,
  renderApp,
} from '@/test/support/render-app';

async function renderWithFailedRead(error?: Error) {
  const store = createMemoryStore({ contacts: [buildPinnedContact()] });
  store.failNextRead(error);
  return renderApp({ store });
}

describe('a failed load', () => {
  it('shows an error screen instead of an empty app', async () => {
    await renderWithFailedRead();
    expect(
      screen.getByRole('heading', { name: "Couldn't open your cards" }),
    ).toBeVisible();
    expect(queryTab('Board')).toBeNull();
  });

  it('writes nothing, also when the app leaves the foreground', async () => {
    const { store, setAppState } = await renderWithFailedRead();
    await setAppState('background');
    expect(store.writeLog).toEqual([]);
  });

  it('opens the app when Try again succeeds', async () => {
    await renderWithFailedRead();
    await press('button', 'Try again');
    expect(queryTab('Board')).toBeSelected();
  });

  it('shows the update screen when the stored format is newer', async () => {
    await renderWithFailedRead(new UnsupportedFormatError('format version 2'));
    expect(
      screen.getByRole('heading', { name: 'Update Pinfolk to continue' }),
    ).toBeVisible();
  });
});

describe('navigation', () => {
  it('selects the tab that is pressed', async () => {
    await renderApp();
    await openTab('Labels');
    expect(queryTab('Labels')).toBeSelected();
  });

  it('navigates from an unknown route to the Board', async () => {
    const { getPathname } = await renderApp({ url: '/unknown' });
    await press('button', 'Go to the board');
    expect(getPathname()).toBe('/');
  });
});

it('dismisses a notice after its timeout, across a tab change', async () => {
  await renderApp({ records: { contacts: [buildPinnedContact()] } });
  await press('button', 'Tidy');
  await advanceTime(5000);
  await openTab('Memos');
  await advanceTime(2500);
  expect(screen.queryByText('Board tidied')).toBeNull();
});
