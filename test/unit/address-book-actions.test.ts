import { openSystemSettings } from '@/lib/state/actions/address-book-actions';
import { deleteContacts } from '@/lib/state/actions/contact-actions';
import { buildContact } from '@/test/support/record-factories';
import { loadTestApplication } from '@/test/support/test-services';

it('writes unsaved changes before it opens the system settings', async () => {
  const contact = buildContact();
  const { app, store } = await loadTestApplication({ contacts: [contact] });
  store.failNextWrite();
  deleteContacts(app, [contact.id]);
  await app.writeQueue.flush();

  let storedCountAtOpen;
  app.services.linkOpener.openSettings = async () => {
    storedCountAtOpen = store.getRecords('contacts').length;
  };
  await openSystemSettings(app);
  expect(storedCountAtOpen).toBe(0);
});
