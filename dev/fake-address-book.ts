import { SAMPLE_ADDRESS_BOOK_ENTRIES } from '@/dev/sample-address-book-entries';
import type {
  AddressBook,
  AddressBookPermission,
} from '@/lib/device/address-book';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';

/** Under `limited`, this many entries are shared at first and on each extension. */
const SHARED_BATCH_SIZE = 4;

interface FakeAddressBookOptions {
  permission: AddressBookPermission;
  entries?: readonly AddressBookEntry[];
}

export function createFakeAddressBook({
  permission,
  entries = SAMPLE_ADDRESS_BOOK_ENTRIES,
}: FakeAddressBookOptions): AddressBook {
  let sharedCount =
    permission === 'limited' ? SHARED_BATCH_SIZE : entries.length;

  return {
    requestPermission: () => Promise.resolve(permission),
    getPermission: () => Promise.resolve(permission),
    list: () =>
      permission === 'denied'
        ? Promise.reject(new Error('cannot list: permission is "denied"'))
        : Promise.resolve(entries.slice(0, sharedCount)),
    extendLimitedAccess() {
      sharedCount += SHARED_BATCH_SIZE;
      return Promise.resolve();
    },
  };
}
