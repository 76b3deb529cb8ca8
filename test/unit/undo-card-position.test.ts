import {
  arrangeCardsInGrid,
  moveCard,
  undoLastBoardAction,
} from '@/lib/state/actions/board-actions';
import { setContactsColour } from '@/lib/state/actions/contact-actions';
import {
  pinContact,
  pinContacts,
  unpinContacts,
} from '@/lib/state/actions/pin-actions';
import {
  getContact,
  pressToastAction,
} from '@/test/support/application-fixtures';
import {
  buildContact,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

it('keeps both coordinates of a card moved along one axis after Tidy', async () => {
  const dana = buildPinnedContact();
  const { app } = await loadTestApplication({ contacts: [dana] });
  arrangeCardsInGrid(app);
  moveCard(app, dana.id, { x: 40, y: 500 });

  pressToastAction(app, 'Undo');

  expect(getContact(app, dana.id)).toMatchObject({ x: 40, y: 500 });
});

it('resets z to 0 when a first pin is undone after a re-pin', async () => {
  const dana = buildContact();
  const { app } = await loadTestApplication({ contacts: [dana] });
  pinContacts(app, [dana.id]);
  unpinContacts(app, [dana.id]);
  pinContact(app, dana.id);

  undoLastBoardAction(app);

  expect(getContact(app, dana.id)).toMatchObject({ pinned: false, z: 0 });
});

it('keeps a later z when the undone action did not position the card', async () => {
  const dana = buildPinnedContact();
  const { app } = await loadTestApplication({ contacts: [dana] });
  setContactsColour(app, [dana.id], 'mint', { hasToast: true });
  moveCard(app, dana.id, dana);

  pressToastAction(app, 'Undo');

  expect(getContact(app, dana.id)).toMatchObject({ colour: 'yellow', z: 2 });
});
