import { clampCardPosition } from '@/lib/board/geometry';
import {
  arrangeCardsInGrid,
  moveCard,
  randomizeCardTilts,
  resetCardTilt,
} from '@/lib/state/actions/board-actions';
import { focusCard, setViewport } from '@/lib/state/actions/viewport-actions';
import { selectViewport } from '@/lib/state/selectors';
import { buildCards, getContact } from '@/test/support/application-fixtures';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildPinnedContact({ tilt: 4 });
const omar = buildPinnedContact({ name: 'Omar Pell', x: 500, y: 600, z: 7 });
const unpinnedContact = buildContact({ name: 'Abe Cole', tilt: 2 });

const loadBoard = () =>
  loadTestApplication({ contacts: [omar, unpinnedContact, dana] });

describe('moveCard', () => {
  it.each([
    [300.4, 700.6, { x: 300, y: 701 }],
    [-300, -80, { x: 0, y: 0 }],
    [5000, 5000, { x: 1830, y: 2870 }],
  ])('stores a drop at (%d, %d) as %j', async (x, y, expectedPosition) => {
    const { app } = await loadBoard();

    moveCard(app, dana.id, { x, y });

    expect(getContact(app, dana.id)).toMatchObject(expectedPosition);
  });

  it('raises the card above every other card', async () => {
    const { app } = await loadBoard();

    moveCard(app, dana.id, { x: 0, y: 0 });

    expect(getContact(app, dana.id).z).toBe(8);
  });

  it('writes the moved card once and no other contact', async () => {
    const { app, store } = await loadBoard();

    moveCard(app, dana.id, { x: 0, y: 0 });
    await app.writeQueue.flush();

    expect(store.writeLog.flatMap(({ ids }) => ids)).toEqual([
      dana.id,
      'settings',
    ]);
  });

  it('ignores a NaN position', async () => {
    const { app } = await loadBoard();

    moveCard(app, dana.id, { x: NaN, y: 10 });

    expect(getContact(app, dana.id)).toEqual(dana);
  });

  it('ignores a contact that is not on the board', async () => {
    const { app } = await loadBoard();

    moveCard(app, unpinnedContact.id, { x: 10, y: 10 });

    expect(getContact(app, unpinnedContact.id)).toEqual(unpinnedContact);
  });
});

describe('arrangeCardsInGrid', () => {
  it('orders positions and z from A to Z, with no tilt', async () => {
    const { app } = await loadBoard();

    arrangeCardsInGrid(app);

    expect([dana, omar].map(({ id }) => getContact(app, id))).toMatchObject([
      { x: 40, y: 40, z: 1, tilt: 0 },
      { x: 230, y: 40, z: 2, tilt: 0 },
    ]);
  });

  it('raises maxZ to the card count', async () => {
    const { app } = await loadTestApplication({ contacts: buildCards(7) });

    arrangeCardsInGrid(app);

    expect(app.state.getState().settings.maxZ).toBe(7);
  });

  it('moves the viewport to the top-left corner of the canvas', async () => {
    const { app } = await loadTestApplication({ contacts: buildCards(7) });

    arrangeCardsInGrid(app);

    expect(selectViewport(app.state.getState())).toEqual({
      scale: 0.5,
      offsetX: 317,
      offsetY: 430,
    });
  });

  it('writes nothing on an empty board', async () => {
    const { app, store } = await loadTestApplication();

    arrangeCardsInGrid(app);

    expect(store.writeLog).toEqual([]);
  });

  it('keeps 120 cards inside the canvas', async () => {
    const { app } = await loadTestApplication({ contacts: buildCards(120) });
    arrangeCardsInGrid(app);
    const positions = [...app.state.getState().contacts.values()].map(
      ({ x, y }) => ({ x, y }),
    );
    expect(positions.map(clampCardPosition)).toEqual(positions);
  });
});

it.each([
  [0, -6],
  [0.75, 3],
  [0.9999, 6],
])(
  'changes only the tilt on Shuffle: random number %d gives %d°',
  async (randomNumber, tilt) => {
    const { app } = await loadTestApplication(
      { contacts: [dana] },
      { getRandomNumber: () => randomNumber },
    );

    randomizeCardTilts(app);

    expect(getContact(app, dana.id)).toEqual({
      ...dana,
      tilt,
      updatedAt: expect.any(String),
    });
  },
);

it.each([
  ['Tidy', arrangeCardsInGrid],
  ['Shuffle', randomizeCardTilts],
])('leaves an unpinned contact unchanged on %s', async (_, runAction) => {
  const { app } = await loadBoard();

  runAction(app);

  expect(getContact(app, unpinnedContact.id)).toEqual(unpinnedContact);
});

it('sets the tilt to 0 on Straighten', async () => {
  const { app } = await loadBoard();

  resetCardTilt(app, dana.id);

  expect(getContact(app, dana.id).tilt).toBe(0);
});

it.each([
  { scale: NaN, offsetX: 0, offsetY: 0 },
  { scale: 1, offsetX: Infinity, offsetY: 0 },
])('does not store the non-finite viewport %p', async (viewport) => {
  const { app, store } = await loadBoard();

  setViewport(app, viewport);

  expect(store.writeLog).toEqual([]);
});

it('centres the viewport on a focused card', async () => {
  const { app } = await loadBoard();
  setViewport(app, { scale: 1, offsetX: 0, offsetY: 0 });
  focusCard(app, omar.id);
  expect(app.state.getState().settings).toMatchObject({
    boardOffsetX: 415,
    boardOffsetY: 835,
  });
});

it('sets pulsedContactId to a focused card', async () => {
  const { app } = await loadBoard();
  setViewport(app, { scale: 1, offsetX: 0, offsetY: 0 });
  focusCard(app, omar.id);
  expect(app.state.getState().pulsedContactId).toBe(omar.id);
});
