import { loadData } from '@/lib/state/actions/data-actions';
import { createApplication, type Application } from '@/lib/state/application';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import type { AsyncStorageDouble } from '@/test/support/async-storage-double';
import { buildPinnedContact } from '@/test/support/record-factories';
import { createTestServices } from '@/test/support/test-services';

/** Builds `count` cards, named in A–Z order. */
export function buildCards(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPinnedContact({ name: `Card ${String(index).padStart(4, '0')}` }),
  );
}

/** Starts a new process on `storage`, with the production store. */
export async function launchApplication(storage: AsyncStorageDouble) {
  storage.restart();
  const store = createKeyValueStore(storage);
  const app = createApplication(createTestServices({ store }));
  await loadData(app);
  return app;
}

export function getContact(app: Application, id: string) {
  return app.state.getState().contacts.get(id)!;
}

/** Returns each collection as an object keyed by id, which compares in any order. */
export function getRecordSnapshot(app: Application) {
  const { contacts, labels, contactLabels, memos } = app.state.getState();
  return {
    contacts: Object.fromEntries(contacts),
    labels: Object.fromEntries(labels),
    contactLabels: Object.fromEntries(contactLabels),
    memos: Object.fromEntries(memos),
  };
}

export function getToastMessages(app: Application) {
  return app.state.getState().toasts.map(({ message }) => message);
}

export function findToastAction(app: Application, title: string) {
  return app.state
    .getState()
    .toasts.find(({ action }) => action?.title === title)?.action;
}

export function pressToastAction(app: Application, title: string) {
  findToastAction(app, title)!.onPress();
}
