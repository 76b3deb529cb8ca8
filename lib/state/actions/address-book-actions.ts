import type { AddressBookPermission } from '@/lib/device/address-book';
import type { AddressBookEntry } from '@/lib/import/address-book-entry';
import type { Application } from '@/lib/state/application';
import { showNotice } from '@/lib/state/toasts';

export interface AddressBookResult {
  status: AddressBookPermission | 'failed';
  /** Defined when `status` is `granted` or `limited`. */
  entries?: readonly AddressBookEntry[];
}

/** Never rejects. Only with `canPrompt` does it show the permission prompt. */
export async function readAddressBook(
  app: Application,
  { canPrompt }: { canPrompt: boolean },
): Promise<AddressBookResult> {
  const { addressBook } = app.services;
  try {
    const status = canPrompt
      ? await addressBook.requestPermission()
      : await addressBook.getPermission();
    if (status === 'denied') return { status };
    return { status, entries: await addressBook.list() };
  } catch {
    return { status: 'failed' };
  }
}

export async function extendLimitedAccess(app: Application): Promise<void> {
  await app.services.addressBook
    .extendLimitedAccess()
    .catch(() =>
      showNotice(app, "Couldn't open your contacts. Choose them in Settings."),
    );
}

export async function openSystemSettings(app: Application): Promise<void> {
  // The system can terminate the app when a permission changes.
  await app.writeQueue.flush();
  await app.services.linkOpener
    .openSettings()
    .catch(() => showNotice(app, "Can't open Settings on this device"));
}
