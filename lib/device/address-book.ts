import type { AddressBookEntry } from '@/lib/import/address-book-entry';

/** `limited` is the iOS state in which only the people the user shared are listed. */
export type AddressBookPermission = 'granted' | 'limited' | 'denied';

/** Read-only access to the phone's address book. */
export interface AddressBook {
  /** Shows the system prompt when the platform allows it. */
  requestPermission(): Promise<AddressBookPermission>;
  /** Reads the current permission without a prompt. */
  getPermission(): Promise<AddressBookPermission>;
  list(): Promise<AddressBookEntry[]>;
  /** Shows the system picker that extends `limited` access. */
  extendLimitedAccess(): Promise<void>;
}
