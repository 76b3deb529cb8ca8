import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createContactDirectory,
  type ContactDirectory,
} from '@/lib/contacts/contact-directory';
import type { Contact } from '@/lib/contacts/contact-schema';
import type { Services } from '@/lib/device/services';
import {
  createInitialState,
  type ApplicationState,
} from '@/lib/state/application-state';
import { createWriteQueue, type WriteQueue } from '@/lib/state/write-queue';

/** The first argument of every action. */
export interface Application {
  services: Services;
  state: StoreApi<ApplicationState>;
  writeQueue: WriteQueue;
  /** The A–Z order and search text of `state.contacts`. */
  directory: ContactDirectory<Contact>;
}

export function createApplication(services: Services): Application {
  const state = createStore(() =>
    createInitialState(services.getCurrentDate()),
  );
  return {
    services,
    state,
    writeQueue: createWriteQueue(services.store, state),
    directory: createContactDirectory(services.locale),
  };
}

export function getTimestamp(app: Application): string {
  return app.services.getCurrentDate().toISOString();
}
