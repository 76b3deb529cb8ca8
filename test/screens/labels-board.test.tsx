import { screen } from '@testing-library/react-native';

import { buildContact, buildLabel } from '@/test/support/record-factories';
import {
  advanceTime,
  press,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const labels = [buildLabel({ id: 'work', name: 'Work' })];
const contacts = [
  buildContact({ id: 'priya', name: 'Priya Shah' }),
  buildContact({ id: 'dana', name: 'Dana Ruiz' }),
  buildContact({ id: 'lucja', name: 'Łucja Małek' }),
];

function renderBoard(contactIds: string[]) {
  const contactLabels = contactIds.map((contactId) => ({
    contactId,
    labelId: 'work',
  }));
  return renderApp({
    url: '/label/work',
    records: { labels, contacts, contactLabels },
  });
}

async function openChecklist(contactIds: string[]) {
  const app = await renderBoard(contactIds);
  await press('button', 'Add people');
  return app;
}

function getCardNames() {
  return screen
    .queryAllByRole('button', { name: /^Take .+ off Work$/ })
    .map(({ props }) =>
      props.accessibilityLabel.replace(/^Take | off Work$/g, ''),
    );
}

describe('the label board', () => {
  it("shows only the label's people, in A–Z order", async () => {
    await renderBoard(['priya', 'dana']);
    expect(getCardNames()).toEqual(['Dana Ruiz', 'Priya Shah']);
  });

  it("opens a card's contact sheet", async () => {
    const { getPathname } = await renderBoard(['dana']);
    await press('button', 'Dana Ruiz');
    expect(getPathname()).toBe('/contact/dana');
  });

  it('shows an empty state when the label has no people', async () => {
    await renderBoard([]);
    expect(
      screen.getByRole('heading', { name: 'No one here yet' }),
    ).toBeVisible();
  });

  it.each(['/label/unknown', '/label/unknown/edit', '/label/unknown/people'])(
    'shows the not-found screen at %s',
    async (url) => {
      await renderApp({ url });
      expect(
        screen.getByRole('heading', { name: 'This label is gone' }),
      ).toBeVisible();
    },
  );
});

describe("a card's remove button", () => {
  it('removes the link and keeps the contact', async () => {
    const { store } = await renderBoard(['dana']);
    await press('button', 'Take Dana Ruiz off Work');
    expect(store.getRecords('contactLabels')).toEqual([]);
    expect(store.getRecords('contacts')).toHaveLength(contacts.length);
  });

  it('is reverted by Undo', async () => {
    await renderBoard(['dana']);
    await press('button', 'Take Dana Ruiz off Work');
    await press('button', 'Undo');
    expect(getCardNames()).toEqual(['Dana Ruiz']);
  });

  it('ignores the second tap of a double tap, which hits the next card', async () => {
    await renderBoard(['dana', 'priya']);
    await press('button', 'Take Dana Ruiz off Work');
    await advanceTime(100);
    await press('button', 'Take Priya Shah off Work');
    expect(getCardNames()).toEqual(['Priya Shah']);
  });

  it('removes the next card after 400 ms', async () => {
    await renderBoard(['dana', 'priya']);
    await press('button', 'Take Dana Ruiz off Work');
    await advanceTime(400);
    await press('button', 'Take Priya Shah off Work');
    expect(getCardNames()).toEqual([]);
  });
});

describe('Add people', () => {
  it('adds a person with one tap', async () => {
    const { store } = await openChecklist([]);
    await press('checkbox', /^Dana Ruiz/);
    expect(store.getRecords('contactLabels')).toEqual([
      { contactId: 'dana', labelId: 'work' },
    ]);
  });

  it('removes a checked person with one tap', async () => {
    const { store } = await openChecklist(['dana']);
    await press('checkbox', /^Dana Ruiz/);
    expect(store.getRecords('contactLabels')).toEqual([]);
  });

  it('shows an added card on the board after Done', async () => {
    await openChecklist(['priya']);
    await press('checkbox', /^Dana Ruiz/);
    await press('button', 'Done');
    expect(getCardNames()).toEqual(['Dana Ruiz', 'Priya Shah']);
  });

  it('lists only the people who match the search', async () => {
    await openChecklist([]);
    await typeText('Search', 'malek');
    await advanceTime(200);
    expect(screen.getByRole('checkbox')).toHaveTextContent('Łucja Małek');
  });

  it('offers to create a contact when there is none', async () => {
    const { getPathname } = await renderApp({
      url: '/label/work/people',
      records: { labels },
    });
    await press('button', 'Add contact');
    expect(getPathname()).toBe('/contact/new');
  });
});
