import {
  arrangeCardsInGrid,
  undoLastBoardAction,
} from '@/lib/state/actions/board-actions';
import { deleteContacts } from '@/lib/state/actions/contact-actions';
import { eraseAllData } from '@/lib/state/actions/data-actions';
import { importContacts } from '@/lib/state/actions/import-actions';
import { deleteLabel, updateLabel } from '@/lib/state/actions/label-actions';
import type { Application } from '@/lib/state/application';
import {
  launchApplication,
  pressToastAction,
} from '@/test/support/application-fixtures';
import {
  buildMultiKeyRecords,
  expectRecovery,
} from '@/test/support/recovery-checks';
import { createPopulatedStore } from '@/test/support/storage-fixtures';

type Action = (app: Application) => unknown;

const records = buildMultiKeyRecords();
const firstLabel = records.labels[0]!;
const lastLabel = records.labels.at(-1)!;

const deleteFirstContact = (app) =>
  deleteContacts(app, [records.contacts[0]!.id]);
const deleteFirstLabel = (app) => deleteLabel(app, firstLabel.id);
const pressUndo = (app) => pressToastAction(app, 'Undo');

function importPeople(app, length, shouldPin) {
  const candidates = Array.from({ length }, (_, index) => ({
    id: `device-${index}`,
    name: `Person ${index}`,
    hasFallbackName: false,
  }));
  return importContacts(app, candidates, { reimportPolicy: 'skip', shouldPin });
}
const importInBatches = (app) => importPeople(app, 600, false);
const importAndPin = (app) => importPeople(app, 250, true);

function transferLabelName(app) {
  // The first write is still in progress, so both renames are written in one batch.
  updateLabel(app, firstLabel.id, { ...firstLabel, tapeColour: 'grey' });
  updateLabel(app, lastLabel.id, { ...lastLabel, name: 'Renamed' });
  updateLabel(app, firstLabel.id, { ...firstLabel, name: lastLabel.name });
}

/** Runs `setUp` to completion, then `action` until `writeLimit` keys are written. */
async function runWithWriteLimit(writeLimit, action: Action, setUp?: Action) {
  const { storage } = await createPopulatedStore(records);
  const app = await launchApplication(storage);
  await setUp?.(app);
  await app.writeQueue.flush();
  const stateBefore = app.state.getState();
  storage.writtenKeys.length = 0;

  storage.stopWritesAfter(writeLimit);
  await action(app);
  await app.writeQueue.flush();
  return { storage, states: [stateBefore, app.state.getState()] };
}

it.each<{ title: string; action: Action; setUp?: Action }>([
  { title: 'deleting a contact', action: deleteFirstContact },
  { title: 'deleting a label', action: deleteFirstLabel },
  { title: 'an import in batches', action: importInBatches },
  { title: 'an import that pins', action: importAndPin },
  { title: 'Tidy', action: arrangeCardsInGrid },
  { title: 'erasing everything', action: eraseAllData },
  {
    title: 'undoing Tidy',
    setUp: arrangeCardsInGrid,
    action: undoLastBoardAction,
  },
  {
    title: 'undoing a contact deletion',
    setUp: deleteFirstContact,
    action: pressUndo,
  },
  {
    title: 'undoing a label deletion',
    setUp: deleteFirstLabel,
    action: pressUndo,
  },
  { title: 'undoing an import', setUp: importInBatches, action: pressUndo },
])(
  'recovers from a stop after each key write of $title',
  async ({ action, setUp }) => {
    const completeRun = await runWithWriteLimit(Infinity, action, setUp);
    const writeCount = completeRun.storage.writtenKeys.length;
    expect(writeCount).toBeGreaterThan(1);

    for (let writeLimit = 0; writeLimit <= writeCount; writeLimit += 1) {
      const { storage, states } = await runWithWriteLimit(
        writeLimit,
        action,
        setUp,
      );

      const app = await launchApplication(storage);

      expectRecovery(app.state.getState(), states);
    }
  },
);

it('keeps label names unique when one of two renames is written', async () => {
  const { storage } = await runWithWriteLimit(2, transferLabelName);

  const { labels } = (await launchApplication(storage)).state.getState();

  expect([firstLabel, lastLabel].map(({ id }) => labels.get(id)?.name)).toEqual(
    [lastLabel.name, `${lastLabel.name} 2`],
  );
});
