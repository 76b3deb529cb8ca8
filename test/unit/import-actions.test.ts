import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import { createImportCandidate } from '@/lib/import/import-candidate';
import { updateContactDetails } from '@/lib/state/actions/contact-actions';
import { importContacts } from '@/lib/state/actions/import-actions';
import type { Application } from '@/lib/state/application';
import {
  getToastMessages,
  pressToastAction,
} from '@/test/support/application-fixtures';
import {
  buildContacts,
  buildPinnedContact,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const DANA_ENTRY = { id: 'a1', name: 'Dana Ruiz', phone: '202 555 0134' };
const STORED_DANA = buildPinnedContact({
  deviceContactId: 'a1',
  role: 'Architect',
  phone: '202 555 0100',
  notes: 'Sails',
  colour: 'mint',
});

function createEntries(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `device-${index}`,
    name: `Person ${index}`,
  }));
}

function importEntries(
  app: Application,
  entries: AddressBookEntry[],
  options: Partial<Parameters<typeof importContacts>[2]> = {},
) {
  return importContacts(
    app,
    entries.map((entry) => createImportCandidate(entry)!),
    { reimportPolicy: 'skip', shouldPin: false, ...options },
  );
}

describe('a first import', () => {
  it('stores an unpinned copy with the device id', async () => {
    const { app, store } = await loadTestApplication();
    await importEntries(app, [DANA_ENTRY]);
    expect(store.getRecords('contacts')).toMatchObject([
      { name: 'Dana Ruiz', deviceContactId: 'a1', pinned: false, z: 0 },
    ]);
  });

  it('rotates the paper colours', async () => {
    const { app, store } = await loadTestApplication();
    await importEntries(app, createEntries(3));
    expect(store.getRecords('contacts').map(({ colour }) => colour)).toEqual([
      'yellow',
      'coral',
      'mint',
    ]);
  });

  it('pins each card at its own position', async () => {
    const { app, store } = await loadTestApplication();
    await importEntries(app, createEntries(600), { shouldPin: true });
    const positions = store
      .getRecords('contacts')
      .filter(({ pinned }) => pinned)
      .map(({ x, y }) => `${x},${y}`);
    expect(new Set(positions).size).toBe(600);
  });

  it('reports progress after each batch', async () => {
    const { app } = await loadTestApplication();
    const completedCounts: number[] = [];
    await importEntries(app, createEntries(1200), {
      onProgress: ({ completedCount }) => completedCounts.push(completedCount),
    });
    expect(completedCounts).toEqual([0, 500, 1000, 1200]);
  });

  it('imports a repeated id once', async () => {
    const { app, store } = await loadTestApplication();
    await importEntries(app, [DANA_ENTRY, DANA_ENTRY]);
    expect(store.getRecords('contacts')).toHaveLength(1);
  });

  it('ignores a second call while the first is in progress', async () => {
    const { app, store } = await loadTestApplication();
    await Promise.all([1, 2].map(() => importEntries(app, [DANA_ENTRY])));
    expect(store.getRecords('contacts')).toHaveLength(1);
  });

  it('stores nameless entries under their company or phone', async () => {
    const { app, store } = await loadTestApplication();
    await importEntries(app, [
      { id: 'a1', company: 'Harbour Plumbing' },
      { id: 'a2', phone: '202 555 0188' },
    ]);
    expect(store.getRecords('contacts')).toMatchObject([
      { name: 'Harbour Plumbing' },
      { name: '202 555 0188' },
    ]);
  });
});

describe('a re-import', () => {
  it('leaves a skipped contact unchanged', async () => {
    const { app, store } = await loadTestApplication({
      contacts: [STORED_DANA],
    });
    await importEntries(app, [DANA_ENTRY]);
    expect(store.writeLog).toEqual([]);
  });

  it('counts a skipped contact in the toast', async () => {
    const { app } = await loadTestApplication({ contacts: [STORED_DANA] });
    await importEntries(app, [DANA_ENTRY]);
    expect(getToastMessages(app)).toEqual(['1 person skipped']);
  });

  it('updates only the fields that the phone has a value for', async () => {
    const { app, store } = await loadTestApplication({
      contacts: [STORED_DANA],
    });
    await importEntries(app, [DANA_ENTRY], { reimportPolicy: 'update' });
    expect(store.getRecords('contacts')).toEqual([
      {
        ...STORED_DANA,
        phone: DANA_ENTRY.phone,
        updatedAt: expect.any(String),
      },
    ]);
  });

  it('keeps the name that the user gave to a nameless entry', async () => {
    const { app } = await loadTestApplication({ contacts: [STORED_DANA] });
    await importEntries(app, [{ id: 'a1', phone: STORED_DANA.phone }], {
      reimportPolicy: 'update',
    });
    expect(getToastMessages(app)).toEqual(['1 person already up to date']);
  });

  it('gives each outcome in the toast', async () => {
    const { app } = await loadTestApplication({ contacts: [STORED_DANA] });
    await importEntries(app, [DANA_ENTRY, ...createEntries(2)], {
      reimportPolicy: 'update',
    });
    expect(getToastMessages(app)).toEqual(['2 people imported, 1 updated']);
  });
});

describe('Undo of an import', () => {
  it('keeps a contact that was edited after the import', async () => {
    const { app } = await loadTestApplication();
    await importEntries(app, createEntries(2));
    const [editedId] = app.state.getState().contacts.keys();
    updateContactDetails(app, editedId!, { notes: 'Sails' });
    pressToastAction(app, 'Undo');
    expect([...app.state.getState().contacts.keys()]).toEqual([editedId]);
  });

  it('reverts every batch with one Undo', async () => {
    const { app, store } = await loadTestApplication({
      contacts: [STORED_DANA],
    });
    await importEntries(app, [DANA_ENTRY, ...createEntries(1200)], {
      reimportPolicy: 'update',
    });
    pressToastAction(app, 'Undo');
    await app.writeQueue.flush();
    expect(store.getRecords('contacts')).toEqual([STORED_DANA]);
  });
});

describe('an import that cannot complete', () => {
  it('writes nothing above the contact limit', async () => {
    const contacts = buildContacts(19_400);
    const { app, store } = await loadTestApplication({ contacts });
    await importEntries(app, createEntries(601));
    expect(store.writeLog).toEqual([]);
    expect(getToastMessages(app)).toEqual([
      'Pinfolk holds up to 20,000 contacts, so there is room for 600 more. No one was imported.',
    ]);
  });

  it('writes nothing when the board is full', async () => {
    const contacts = Array.from({ length: 1000 }, () => buildPinnedContact());
    const { app, store } = await loadTestApplication({ contacts });
    await importEntries(app, [DANA_ENTRY], { shouldPin: true });
    expect(store.writeLog).toEqual([]);
    expect(getToastMessages(app)).toEqual([
      'The board holds up to 1,000 cards and is full. No one was imported.',
    ]);
  });

  it('reports that the contacts are not saved when the write fails', async () => {
    const { app, store } = await loadTestApplication();
    store.failNextWrite();
    await importEntries(app, [DANA_ENTRY]);
    expect(getToastMessages(app)).toEqual([
      "Couldn't save, try again",
      '1 person imported, but not saved yet',
    ]);
  });

  it('stores a failed batch together with the next one', async () => {
    const { app, store } = await loadTestApplication();
    store.failNextWrite();
    await importEntries(app, createEntries(600));
    expect(store.getRecords('contacts')).toHaveLength(600);
    expect(getToastMessages(app)).toEqual(['600 people imported']);
  });
});
