import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildContacts,
  buildLabel,
} from '@/test/support/record-factories';
import {
  advanceTime,
  getButton,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';
import { AUTOSAVE_DELAY_MS } from '@/test/support/render-contact-sheet';

function renderNewSheet(query = '') {
  return renderApp({
    url: `/contact/new${query}`,
    records: { labels: [buildLabel()] },
  });
}

describe('a new contact', () => {
  it('focuses Name', async () => {
    await renderNewSheet();
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  it('shows that a name is required', async () => {
    await renderNewSheet();
    expect(
      screen.getByText('This card needs a name to be kept.'),
    ).toBeVisible();
  });

  it('offers no labels or memos without a name', async () => {
    await renderNewSheet();
    expect(screen.getByRole('checkbox', { name: 'Work' })).toBeDisabled();
    expect(getButton('+ New label')).toBeDisabled();
    expect(getButton('Add a memo')).toBeDisabled();
  });

  it.each([
    ['?pinned=true', true],
    ['?pinned=false', false],
  ])('opened with %s is stored with pinned %s', async (query, pinned) => {
    const { store } = await renderNewSheet(query);
    await typeText('Name', 'Dana Ruiz');
    await press('button', 'Close');
    expect(store.getRecords('contacts')).toMatchObject([
      { name: 'Dana Ruiz', pinned },
    ]);
  });

  it('keeps what was entered before the name', async () => {
    const { store } = await renderNewSheet();
    await typeText('Role', 'Architect');
    await press('radio', 'Mint');
    await press('switch', 'Pin to board');
    await typeText('Name', 'Dana Ruiz');
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(store.getRecords('contacts')).toMatchObject([
      { role: 'Architect', colour: 'mint', pinned: true },
    ]);
  });

  it('accepts a label immediately after its name is typed', async () => {
    const { store } = await renderNewSheet();
    await typeText('Name', 'Dana Ruiz');
    await press('checkbox', 'Work');
    expect(store.getRecords('contactLabels')).toHaveLength(1);
  });

  it('stays deleted when it is deleted before the sheet closes', async () => {
    const { store, getPathname } = await renderNewSheet();
    await typeText('Name', 'Dana Ruiz');
    await press('button', 'Delete contact');
    await press('button', 'Delete');
    expect(getPathname()).toBe('/');
    expect(store.getRecords('contacts')).toEqual([]);
  });
});

describe('closing a new contact without a name', () => {
  it('writes nothing for a name of spaces', async () => {
    const { store, getPathname } = await renderNewSheet();
    await typeText('Name', '  ');
    await press('button', 'Close');
    expect(getPathname()).toBe('/');
    expect(store.writeLog).toEqual([]);
  });

  it('discards it without a toast if it had a name earlier', async () => {
    const { store } = await renderNewSheet();
    await typeText('Name', 'Dana');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await typeText('Name', '');
    await press('button', 'Close');
    expect(store.getRecords('contacts')).toEqual([]);
    expect(screen.queryByText(/deleted/)).toBeNull();
  });

  it('keeps other text when the user chooses Keep editing', async () => {
    await renderNewSheet();
    await typeText('Phone', '020 7946 0958');
    await press('button', 'Close');
    await press('button', 'Keep editing');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('020 7946 0958');
  });

  it('removes the contact and its label link on Discard', async () => {
    const { store } = await renderNewSheet();
    await typeText('Name', 'Dana');
    await press('checkbox', 'Work');
    await typeText('Name', '');
    await press('button', 'Close');
    await press('button', 'Discard');
    expect(store.getRecords('contacts')).toEqual([]);
    expect(store.getRecords('contactLabels')).toEqual([]);
  });

  it('keeps the stored contact when the app only enters the background', async () => {
    const { store, setAppState } = await renderNewSheet();
    await typeText('Name', 'Dana');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await typeText('Name', '');
    await setAppState('background');
    expect(store.getRecords('contacts')).toHaveLength(1);
  });
});

it('names the limit instead of opening a sheet for contact 20,001', async () => {
  const contacts = buildContacts(20_000);
  await renderApp({ records: { contacts }, url: '/contact/new' });
  expect(
    screen.getByText('Pinfolk holds up to 20,000 contacts.'),
  ).toBeOnTheScreen();
});

it('confirms a contact that was added from the Index', async () => {
  await renderApp({
    records: { contacts: [buildContact()] },
    url: '/contacts',
  });
  await press('button', 'Add');
  await typeText('Name', 'Omar Pell');
  await press('button', 'Close');
  expect(screen.getByText('Omar Pell added')).toBeOnTheScreen();
});
