import type { Contact } from '@/lib/contacts/contact-schema';
import { formatPersonCount } from '@/lib/text/format-count';

/** Returns the name of a single contact, or the number of several. */
export function describeContacts(contacts: readonly Contact[]): string {
  const [contact] = contacts;
  return contact && contacts.length === 1
    ? contact.name
    : formatPersonCount(contacts.length);
}
