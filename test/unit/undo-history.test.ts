import {
  arrangeCardsInGrid,
  moveCard,
  resetCardTilt,
  undoLastBoardAction,
} from '@/lib/state/actions/board-actions';
import {
  deleteContacts,
  setContactsColour,
  updateContactDetails,
} from '@/lib/state/actions/contact-actions';
import { centreViewportOnCard } from '@/lib/state/actions/viewport-actions';
import { selectViewport } from '@/lib/state/selectors';
import {
  getContact,
  getToastMessages,
} from '@/test/support/application-fixtures';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildPinnedContact();
const omar = buildPinnedContact({ name: 'Omar Pell', x: 900, y: 1300 });
const unpinnedContact = buildContact({ name: 'Uma Roy' });

async function loadBoard() {
  const contacts = [dana, omar, unpinnedContact];
  return (await loadTestApplication({ contacts })).app;
}

it('reverts at most the last 20 actions', async () => {
  const app = await loadBoard();
  for (let x = 1; x <= 25; x += 1) moveCard(app, dana.id, { x, y: 0 });

  for (let step = 0; step < 21; step += 1) undoLastBoardAction(app);

  expect(getContact(app, dana.id).x).toBe(5);
  expect(getToastMessages(app)).toEqual(['Nothing left to undo']);
});

it('keeps a later edit to another field', async () => {
  const app = await loadBoard();
  moveCard(app, dana.id, { x: 10, y: 20 });
  updateContactDetails(app, dana.id, { notes: 'Likes sailing' });

  undoLastBoardAction(app);

  expect(getContact(app, dana.id)).toMatchObject({
    x: dana.x,
    y: dana.y,
    notes: 'Likes sailing',
  });
});

it('does not recreate a deleted card when its move is undone', async () => {
  const app = await loadBoard();
  moveCard(app, dana.id, { x: 10, y: 20 });
  deleteContacts(app, [dana.id]);

  undoLastBoardAction(app);

  expect(getContact(app, dana.id)).toBeUndefined();
});

it('skips an action that no longer has an effect', async () => {
  const app = await loadBoard();
  moveCard(app, omar.id, { x: 10, y: 20 });
  moveCard(app, dana.id, { x: 30, y: 40 });
  deleteContacts(app, [dana.id]);

  undoLastBoardAction(app);

  expect(getContact(app, omar.id)).toEqual(omar);
});

it('records no step for an action that changes nothing', async () => {
  const app = await loadBoard();

  resetCardTilt(app, dana.id);

  expect(app.state.getState().undoHistory).toEqual([]);
});

it('records no step for recolouring an unpinned contact', async () => {
  const app = await loadBoard();

  setContactsColour(app, [unpinnedContact.id], 'mint');

  expect(app.state.getState().undoHistory).toEqual([]);
});

it('restores the viewport when Tidy is undone', async () => {
  const app = await loadBoard();
  const expectedViewport = selectViewport(app.state.getState());
  arrangeCardsInGrid(app);

  undoLastBoardAction(app);

  expect(selectViewport(app.state.getState())).toEqual(expectedViewport);
});

it('centres the viewport on a reverted card that is out of view', async () => {
  const app = await loadBoard();
  moveCard(app, dana.id, { x: 0, y: 0 });
  centreViewportOnCard(app, { x: 0, y: 0 });

  undoLastBoardAction(app);

  expect(selectViewport(app.state.getState())).toMatchObject({
    offsetX: 0,
    offsetY: 0,
  });
});

it('dismisses the toast of the reverted action', async () => {
  const app = await loadBoard();
  arrangeCardsInGrid(app);

  undoLastBoardAction(app);

  expect(getToastMessages(app)).toEqual([]);
});

it('keeps the Undo toast of a later deletion', async () => {
  const app = await loadBoard();
  arrangeCardsInGrid(app);
  deleteContacts(app, [unpinnedContact.id]);

  undoLastBoardAction(app);

  expect(getToastMessages(app)).toEqual(['Uma Roy deleted']);
});
