import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

import type {
  AddressBook,
  AddressBookPermission,
} from '@/lib/device/address-book';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';

// BIRTHDAY rejects the whole call on Android, and NOTE needs an iOS entitlement.
const REQUESTED_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.JOB_TITLE,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

type NativeText = string | null | undefined;

/** The native record, in which more is nullable than expo-contacts declares. */
interface NativeContactDetails {
  id: string;
  fullName?: NativeText;
  jobTitle?: NativeText;
  company?: NativeText;
  phones?: { number?: NativeText }[] | null;
  emails?: { address?: NativeText }[] | null;
}

/** A missing value is '' on iOS and null on Android. */
function findNonBlankText(...values: NativeText[]): string | undefined {
  return values.find((value) => value?.trim()) ?? undefined;
}

function convertToEntry(details: NativeContactDetails): AddressBookEntry {
  const numbers = details.phones?.map((phone) => phone.number) ?? [];
  const addresses = details.emails?.map((email) => email.address) ?? [];
  return {
    id: details.id,
    name: findNonBlankText(details.fullName),
    role: findNonBlankText(details.jobTitle),
    company: findNonBlankText(details.company),
    phone: findNonBlankText(...numbers),
    email: findNonBlankText(...addresses),
  };
}

function convertToPermission({
  granted,
  accessPrivileges,
}: ContactsPermissionResponse): AddressBookPermission {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export const nativeAddressBook: AddressBook = {
  async requestPermission() {
    return convertToPermission(await requestPermissionsAsync());
  },
  async getPermission() {
    return convertToPermission(await getPermissionsAsync());
  },
  async list() {
    // No paging: iOS enumerates from the start again for every page.
    const contacts = await Contact.getAllDetails(REQUESTED_FIELDS);
    return contacts.map(convertToEntry);
  },
  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },
};
