import { clampCardPosition } from '@/lib/board/geometry';
import type { Contact } from '@/lib/contacts/contact-schema';
import { renameDuplicateLabels } from '@/lib/labels/duplicate-label-names';
import { formatInvalidRecordNotice } from '@/lib/settings/invalid-record-notice';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import { EMPTY_DATA } from '@/lib/state/application-state';
import type { Application } from '@/lib/state/application';
import {
  applyChanges,
  getReferenceRepairs,
  isChangedByPatch,
} from '@/lib/state/record-changes';
import { showNotice, showToast } from '@/lib/state/toasts';
import { UnsupportedFormatError } from '@/lib/storage/storage-errors';
import type { Store } from '@/lib/storage/store';

function clampContactPosition(contact: Contact): Contact {
  const position = clampCardPosition(contact);
  return isChangedByPatch(contact, position)
    ? { ...contact, ...position }
    : contact;
}

async function readData(store: Store) {
  const collections = await Promise.all([
    store.getAll('contacts'),
    store.getAll('labels'),
    store.getAll('contactLabels'),
    store.getAll('memos'),
    store.getAll('settings'),
  ]);
  const [contacts, labels, contactLabels, memos, storedSettings] = collections;
  const records = applyChanges(EMPTY_DATA, {
    contacts: { put: contacts.records.map(clampContactPosition) },
    labels: { put: labels.records },
    contactLabels: { put: contactLabels.records },
    memos: { put: memos.records },
  });
  const settings = storedSettings.records[0] ?? DEFAULT_SETTINGS;
  const maxZ = contacts.records.reduce(
    (maximum, { z }) => Math.max(maximum, z),
    settings.maxZ,
  );
  return {
    ...applyChanges(records, getReferenceRepairs(records)),
    settings: { ...settings, maxZ },
    invalidRecordCount: collections.reduce(
      (sum, { invalidRecordCount }) => sum + invalidRecordCount,
      0,
    ),
  };
}

/** Loads the stored data and repairs it in memory. A load never writes. */
export async function loadData(app: Application): Promise<void> {
  app.state.setState({ loadStatus: 'loading' });
  try {
    const data = await readData(app.services.store);
    // Two renames in different keys leave a duplicate if only one key was written.
    const renamedLabels = renameDuplicateLabels([...data.labels.values()]);
    app.state.setState({
      ...data,
      ...applyChanges(data, { labels: { put: renamedLabels } }),
      loadStatus: 'ready',
    });
    // Stored with the next write, so that the names stay the same on later launches.
    app.writeQueue.enqueueRecords(
      'labels',
      renamedLabels.map(({ id }) => id),
    );
    if (data.invalidRecordCount > 0) {
      showToast(app, {
        kind: 'invalid-records',
        message: formatInvalidRecordNotice(data.invalidRecordCount),
      });
    }
  } catch (error) {
    app.state.setState({
      loadStatus:
        error instanceof UnsupportedFormatError
          ? 'unsupported-format'
          : 'failed',
    });
  }
}

export async function eraseAllData(app: Application): Promise<void> {
  app.writeQueue.enqueueClear();
  app.state.setState(EMPTY_DATA);
  await app.writeQueue.flush();
}

export async function eraseAllDataWithNotice(app: Application): Promise<void> {
  await eraseAllData(app);
  showNotice(
    app,
    app.state.getState().saveStatus === 'failed'
      ? 'Not erased yet. Your data is still on this phone.'
      : 'Everything erased',
  );
}

export function refreshToday(app: Application): void {
  const today = app.services.getCurrentDate();
  if (today.toDateString() !== app.state.getState().today.toDateString()) {
    app.state.setState({ today });
  }
}
