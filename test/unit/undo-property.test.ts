import * as fc from 'fast-check';

import { undoLastBoardAction } from '@/lib/state/actions/board-actions';
import {
  getRecordSnapshot,
  launchApplication,
  pressToastAction,
} from '@/test/support/application-fixtures';
import {
  BOARD_UNDO_ACTIONS,
  createActionArbitrary,
  EDIT_ACTIONS,
  runRandomAction,
  TOAST_UNDO_ACTIONS,
} from '@/test/support/random-actions';
import { buildMultiKeyRecords } from '@/test/support/recovery-checks';
import { createPopulatedStore } from '@/test/support/storage-fixtures';

const records = buildMultiKeyRecords();

const serializeRecords = (app) => JSON.stringify(getRecordSnapshot(app));

it.each([
  ["the Board's Undo", BOARD_UNDO_ACTIONS, undoLastBoardAction],
  [
    "a toast's Undo",
    TOAST_UNDO_ACTIONS,
    (app) => pressToastAction(app, 'Undo'),
  ],
])(
  'restores every record with %s, in memory and after a restart',
  async (_, actions, undoAction) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(createActionArbitrary(EDIT_ACTIONS), { maxLength: 6 }),
        createActionArbitrary(actions),
        fc.boolean(),
        async (earlierActions, action, isSavedBeforeUndo) => {
          const { storage } = await createPopulatedStore(records);
          const app = await launchApplication(storage);
          for (const earlierAction of earlierActions)
            await runRandomAction(app, earlierAction);
          const expectedJson = serializeRecords(app);
          const expectedRecords = JSON.parse(expectedJson);
          await runRandomAction(app, action);
          fc.pre(serializeRecords(app) !== expectedJson);
          if (isSavedBeforeUndo) await app.writeQueue.flush();

          undoAction(app);
          await app.writeQueue.flush();

          const restartedApp = await launchApplication(storage);
          expect(JSON.parse(serializeRecords(app))).toEqual(expectedRecords);
          expect(getRecordSnapshot(restartedApp)).toEqual(expectedRecords);
        },
      ),
      { numRuns: 50 },
    );
  },
);
