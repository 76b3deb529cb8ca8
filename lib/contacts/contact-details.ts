import {
  CONTACT_FIELD_MAX_LENGTHS,
  type Contact,
  type ContactDetails,
  type ContactTextField,
} from '@/lib/contacts/contact-schema';
import { sanitizeText, type TextConstraints } from '@/lib/text/sanitize-text';

export function getFieldConstraints(field: ContactTextField): TextConstraints {
  return {
    maxLength: CONTACT_FIELD_MAX_LENGTHS[field],
    isMultiline: field === 'notes' || field === 'address',
  };
}

/** Returns `details` in stored form. `name` is '' when the input holds no valid name. */
export function sanitizeContactDetails(
  details: Partial<ContactDetails>,
): ContactDetails {
  const sanitizeField = (field: ContactTextField) =>
    sanitizeText(details[field] ?? '', getFieldConstraints(field));
  return {
    name: sanitizeField('name'),
    role: sanitizeField('role') || undefined,
    company: sanitizeField('company') || undefined,
    phone: sanitizeField('phone') || undefined,
    email: sanitizeField('email') || undefined,
    address: sanitizeField('address') || undefined,
    notes: sanitizeField('notes'),
    birthdayMonth: details.birthdayMonth,
    birthdayDay: details.birthdayDay,
    birthdayYear: details.birthdayYear,
  };
}

/** Returns the line that appears under a contact's name. */
export function getContactSubtitle(
  contact: Pick<Contact, 'role' | 'company'>,
): string | undefined {
  return contact.role ?? contact.company;
}
