import {
  buildNewContact,
  checkContactCapacity,
  createContact,
} from '@/lib/state/actions/contact-actions';
import { createLabel } from '@/lib/state/actions/label-actions';
import { saveMemo } from '@/lib/state/actions/memo-actions';
import {
  pinContact,
  pinContacts,
  unpinContacts,
} from '@/lib/state/actions/pin-actions';
import { selectPinnedContacts } from '@/lib/state/selectors';
import {
  buildCards,
  getContact,
  getToastMessages,
} from '@/test/support/application-fixtures';
import {
  buildContact,
  buildContacts,
  buildLabels,
  buildMemos,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildContact();

describe.each([
  {
    maxCount: 20_000,
    expectedMessage: 'Pinfolk holds up to 20,000 contacts',
    buildRecords: (count) => ({ contacts: buildContacts(count) }),
    addRecord: (app) => createContact(app, dana),
  },
  {
    maxCount: 1000,
    expectedMessage: 'The board holds up to 1,000 cards',
    buildRecords: (count) => ({ contacts: [...buildCards(count), dana] }),
    addRecord: (app) => pinContact(app, dana.id),
  },
  {
    maxCount: 10_000,
    expectedMessage: 'Pinfolk holds up to 10,000 memos',
    buildRecords: (length) => ({
      memos: buildMemos(length),
    }),
    addRecord: (app) => saveMemo(app, 'new', { text: 'Call', colour: 'sky' }),
  },
  {
    maxCount: 200,
    expectedMessage: 'Pinfolk holds up to 200 labels',
    buildRecords: (length) => ({
      labels: buildLabels(length),
    }),
    addRecord: (app) =>
      createLabel(app, { name: 'Work', tapeColour: 'sky' }) !== undefined,
  },
])(
  '$expectedMessage',
  ({ maxCount, expectedMessage, buildRecords, addRecord }) => {
    it('accepts the record that reaches the limit', async () => {
      const { app } = await loadTestApplication(buildRecords(maxCount - 1));

      expect(addRecord(app)).toBe(true);
    });

    it('refuses the next record with the message and no write', async () => {
      const { app, store } = await loadTestApplication(buildRecords(maxCount));

      expect(addRecord(app)).toBe(false);
      expect(getToastMessages(app)).toEqual([expectedMessage]);
      expect(store.writeLog).toEqual([]);
    });
  },
);

it('reports the contact limit before a draft is started', async () => {
  const contacts = buildContacts(20_000);
  const { app } = await loadTestApplication({ contacts });

  expect(checkContactCapacity(app)).toBe(false);
});

it('stores a new card unpinned when the board is full', async () => {
  const { app } = await loadTestApplication({ contacts: buildCards(1000) });
  const draft = { ...buildNewContact(app), name: 'Dana Ruiz', pinned: true };

  createContact(app, draft);

  expect(getContact(app, draft.id).pinned).toBe(false);
  expect(getToastMessages(app)).toEqual(['The board holds up to 1,000 cards']);
});

it('pins none of a batch that does not fit', async () => {
  const omar = buildContact();
  const contacts = [...buildCards(999), dana, omar];
  const { app } = await loadTestApplication({ contacts });

  pinContacts(app, [dana.id, omar.id]);

  expect(selectPinnedContacts(app.state.getState())).toHaveLength(999);
});

it('allows unpinning when the stored count is above the limit', async () => {
  const contacts = buildCards(1002);
  const { app } = await loadTestApplication({ contacts });

  unpinContacts(app, [contacts[0]!.id]);

  expect(selectPinnedContacts(app.state.getState())).toHaveLength(1001);
});
