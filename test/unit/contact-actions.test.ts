import {
  deleteContacts,
  setContactsColour,
  updateContactDetails,
} from '@/lib/state/actions/contact-actions';
import {
  getContact,
  getRecordSnapshot,
} from '@/test/support/application-fixtures';
import {
  buildContact,
  buildLabel,
  buildMemo,
} from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

const dana = buildContact({ role: 'Architect' });
const omar = buildContact({ name: 'Omar Pell' });
const label = buildLabel();
const memo = buildMemo({ contactId: dana.id });
const contactLabels = [dana, omar].map(({ id }) => ({
  contactId: id,
  labelId: label.id,
}));

const loadContacts = () =>
  loadTestApplication({
    contacts: [dana, omar],
    labels: [label],
    contactLabels,
    memos: [memo],
  });

describe('updateContactDetails', () => {
  it('keeps the stored name when the new name is blank', async () => {
    const { app } = await loadContacts();

    updateContactDetails(app, dana.id, { name: ' ', notes: 'Sails' });

    expect(getContact(app, dana.id)).toMatchObject({
      name: 'Dana Ruiz',
      notes: 'Sails',
    });
  });

  it('removes an emptied optional field', async () => {
    const { app } = await loadContacts();

    updateContactDetails(app, dana.id, { role: '' });

    expect(getContact(app, dana.id).role).toBeUndefined();
  });

  it.each([
    ['name', 80],
    ['role', 200],
    ['company', 200],
    ['phone', 200],
    ['email', 200],
    ['address', 200],
    ['notes', 5000],
  ])('truncates %s at %i characters', async (field, maxLength) => {
    const { app } = await loadContacts();

    updateContactDetails(app, dana.id, { [field]: 'a'.repeat(maxLength + 1) });

    expect(getContact(app, dana.id)[field]).toHaveLength(maxLength);
  });

  it('writes nothing when no field changes', async () => {
    const { app, store } = await loadContacts();

    updateContactDetails(app, dana.id, { name: ' Dana Ruiz ', phone: '' });

    expect(store.writeLog).toEqual([]);
  });

  it('does not recreate a deleted contact', async () => {
    const { app } = await loadContacts();
    deleteContacts(app, [dana.id]);

    updateContactDetails(app, dana.id, { name: 'Dana' });

    expect(getContact(app, dana.id)).toBeUndefined();
  });

  it('keeps the identity of the other contacts', async () => {
    const { app } = await loadContacts();

    updateContactDetails(app, dana.id, { name: 'Dana' });

    expect(getContact(app, omar.id)).toBe(omar);
  });
});

describe('deleteContacts', () => {
  it("removes only that contact's label links", async () => {
    const { app } = await loadContacts();

    deleteContacts(app, [dana.id]);

    expect(Object.values(getRecordSnapshot(app).contactLabels)).toEqual([
      { contactId: omar.id, labelId: label.id },
    ]);
  });

  it('stores its memos without a link', async () => {
    const { app, store } = await loadContacts();

    deleteContacts(app, [dana.id]);
    await app.writeQueue.flush();

    expect(store.getRecords('memos')).toEqual([
      { ...memo, contactId: undefined },
    ]);
  });
});

it('recolours several contacts in one write', async () => {
  const { app, store } = await loadContacts();

  setContactsColour(app, [dana.id, omar.id], 'mint');
  await app.writeQueue.flush();

  expect(store.writeLog).toEqual([
    { operation: 'put', collection: 'contacts', ids: [dana.id, omar.id] },
  ]);
});
