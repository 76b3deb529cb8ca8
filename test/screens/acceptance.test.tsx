import { screen } from '@testing-library/react-native';

import { createFakeAddressBook } from '@/dev/fake-address-book';
import { COLLECTION_NAMES } from '@/lib/storage/collections';
import {
  ARRANGED_CARDS,
  buildLinkedRecords,
  buildOverlappingCards,
  buildSearchRecords,
  buildUnarrangedCards,
} from '@/test/support/acceptance-records';
import {
  ANIMATION_SETTLE_MS,
  dragCard,
  getCardScreenPoint,
  getRenderedCard,
  longPressCard,
  queryCard,
  startTouch,
  tapCard,
  VIEWPORT_CENTRE,
} from '@/test/support/board-driver';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  advanceTime,
  getHeading,
  openTab,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

it('a fresh install shows four empty states and stores nothing', async () => {
  const { store } = await renderApp();
  expect(getHeading('Pin people here')).toBeOnTheScreen();
  await openTab('Index');
  expect(getHeading('No contacts yet')).toBeOnTheScreen();
  await openTab('Labels');
  expect(getHeading('No labels yet')).toBeOnTheScreen();
  await openTab('Memos');
  expect(getHeading('No memos')).toBeOnTheScreen();
  expect(COLLECTION_NAMES.flatMap((name) => store.getRecords(name))).toEqual(
    [],
  );
});

it('a contact added on the Board is at its centre and pinned in the Index', async () => {
  await renderApp();
  await press('button', 'Add contact');
  await typeText('Name', 'Dana Ruiz');
  await press('button', 'Close');
  expect(getCardScreenPoint('Dana Ruiz')).toEqual(VIEWPORT_CENTRE);
  await openTab('Index');
  expect(screen.getAllByRole('heading', { name: 'D' })[0]).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pin Dana Ruiz' })).toBeChecked();
});

it('a dragged card is in the same position after a restart', async () => {
  const { restart } = await renderApp({
    records: { contacts: [buildPinnedContact()] },
  });
  await dragCard('Dana Ruiz', { x: 90, y: 180 });
  await restart();
  expect(getRenderedCard('Dana Ruiz')).toMatchObject({ x: 1015, y: 1635 });
});

it('the lower of two overlapping cards is on top during and after its drag', async () => {
  await renderApp({ records: { contacts: buildOverlappingCards() } });
  const touch = await startTouch(getCardScreenPoint('Dana Ruiz'));
  await touch.move({ x: 60, y: 40 });
  expect(getRenderedCard('Dana Ruiz').zIndex).toBeGreaterThan(
    getRenderedCard('Kenji Mori').zIndex,
  );
  await touch.end();
  await advanceTime(ANIMATION_SETTLE_MS);
  expect(getRenderedCard('Dana Ruiz').zIndex).toBeGreaterThan(
    getRenderedCard('Kenji Mori').zIndex,
  );
});

it('Tidy arranges seven untilted cards in A–Z rows of five and two', async () => {
  await renderApp({ records: { contacts: buildUnarrangedCards() } });
  await press('button', 'Tidy');
  await advanceTime(ANIMATION_SETTLE_MS);
  expect(
    ARRANGED_CARDS.map(({ name }) => ({ name, ...getRenderedCard(name) })),
  ).toMatchObject(ARRANGED_CARDS);
});

it('a card recoloured and removed by its menu is mint and unpinned in the Index', async () => {
  await renderApp({ records: { contacts: [buildPinnedContact()] } });
  await longPressCard('Dana Ruiz');
  await press('radio', 'Mint');
  await press('button', 'Remove from board');
  expect(queryCard('Dana Ruiz')).toBeNull();
  await openTab('Index');
  expect(
    screen.getByRole('button', { name: 'Dana Ruiz, Mint paper' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Pin Dana Ruiz' }),
  ).not.toBeChecked();
});

it('a search with Not on board lists only the unpinned match', async () => {
  await renderApp({ records: buildSearchRecords(), url: '/contacts' });
  await press('checkbox', 'Not on board');
  await typeText('Search', 'SAIL');
  await advanceTime(150);
  expect(screen.getAllByRole('switch', { name: /^Pin / })).toEqual([
    screen.getByRole('switch', { name: 'Pin Noor Haddad' }),
  ]);
});

it("a label's count is updated when contacts are added and removed", async () => {
  await renderApp({
    records: {
      contacts: [buildContact(), buildContact({ name: 'Kenji Mori' })],
    },
    url: '/labels',
  });
  await press('button', 'New label');
  await typeText('Label name', 'Follow up');
  await press('button', 'Save');
  await press('button', 'Follow up, 0 people');
  await press('button', 'Add people');
  await press('checkbox', /^Dana Ruiz/);
  await press('checkbox', /^Kenji Mori/);
  await press('button', 'Close');
  expect(queryCard('Dana Ruiz')).toBeOnTheScreen();
  expect(queryCard('Kenji Mori')).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Follow up, 2 people');
  await press('button', 'Take Dana Ruiz off Follow up');
  await press('button', 'Back');
  expect(
    screen.getByRole('button', { name: 'Follow up, 1 person' }),
  ).toBeOnTheScreen();
});

it('a checked memo is in the Done drawer and done on the contact sheet', async () => {
  await renderApp({ records: buildLinkedRecords(), url: '/memos' });
  await press('checkbox', 'Send the floor plan');
  await advanceTime(ANIMATION_SETTLE_MS);
  expect(screen.getByRole('button', { name: 'Done (1)' })).toBeOnTheScreen();
  await openTab('Board');
  await tapCard('Dana Ruiz');
  expect(
    screen.getByRole('checkbox', { name: 'Send the floor plan' }),
  ).toBeChecked();
});

it('denied contacts access offers Settings, and manual entry still works', async () => {
  await renderApp({
    services: { addressBook: createFakeAddressBook({ permission: 'denied' }) },
    url: '/contacts',
  });
  await press('button', 'Import from phone');
  expect(getHeading('Your contacts are locked')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
  await press('button', 'Add by hand');
  await typeText('Name', 'Dana Ruiz');
  await press('button', 'Close');
  expect(screen.getByRole('button', { name: /^Dana Ruiz/ })).toBeOnTheScreen();
});

it('Email without a mail app shows a message', async () => {
  const linkOpener = {
    openUrl: async () => false,
    openSettings: async () => {},
  };
  await renderApp({ records: buildLinkedRecords(), services: { linkOpener } });
  await tapCard('Dana Ruiz');
  await press('button', 'Email');
  expect(screen.getByText("Can't open mail on this device")).toBeOnTheScreen();
});

it('deleting a contact decrements its label count and keeps its memo unlinked', async () => {
  const { store } = await renderApp({ records: buildLinkedRecords() });
  await tapCard('Dana Ruiz');
  await press('button', 'Delete contact');
  await press('button', 'Delete');
  await openTab('Labels');
  expect(
    screen.getByRole('button', { name: 'Work, 0 people' }),
  ).toBeOnTheScreen();
  await openTab('Memos');
  expect(
    screen.getByRole('checkbox', { name: 'Send the floor plan' }),
  ).toBeOnTheScreen();
  expect(store.getRecords('memos').map((memo) => memo.contactId)).toEqual([
    undefined,
  ]);
});
