import { screen } from '@testing-library/react-native';

import { createFakeAddressBook } from '@/dev/fake-address-book';
import {
  ANIMATION_SETTLE_MS,
  getCardScreenPoint,
  queryCard,
} from '@/test/support/board-driver';
import {
  buildContact,
  buildMemo,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

describe('Show on board', () => {
  it('leads from a sheet above the Index to the centred card', async () => {
    await renderApp({
      records: { contacts: [buildPinnedContact({ x: 400, y: 600 })] },
      url: '/contacts',
    });
    await press('button', /^Dana Ruiz/);
    await press('button', 'Show on board');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getCardScreenPoint('Dana Ruiz')).toEqual({
      x: expect.closeTo(183),
      y: expect.closeTo(320),
    });
  });

  it('asks before it closes a sheet with unsaved input', async () => {
    const { getPathname } = await renderApp({
      records: { contacts: [buildContact()] },
      url: '/contacts',
    });
    await press('switch', 'Pin Dana Ruiz');
    await press('button', 'Add');
    await typeText('Phone', '202 555 0143');
    await press('button', 'Show on board');
    expect(getPathname()).toBe('/contact/new');
    expect(
      screen.getByRole('heading', { name: 'Discard this card?' }),
    ).toBeOnTheScreen();
  });
});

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

it('shows the cake from midnight while the app stays open', async () => {
  let currentDate = new Date(2027, 0, 11, 23, 59, 50);
  await renderApp({
    records: {
      contacts: [buildPinnedContact({ birthdayMonth: 1, birthdayDay: 19 })],
    },
    services: { getCurrentDate: () => currentDate },
  });
  currentDate = new Date(2027, 0, 12, 0, 0, 10);
  await advanceTime(20_000);
  expect(queryCard('Dana Ruiz')).toHaveAccessibleName(
    'Dana Ruiz, birthday soon',
  );
});

it('times a notice out across a change of tab', async () => {
  await renderApp({ records: { contacts: [buildPinnedContact()] } });
  await press('button', 'Tidy');
  await advanceTime(5000);
  await openTab('Memos');
  await advanceTime(2500);
  expect(screen.queryByText('Board tidied')).toBeNull();
});

it('closes a sheet whose contact was removed while another sheet covered it', async () => {
  const addressBook = createFakeAddressBook({
    permission: 'granted',
    entries: [{ id: 'a1', name: 'Dana Ruiz' }],
  });
  const { getPathname } = await renderApp({
    services: { addressBook },
    url: '/contacts',
  });
  await press('button', 'Import from phone');
  await advanceTime(100);
  await press('checkbox', /^Dana Ruiz/);
  await press('button', 'Import 1 person');
  await advanceTime(100);
  await press('button', /^Dana Ruiz/);
  await press('button', 'Add a memo');
  await press('button', 'Undo');
  await press('button', 'Close');
  await advanceTime(100);
  expect(getPathname()).toBe('/contacts');
});

it('closes the Board search when a card is added', async () => {
  await renderApp({ records: { contacts: [buildPinnedContact()] } });
  await press('button', 'Find on board');
  await typeText('Find on board', 'dana');
  await press('button', 'Add');
  await typeText('Name', 'Omar Pell');
  await press('button', 'Close');
  expect(screen.queryByRole('button', { name: 'Close search' })).toBeNull();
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
  expect(screen.getByRole('button', { name: /^Omar Pell/ })).toBeOnTheScreen();
});
