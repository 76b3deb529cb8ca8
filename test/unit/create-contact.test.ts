import { getCardCentre, isCardInRectangle } from '@/lib/board/geometry';
import { getVisibleRectangle } from '@/lib/board/viewport';
import {
  buildNewContact,
  createContact,
} from '@/lib/state/actions/contact-actions';
import { setViewport } from '@/lib/state/actions/viewport-actions';
import { selectViewport } from '@/lib/state/selectors';
import { getContact } from '@/test/support/application-fixtures';
import { loadTestApplication } from '@/test/support/test-services';

function addCards(app, count) {
  return Array.from({ length: count }, () => {
    const draft = { ...buildNewContact(app), name: 'Dana Ruiz', pinned: true };
    createContact(app, draft);
    return getContact(app, draft.id);
  });
}

it('pins a new card at the visible centre', async () => {
  const { app } = await loadTestApplication();
  setViewport(app, { scale: 1, offsetX: 200, offsetY: -300 });

  const centres = addCards(app, 1).map(getCardCentre);

  expect(centres).toEqual([{ x: 800, y: 1800 }]);
});

it('shifts a second card diagonally, above the first', async () => {
  const { app } = await loadTestApplication();

  expect(addCards(app, 2)).toMatchObject([
    { x: 915, y: 1435, z: 1 },
    { x: 943, y: 1463, z: 2 },
  ]);
});

describe.each([
  ['the default viewport', { scale: 0.9, offsetX: 0, offsetY: 0 }],
  ['the bottom-right corner', { scale: 2, offsetX: -9000, offsetY: -9000 }],
])('25 cards added in %s', (_, viewport) => {
  it('are all in view', async () => {
    const { app } = await loadTestApplication();
    setViewport(app, viewport);
    const state = app.state.getState();
    const rectangle = getVisibleRectangle(
      selectViewport(state),
      state.viewportSize,
    );

    const cards = addCards(app, 25);

    expect(cards.filter((card) => !isCardInRectangle(card, rectangle))).toEqual(
      [],
    );
  });

  it('have distinct positions', async () => {
    const { app } = await loadTestApplication();
    setViewport(app, viewport);

    const positions = addCards(app, 25).map(({ x, y }) => `${x},${y}`);

    expect(new Set(positions).size).toBe(25);
  });
});

it('assigns the five colours in rotation', async () => {
  const { app } = await loadTestApplication();

  const colours = addCards(app, 6).map(({ colour }) => colour);

  expect(colours.join()).toBe('yellow,coral,mint,sky,lilac,yellow');
});

it('does not store a draft with a blank name', async () => {
  const { app } = await loadTestApplication();

  createContact(app, { ...buildNewContact(app), name: ' \u200b ' });

  expect(app.state.getState().contacts.size).toBe(0);
});

it('does not overwrite a contact when its draft is submitted again', async () => {
  const { app } = await loadTestApplication();
  const draft = { ...buildNewContact(app), name: 'Dana Ruiz' };
  createContact(app, draft);

  createContact(app, { ...draft, name: 'Omar Pell' });

  expect(getContact(app, draft.id).name).toBe('Dana Ruiz');
});
