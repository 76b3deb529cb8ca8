import { screen } from '@testing-library/react-native';

import {
  getListedNames,
  renderIndex,
  searchIndex,
} from '@/test/support/contact-index-driver';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const dana = buildPinnedContact({
  name: 'Dana Ruiz',
  role: 'Architect',
  notes: 'Sails too',
});
const noor = buildContact({
  name: 'Noor Haddad',
  colour: 'mint',
  company: 'Harbour Books',
  notes: 'Met sailing',
});
const asa = buildContact({ name: 'Åsa Berg' });
const contacts = [noor, dana, asa];

describe('the list', () => {
  it('sorts people from A to Z', async () => {
    await renderIndex({ contacts });
    expect(getListedNames()).toEqual(['Åsa Berg', 'Dana Ruiz', 'Noor Haddad']);
  });

  it('has one divider for each letter in use', async () => {
    await renderIndex({ contacts });
    const dividers = screen.getAllByRole('heading', { name: /^.$/ });
    expect(dividers.map((divider) => divider.props.children)).toEqual([
      'A',
      'D',
      'N',
    ]);
  });

  it('names a row by its contact name, subtitle and paper colour', async () => {
    await renderIndex({ contacts });
    expect(
      screen.getByRole('button', {
        name: 'Noor Haddad, Harbour Books, Mint paper',
      }),
    ).toBeVisible();
  });

  it('shows the contact count in the header', async () => {
    await renderIndex({ contacts });
    expect(screen.getByText('3 people')).toBeVisible();
  });
});

describe('navigation', () => {
  it.each([
    [/^Noor Haddad/, `/contact/${noor.id}`],
    ['Add', '/contact/new'],
    ['Import', '/import'],
  ])('%s opens %s', async (name, pathname) => {
    const { getPathname } = await renderIndex({ contacts });
    await press('button', name);
    expect(getPathname()).toBe(pathname);
  });

  it('opens Settings from the menu', async () => {
    const { getPathname } = await renderIndex({ contacts });
    await press('button', 'More options');
    await press('button', 'Settings');
    expect(getPathname()).toBe('/settings');
  });
});

describe('the pin toggle', () => {
  it('pins an unpinned person', async () => {
    const { store } = await renderIndex({ contacts: [noor] });
    await press('switch', 'Pin Noor Haddad');
    expect(
      screen.getByRole('switch', { name: 'Pin Noor Haddad' }),
    ).toBeChecked();
    expect(store.getRecords('contacts')).toMatchObject([{ pinned: true }]);
  });

  it('unpins a pinned person', async () => {
    const { store } = await renderIndex({ contacts: [dana] });
    await press('switch', 'Pin Dana Ruiz');
    expect(store.getRecords('contacts')).toMatchObject([{ pinned: false }]);
  });

  it('offers to show the new card on the board', async () => {
    const { getPathname } = await renderIndex({ contacts });
    await press('switch', 'Pin Noor Haddad');
    await press('button', 'Show on board');
    expect(getPathname()).toBe('/');
  });

  it('names the limit when the board is full', async () => {
    const pinnedContacts = Array.from({ length: 1000 }, () =>
      buildPinnedContact(),
    );
    await renderIndex({ contacts: [asa, ...pinnedContacts] });
    await press('switch', 'Pin Åsa Berg');
    expect(screen.getByText(/1,000/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Show on board' })).toBeNull();
  });
});

describe('search and filter', () => {
  it('debounces the query by 150 ms', async () => {
    await renderIndex({ contacts });
    await typeText('Search', 'noor');
    await advanceTime(149);
    expect(getListedNames()).toHaveLength(3);
    await advanceTime(1);
    expect(getListedNames()).toEqual(['Noor Haddad']);
  });

  it('shows a match in the notes instead of the subtitle', async () => {
    await renderIndex({ contacts });
    await searchIndex('sailing');
    expect(screen.getByText('Met sailing')).toBeVisible();
    expect(screen.queryByText('Harbour Books')).toBeNull();
  });

  it('counts the results in the header', async () => {
    await renderIndex({ contacts });
    await searchIndex('sail');
    expect(screen.getByText('2 of 3')).toBeVisible();
  });

  it('combines the search with Not on board', async () => {
    await renderIndex({ contacts });
    await press('checkbox', 'Not on board');
    await searchIndex('SAIL');
    expect(getListedNames()).toEqual(['Noor Haddad']);
  });

  it('removes a newly pinned person from Not on board', async () => {
    await renderIndex({ contacts });
    await press('checkbox', 'Not on board');
    await press('switch', 'Pin Åsa Berg');
    expect(getListedNames()).toEqual(['Noor Haddad']);
  });

  it('lists the first contact after an erase despite an earlier filter', async () => {
    await renderApp({
      records: { contacts: [buildContact()] },
      url: '/contacts',
    });
    await press('checkbox', 'Birthdays');
    await press('button', 'More options');
    await press('button', 'Settings');
    await press('button', 'Erase everything');
    await press('button', /^Erase/);
    await press('button', 'Close');
    await press('button', 'Add contact');
    await typeText('Name', 'Omar Pell');
    await press('button', 'Close');
    expect(
      screen.getByRole('button', { name: /^Omar Pell/ }),
    ).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  it.each([
    ['Add contact', '/contact/new'],
    ['Import from phone', '/import'],
  ])('offers %s when there are no contacts', async (name, pathname) => {
    const { getPathname } = await renderIndex({});
    expect(
      screen.getByRole('heading', { name: 'No contacts yet' }),
    ).toBeVisible();
    await press('button', name);
    expect(getPathname()).toBe(pathname);
  });

  it('quotes a query that has no match', async () => {
    await renderIndex({ contacts });
    await searchIndex('xylophone');
    expect(screen.getByText(/Nothing matches “xylophone”/)).toBeVisible();
  });

  it('clears the filters on Search everyone', async () => {
    await renderIndex({ contacts });
    await press('checkbox', 'Not on board');
    await searchIndex('dana');
    await press('button', 'Search everyone');
    expect(getListedNames()).toEqual(['Dana Ruiz']);
  });

  it('shows an empty state when every contact is pinned', async () => {
    await renderIndex({ contacts: [dana] });
    await press('checkbox', 'Not on board');
    expect(
      screen.getByRole('heading', { name: 'Everyone is on the board' }),
    ).toBeVisible();
  });
});
