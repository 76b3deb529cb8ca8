import type { Contact } from '@/lib/contacts/contact-schema';
import { buildContact } from '@/test/support/record-factories';
import { renderApp } from '@/test/support/render-app';

export const CONTACT_ID = 'dana';
export const SHEET_URL = `/contact/${CONTACT_ID}`;
export const AUTOSAVE_DELAY_MS = 500;

/** Opens the sheet of a stored contact that has `fields`. */
export async function renderContactSheet(
  fields: Partial<Contact> = {},
  { records, services }: Parameters<typeof renderApp>[0] = {},
) {
  const contacts = [buildContact({ id: CONTACT_ID, ...fields })];
  const app = await renderApp({
    url: SHEET_URL,
    records: { contacts, ...records },
    services,
  });
  return {
    ...app,
    getStoredContact: () => app.store.getRecords('contacts')[0],
  };
}
