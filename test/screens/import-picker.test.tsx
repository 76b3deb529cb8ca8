import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAddressBook } from '@/dev/fake-address-book';
import type { Contact } from '@/lib/contacts/contact-schema';
import { buildContact, buildContacts } from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const ENTRIES = [
  { id: 'a1', name: 'Dana Ruiz', phone: '202 555 0134' },
  { id: 'a2', name: 'Omar Pell', phone: '202 555 0154' },
  { id: 'a3', name: 'Ben Carter', email: 'ben@example.com' },
];
const IMPORTED_DANA = buildContact({ deviceContactId: 'a1', role: 'Baker' });
const TYPED_OMAR = buildContact({ name: 'Omar Pell', phone: '2025550154' });

async function renderPicker(contacts: Contact[] = []) {
  const addressBook = createFakeAddressBook({
    permission: 'granted',
    entries: ENTRIES,
  });
  const view = await renderApp({
    url: '/import',
    records: { contacts },
    services: { addressBook },
  });
  await advanceTime(50);
  return view;
}

async function pressAndWait(name: string) {
  await press('button', name);
  await advanceTime(50);
}

describe('the list', () => {
  it('marks a contact that was imported before', async () => {
    await renderPicker([IMPORTED_DANA]);
    expect(screen.getByRole('checkbox', { name: /Dana/ })).toHaveTextContent(
      /Imported/,
    );
  });

  it('marks a likely duplicate', async () => {
    await renderPicker([TYPED_OMAR]);
    expect(screen.getByRole('checkbox', { name: /Omar/ })).toHaveTextContent(
      /Likely duplicate/,
    );
  });

  it('disables Import while the selection is empty', async () => {
    await renderPicker();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

describe('Select all', () => {
  it('selects the search results only', async () => {
    await renderPicker();
    await typeText('Search', '555');
    await advanceTime(150);
    await press('button', 'Select all');
    await press('button', 'Clear search');
    expect(screen.getByRole('checkbox', { name: /Ben/ })).not.toBeChecked();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('clears the selection on a second press', async () => {
    await renderPicker();
    await press('button', 'Select all');
    await press('button', 'Clear all');
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('reports an excluded likely duplicate', async () => {
    await renderPicker([TYPED_OMAR]);
    await press('button', 'Select all');
    expect(screen.getByRole('checkbox', { name: /Omar/ })).not.toBeChecked();
    expect(screen.getByText('1 likely duplicate left unticked')).toBeVisible();
  });
});

describe('importing', () => {
  it('stores the selected people unpinned', async () => {
    const { store } = await renderPicker();
    await press('checkbox', /Ben/);
    await pressAndWait('Import 1 person');
    expect(store.getRecords('contacts')).toMatchObject([
      { name: 'Ben Carter', pinned: false },
    ]);
  });

  it('pins them with Pin all imported', async () => {
    const { store } = await renderPicker();
    await press('checkbox', /Ben/);
    await press('switch', 'Pin all imported');
    await pressAndWait('Import 1 person');
    expect(store.getRecords('contacts')).toMatchObject([{ pinned: true }]);
  });

  it('closes the sheet', async () => {
    const { getPathname } = await renderPicker();
    await press('button', 'Select all');
    await pressAndWait('Import 3 people');
    expect(getPathname()).toBe('/');
  });

  it('shows the result', async () => {
    await renderPicker();
    await press('button', 'Select all');
    await pressAndWait('Import 3 people');
    expect(screen.getByText('3 people imported')).toBeOnTheScreen();
  });

  it('imports once on a double tap', async () => {
    const { store } = await renderPicker();
    await press('button', 'Select all');
    const button = screen.getByRole('button', { name: 'Import 3 people' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(50);
    expect(store.getRecords('contacts')).toHaveLength(3);
  });

  it('completes when the sheet closes during the import', async () => {
    const { store, getPathname } = await renderPicker();
    await press('button', 'Select all');
    fireEvent.press(screen.getByRole('button', { name: 'Import 3 people' }));
    await pressAndWait('Close');
    expect(store.getRecords('contacts')).toHaveLength(3);
    expect(getPathname()).toBe('/');
  });

  it('shows progress until the write ends', async () => {
    const { store } = await renderPicker();
    jest.spyOn(store, 'put').mockReturnValue(new Promise(() => {}));
    await press('button', 'Select all');
    await pressAndWait('Import 3 people');
    expect(
      screen.getByRole('progressbar', { name: 'Import progress' }),
    ).toHaveTextContent('0 of 3 people');
  });

  it('keeps the selection when the import exceeds a limit', async () => {
    const contacts = buildContacts(999, { pinned: true, z: 1 });
    await renderPicker(contacts);
    await press('button', 'Select all');
    await press('switch', 'Pin all imported');
    await pressAndWait('Import 3 people');
    expect(screen.getByText(/holds up to 1,000 cards/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import 3 people' }),
    ).toBeEnabled();
  });
});

describe('a re-import', () => {
  async function renderReimportDialog() {
    const view = await renderPicker([IMPORTED_DANA]);
    await press('button', 'Select all');
    await pressAndWait('Import 3 people');
    return view;
  }

  it('imports the others on Skip', async () => {
    await renderReimportDialog();
    await pressAndWait('Skip');
    expect(screen.getByText('2 people imported, 1 skipped')).toBeOnTheScreen();
  });

  it('copies the phone’s values on Update', async () => {
    const { store } = await renderReimportDialog();
    await pressAndWait('Update');
    expect(store.getRecords('contacts')[0]).toMatchObject({
      role: 'Baker',
      phone: '202 555 0134',
    });
  });

  it('writes nothing on Cancel', async () => {
    const { store } = await renderReimportDialog();
    await pressAndWait('Cancel');
    expect(store.writeLog).toEqual([]);
  });
});
