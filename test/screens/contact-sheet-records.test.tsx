import { screen } from '@testing-library/react-native';

import { createFakeAddressBook } from '@/dev/fake-address-book';
import {
  ANIMATION_SETTLE_MS,
  getCardScreenPoint,
  VIEWPORT_CENTRE,
} from '@/test/support/board-driver';
import {
  buildContact,
  buildLabel,
  buildMemo,
  buildMemos,
  buildPinnedContact,
} from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';
import {
  CONTACT_ID,
  renderContactSheet,
} from '@/test/support/render-contact-sheet';

const LINK = { contactId: CONTACT_ID, labelId: 'work' };
const LINKED_RECORDS = {
  labels: [buildLabel({ id: 'work' })],
  contactLabels: [LINK],
  memos: [buildMemo({ id: 'stamps', contactId: CONTACT_ID })],
};
const PINNED = { pinned: true, z: 1 };

function renderLinkedSheet() {
  return renderContactSheet({}, { records: LINKED_RECORDS });
}

describe('the card', () => {
  it('stores the colour of the pressed swatch', async () => {
    const { getStoredContact } = await renderContactSheet();
    await press('radio', 'Mint');
    expect(getStoredContact()?.colour).toBe('mint');
  });

  it.each([false, true])(
    'with pinned %s is toggled by the pin',
    async (pinned) => {
      const { getStoredContact } = await renderContactSheet({ pinned, z: 1 });
      await press('switch', 'Pin to board');
      expect(getStoredContact()?.pinned).toBe(!pinned);
    },
  );

  it('has a Show on board button that opens the Board', async () => {
    const { getPathname } = await renderContactSheet(PINNED);
    await press('button', 'Show on board');
    expect(getPathname()).toBe('/');
  });

  it('has a Show on board button that stores the viewport', async () => {
    const { store } = await renderContactSheet(PINNED);
    await press('button', 'Show on board');
    expect(store.getRecords('settings')).toHaveLength(1);
  });

  it('has no Show on board while it is unpinned', async () => {
    await renderContactSheet();
    expect(screen.queryByRole('button', { name: 'Show on board' })).toBeNull();
  });
});

describe('labels and memos', () => {
  it('a press on a checked label removes its link', async () => {
    const { store } = await renderLinkedSheet();
    await press('checkbox', 'Work');
    expect(store.getRecords('contactLabels')).toEqual([]);
  });

  it('a second press on a label restores its link', async () => {
    const { store } = await renderLinkedSheet();
    await press('checkbox', 'Work');
    await press('checkbox', 'Work');
    expect(store.getRecords('contactLabels')).toEqual([LINK]);
  });

  it('a long list of labels starts with the first ten and those of the contact', async () => {
    const labels = Array.from({ length: 30 }, (_, order) =>
      buildLabel({ id: `club-${order}`, name: `Club ${order}`, order }),
    );
    const contactLabels = [{ ...LINK, labelId: 'club-29' }];
    await renderContactSheet({}, { records: { labels, contactLabels } });
    expect(screen.getAllByRole('checkbox')).toHaveLength(11);
    await press('button', 'Show 19 more');
    expect(screen.getAllByRole('checkbox')).toHaveLength(30);
  });

  it('a long list of memos is shown in pages', async () => {
    const memos = buildMemos(21, { contactId: CONTACT_ID });
    await renderContactSheet({}, { records: { memos } });
    expect(screen.getAllByRole('checkbox')).toHaveLength(20);
    await press('button', 'Show older memos');
    expect(screen.getAllByRole('checkbox')).toHaveLength(21);
  });

  it('a checkbox marks its memo done', async () => {
    const { store } = await renderLinkedSheet();
    await press('checkbox', 'Buy stamps');
    expect(store.getRecords('memos')).toMatchObject([{ done: true }]);
  });

  it.each([
    ['+ New label', '/label/new'],
    ['Add a memo', '/memo/new'],
    ['Buy stamps', '/memo/stamps'],
  ])('%s opens %s', async (name, expectedPathname) => {
    const { getPathname } = await renderLinkedSheet();
    await press('button', name);
    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('Delete contact', () => {
  it('does nothing when it is cancelled', async () => {
    const { store } = await renderLinkedSheet();
    await press('button', 'Delete contact');
    await press('button', 'Cancel');
    expect(store.writeLog).toEqual([]);
  });

  it('removes the contact', async () => {
    const { store } = await renderLinkedSheet();
    await press('button', 'Delete contact');
    await press('button', 'Delete');
    expect(store.getRecords('contacts')).toEqual([]);
  });

  it('closes the sheet', async () => {
    const { getPathname } = await renderLinkedSheet();
    await press('button', 'Delete contact');
    await press('button', 'Delete');
    expect(getPathname()).toBe('/');
  });

  it('is undone together with the last edit', async () => {
    const { getStoredContact } = await renderLinkedSheet();
    await typeText('Role', 'Architect');
    await press('button', 'Delete contact');
    await press('button', 'Delete');
    await press('button', 'Undo');
    expect(getStoredContact()?.role).toBe('Architect');
  });
});

it('the route of a missing contact shows the not-found screen', async () => {
  await renderApp({ url: '/contact/unknown' });
  expect(
    screen.getByRole('heading', { name: 'This card is gone' }),
  ).toBeVisible();
});

describe('Show on board', () => {
  it('centres the card from a sheet above the Index', async () => {
    await renderApp({
      records: { contacts: [buildPinnedContact({ x: 400, y: 600 })] },
      url: '/contacts',
    });
    await press('button', /^Dana Ruiz/);
    await press('button', 'Show on board');
    await advanceTime(ANIMATION_SETTLE_MS);
    expect(getCardScreenPoint('Dana Ruiz')).toEqual(VIEWPORT_CENTRE);
  });

  it('requires confirmation to close a sheet with unsaved input', async () => {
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
