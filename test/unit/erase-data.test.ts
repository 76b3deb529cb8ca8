import { generateRecords } from '@/dev/generate-records';
import { EMPTY_DATA } from '@/lib/state/application-state';
import { arrangeCardsInGrid } from '@/lib/state/actions/board-actions';
import { createContact } from '@/lib/state/actions/contact-actions';
import { eraseAllData } from '@/lib/state/actions/data-actions';
import {
  getRecordSnapshot,
  launchApplication,
  pressToastAction,
} from '@/test/support/application-fixtures';
import { buildContact } from '@/test/support/record-factories';
import { createPopulatedStore } from '@/test/support/storage-fixtures';

const records = generateRecords({ seed: 1, contactCount: 150, pinnedCount: 5 });

async function launchPopulatedApplication() {
  const { storage } = await createPopulatedStore(records);
  return { storage, app: await launchApplication(storage) };
}

it('resets the records, settings, toasts and undo history', async () => {
  const { app } = await launchPopulatedApplication();
  arrangeCardsInGrid(app);

  await eraseAllData(app);

  expect(app.state.getState()).toMatchObject(EMPTY_DATA);
});

it('removes every key, also when a write is in progress', async () => {
  const { app, storage } = await launchPopulatedApplication();
  arrangeCardsInGrid(app);

  await eraseAllData(app);

  expect([...storage.values.keys()]).toEqual([]);
});

it('completes a failed erase on Retry', async () => {
  const { app, storage } = await launchPopulatedApplication();
  storage.failNthWrite(2);
  await eraseAllData(app);

  pressToastAction(app, 'Retry');
  await app.writeQueue.flush();

  expect([...storage.values.keys()]).toEqual([]);
});

it('stores only a contact that is created after a failed erase', async () => {
  const { app, storage } = await launchPopulatedApplication();
  const dana = buildContact();
  storage.failNthWrite(2);
  await eraseAllData(app);

  createContact(app, dana);
  await app.writeQueue.flush();

  expect(getRecordSnapshot(await launchApplication(storage)).contacts).toEqual({
    [dana.id]: dana,
  });
});
