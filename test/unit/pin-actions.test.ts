import { getCardCentre } from '@/lib/board/geometry';
import {
  pinContact,
  pinContacts,
  unpinContacts,
} from '@/lib/state/actions/pin-actions';
import { selectPinnedContacts } from '@/lib/state/selectors';
import { getContact } from '@/test/support/application-fixtures';
import {
  buildContact,
  buildContacts,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const getIds = (contacts) => contacts.map(({ id }) => id);

it.each([
  [0, { x: 960, y: 1460 }],
  [0.9999, { x: 1040, y: 1540 }],
])(
  'jitters a first pin around the visible centre: random number %d gives %j',
  async (randomNumber, expectedCentre) => {
    const dana = buildContact();
    const { app } = await loadTestApplication(
      { contacts: [dana] },
      { getRandomNumber: () => randomNumber },
    );

    pinContact(app, dana.id);

    expect(getCardCentre(getContact(app, dana.id))).toEqual(expectedCentre);
  },
);

it('restores the position of a re-pinned card, with the top z', async () => {
  const dana = buildPinnedContact({ x: 120, y: 340 });
  const contacts = [dana, buildPinnedContact({ z: 9 })];
  const { app } = await loadTestApplication({ contacts });
  unpinContacts(app, [dana.id]);

  pinContact(app, dana.id);

  expect(getContact(app, dana.id)).toMatchObject({
    pinned: true,
    x: 120,
    y: 340,
    z: 10,
  });
});

it('pins several contacts into the grid cells nearest the centre', async () => {
  const contacts = buildContacts(2);
  const { app } = await loadTestApplication({ contacts });

  pinContacts(app, getIds(contacts));

  expect(selectPinnedContacts(app.state.getState())).toMatchObject([
    { x: 800, y: 1390, z: 1 },
    { x: 1040, y: 1390, z: 2 },
  ]);
});

it('skips a grid cell that a card overlaps', async () => {
  const contacts = buildContacts(2);
  const card = buildPinnedContact({ x: 790, y: 1385 });
  const { app } = await loadTestApplication({ contacts: [...contacts, card] });

  pinContacts(app, getIds(contacts));

  expect(contacts.map(({ id }) => getContact(app, id))).toMatchObject([
    { x: 1040, y: 1390 },
    { x: 800, y: 1540 },
  ]);
});

it('leaves a card that is already pinned unchanged', async () => {
  const card = buildPinnedContact();
  const contacts = [card, ...buildContacts(3)];
  const { app } = await loadTestApplication({ contacts });

  pinContacts(app, getIds(contacts));

  expect(getContact(app, card.id)).toEqual(card);
});

it('reuses no position when a second batch is pinned to a full grid', async () => {
  const contacts = buildContacts(500);
  const { app } = await loadTestApplication({ contacts });
  pinContacts(app, getIds(contacts.slice(0, 250)));

  pinContacts(app, getIds(contacts.slice(250)));

  const positions = selectPinnedContacts(app.state.getState()).map(
    ({ x, y }) => `${x},${y}`,
  );
  expect(new Set(positions).size).toBe(500);
});
