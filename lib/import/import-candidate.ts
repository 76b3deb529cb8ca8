import { sanitizeContactDetails } from '@/lib/contacts/contact-details';
import type { Contact } from '@/lib/contacts/contact-schema';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';

export type ImportedFields = Pick<
  Contact,
  'name' | 'role' | 'company' | 'phone' | 'email'
>;

/** An address book entry in stored form. */
export interface ImportCandidate extends ImportedFields {
  /** The id in the address book. */
  id: string;
  /** Whether `name` is the company, email or phone of a nameless entry. */
  hasFallbackName: boolean;
}

/** Returns undefined if `entry` has no name, company, email or phone. */
export function createImportCandidate(
  entry: AddressBookEntry,
): ImportCandidate | undefined {
  const { name, role, company, phone, email } = sanitizeContactDetails(entry);
  const displayName =
    name || sanitizeContactDetails({ name: company ?? email ?? phone }).name;
  if (displayName === '') return undefined;
  return {
    id: entry.id,
    name: displayName,
    role,
    company,
    phone,
    email,
    hasFallbackName: name === '',
  };
}

/** Returns the values of `candidate`, and those of `contact` where it has none. */
export function mergeImportedFields(
  contact: ImportedFields,
  candidate: ImportCandidate,
): ImportedFields {
  return {
    name:
      candidate.hasFallbackName && contact.name !== ''
        ? contact.name
        : candidate.name,
    role: candidate.role ?? contact.role,
    company: candidate.company ?? contact.company,
    phone: candidate.phone ?? contact.phone,
    email: candidate.email ?? contact.email,
  };
}
