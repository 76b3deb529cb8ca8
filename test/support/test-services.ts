import { createFakeAddressBook } from '@/dev/fake-address-book';
import type { Services } from '@/lib/device/services';
import { loadData } from '@/lib/state/actions/data-actions';
import { createApplication } from '@/lib/state/application';
import {
  createMemoryStore,
  type InitialRecords,
} from '@/test/support/memory-store';

/** Monday 11 January 2027, at local noon. */
export const TEST_DATE = new Date(2027, 0, 11, 12);

let idCount = 0;

/** Creates deterministic services. The clock advances one second on each read. */
export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  let clockReadCount = 0;
  let randomNumberCount = 0;
  return {
    store: createMemoryStore(),
    addressBook: createFakeAddressBook({ permission: 'granted' }),
    linkOpener: {
      openUrl: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    DatePicker: () => null,
    playHaptic: jest.fn(),
    screenReader: { announce: jest.fn(), moveFocus: jest.fn() },
    setSystemAppearance: jest.fn(),
    locale: 'en',
    createId: () => `created-${++idCount}`,
    getCurrentDate: () =>
      new Date(TEST_DATE.getTime() + 1000 * clockReadCount++),
    // The fractional parts of the golden ratio's multiples are evenly distributed.
    getRandomNumber: () => (++randomNumberCount * 0.618034) % 1,
    ...overrides,
  };
}

/** Creates an application without a user interface and loads `records` into it. */
export async function loadTestApplication(
  records: InitialRecords = {},
  overrides: Partial<Services> = {},
) {
  const store = createMemoryStore(records);
  const app = createApplication(createTestServices({ store, ...overrides }));
  await loadData(app);
  return { app, store };
}
