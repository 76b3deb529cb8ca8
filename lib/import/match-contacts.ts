import { appendToGroup, groupValues } from '@/lib/collections/group-values';
import type { Contact } from '@/lib/contacts/contact-schema';
import { extractEmailAddress } from '@/lib/contacts/email-address';
import {
  arePhoneNumbersEqual,
  getDialableNumber,
} from '@/lib/contacts/phone-number';
import type {
  ImportCandidate,
  ImportedFields,
} from '@/lib/import/import-candidate';
import { normalizeSearchText } from '@/lib/search/normalize-search-text';

/** The national and international forms of a number share this many final digits. */
const PHONE_KEY_LENGTH = 6;

function areNamesEqual(left: string, right: string): boolean {
  return (
    left === right || normalizeSearchText(left) === normalizeSearchText(right)
  );
}

function getEmailKey(email: string | undefined): string | undefined {
  return email && extractEmailAddress(email).toLowerCase();
}

function hasSamePhoneOrEmail(left: ImportedFields, right: ImportedFields) {
  const emailKey = getEmailKey(left.email);
  const hasSameEmail =
    emailKey !== undefined && emailKey === getEmailKey(right.email);
  return hasSameEmail || arePhoneNumbersEqual(left.phone, right.phone);
}

/**
 * Returns a function that finds the contact that was imported from a candidate. Another
 * phone can reuse an id, so the name, the phone or the email must match as well.
 */
export function createImportedContactFinder(
  contacts: Iterable<Contact>,
): (candidate: ImportCandidate) => Contact | undefined {
  const contactsByDeviceId = groupValues(contacts, (contact) => [
    contact.deviceContactId,
    contact,
  ]);
  return (candidate) => {
    const contactsWithId = contactsByDeviceId.get(candidate.id) ?? [];
    return (
      contactsWithId.find(({ name }) => areNamesEqual(name, candidate.name)) ??
      contactsWithId.find((contact) => hasSamePhoneOrEmail(contact, candidate))
    );
  };
}

/** Returns keys of which two likely duplicates share at least one. */
function getDuplicateKeys({ name, phone, email }: ImportedFields): string[] {
  const nameKey = normalizeSearchText(name);
  const phoneKey = getDialableNumber(phone ?? '')?.slice(-PHONE_KEY_LENGTH);
  return [phoneKey, getEmailKey(email)]
    .filter((key) => key !== undefined)
    .map((key) => `${nameKey}\n${key}`);
}

/** Finds likely duplicates: the same name together with the same phone or email. */
export function createDuplicateIndex() {
  const peopleByKey = new Map<string, ImportedFields[]>();
  return {
    /** Returns whether `person` is a likely duplicate of one added earlier. */
    addPerson(person: ImportedFields): boolean {
      let isDuplicate = false;
      for (const key of getDuplicateKeys(person)) {
        isDuplicate ||= (peopleByKey.get(key) ?? []).some((other) =>
          hasSamePhoneOrEmail(person, other),
        );
        appendToGroup(peopleByKey, key, person);
      }
      return isDuplicate;
    },
  };
}
