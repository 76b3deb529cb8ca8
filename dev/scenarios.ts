import { createFakeAddressBook } from '@/dev/fake-address-book';
import {
  generateAddressBookEntries,
  generateRecords,
} from '@/dev/generate-records';
import { createMemoryKeyValueStorage } from '@/dev/memory-key-value-storage';
import { createSampleRecords, type RecordArrays } from '@/dev/sample-records';
import { writeRecords } from '@/dev/write-records';
import type { Services } from '@/lib/device/services';
import { createKeyValueStore } from '@/lib/storage/key-value-store';
import type { Store } from '@/lib/storage/store';

type Scenario = (
  services: Services,
  parameters: URLSearchParams,
) => Partial<Services>;

/** Creates the production `Store` on an in-memory backend that holds `records`. */
function createSeededStore(records: RecordArrays): Store {
  const storage = createMemoryKeyValueStorage();
  const seeding = writeRecords(storage, records);
  return createKeyValueStore({
    ...storage,
    getAllKeys: () => seeding.then(() => storage.getAllKeys()),
  });
}

function createSampleStore(services: Services): Store {
  return createSeededStore(createSampleRecords(services.getCurrentDate()));
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('failure injected by the selected scenario'));
}

const SCENARIOS: Partial<Record<string, Scenario>> = {
  sample: (services) => ({ store: createSampleStore(services) }),
  large: (_, parameters) => {
    const getNumber = (name: string, defaultValue: number) =>
      Number(parameters.get(name) ?? defaultValue);
    const seed = getNumber('seed', 1);
    const records = generateRecords({
      seed,
      contactCount: getNumber('contacts', 10_000),
      pinnedCount: getNumber('pinned', 200),
    });
    const entries = generateAddressBookEntries({
      seed,
      count: getNumber('entries', 5000),
    });
    return {
      store: createSeededStore(records),
      addressBook: createFakeAddressBook({ permission: 'granted', entries }),
    };
  },
  'permission-denied': () => ({
    addressBook: createFakeAddressBook({ permission: 'denied' }),
  }),
  'limited-access': () => ({
    addressBook: createFakeAddressBook({ permission: 'limited' }),
  }),
  'limited-access-empty': () => ({
    addressBook: createFakeAddressBook({ permission: 'limited', entries: [] }),
  }),
  'address-book-empty': () => ({
    addressBook: createFakeAddressBook({ permission: 'granted', entries: [] }),
  }),
  'address-book-failure': ({ addressBook }) => ({
    addressBook: { ...addressBook, list: rejectOperation },
  }),
  'address-book-pending': ({ addressBook }) => ({
    addressBook: { ...addressBook, list: () => new Promise(() => undefined) },
  }),
  'no-mail': ({ linkOpener }) => ({
    linkOpener: {
      ...linkOpener,
      openUrl: async (url) =>
        !url.startsWith('mailto:') && linkOpener.openUrl(url),
    },
  }),
  'write-failure': ({ store }) => ({
    store: {
      ...store,
      put: rejectOperation,
      remove: rejectOperation,
      clear: rejectOperation,
    },
  }),
  'write-pending': ({ store }) => ({
    store: { ...store, put: () => new Promise(() => undefined) },
  }),
  'read-failure': ({ store }) => ({
    store: { ...store, getAll: rejectOperation },
  }),
};

/** Returns `services` with the overrides of the `scenario` parameter, if it has one. */
export function applyScenario(
  parameters: URLSearchParams,
  services: Services,
): Services {
  const name = parameters.get('scenario');
  if (!name) return services;
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return { ...services, ...scenario(services, parameters) };
}
