import * as fc from 'fast-check';

import type { Application } from '@/lib/state/application';
import { launchApplication } from '@/test/support/application-fixtures';
import {
  createActionArbitrary,
  EDIT_ACTIONS,
  ERASE_ACTIONS,
  runRandomAction,
} from '@/test/support/random-actions';
import {
  buildMultiKeyRecords,
  expectRecovery,
} from '@/test/support/recovery-checks';
import { createPopulatedStore } from '@/test/support/storage-fixtures';

const records = buildMultiKeyRecords();

/** The model: the last state that `app` reported as saved, and every later state. */
function trackRecoverableStates(app: Application) {
  const states = [app.state.getState()];
  app.state.subscribe((state, previousState) => {
    if (state.saveStatus === 'saved' && previousState.saveStatus !== 'saved') {
      states.length = 0;
    }
    states.push(state);
  });
  return states;
}

const FAULTS = {
  none: () => {},
  failOneWrite: (storage, writeCount) => storage.failNthWrite(writeCount + 1),
  failManifestWrite: (storage) => storage.failNextManifestWrite(),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: createActionArbitrary(EDIT_ACTIONS), weight: 60 },
    { arbitrary: createActionArbitrary(ERASE_ACTIONS), weight: 1 },
  ),
  fault: fc.constantFrom('none', 'none', 'failOneWrite', 'failManifestWrite'),
  writeCountBeforeFault: fc.nat(3),
  // A low count starts the next step while a write is in progress.
  microtaskCount: fc.constantFrom(0, 5, 20, 200),
});

/** One process, from launch to termination. Without a `writeLimit`, no write is interrupted. */
const processArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
  writeLimit: fc.option(fc.nat(15), { freq: 2, nil: undefined }),
});

async function runStep(app, storage, step) {
  FAULTS[step.fault](storage, step.writeCountBeforeFault);
  await runRandomAction(app, step.action);
  for (let count = 0; count < step.microtaskCount; count += 1) {
    await Promise.resolve();
  }
}

it('loses no acknowledged write through failures and restarts', async () => {
  const processesArbitrary = fc.array(processArbitrary, {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(processesArbitrary, async (processes) => {
      const { storage } = await createPopulatedStore(records);
      let app = await launchApplication(storage);

      for (const { steps, writeLimit } of processes) {
        const recoverableStates = trackRecoverableStates(app);
        storage.stopWritesAfter(writeLimit ?? Infinity);
        for (const step of steps) await runStep(app, storage, step);
        await app.writeQueue.flush();
        const finalState = app.state.getState();

        app = await launchApplication(storage);

        expectRecovery(
          app.state.getState(),
          finalState.saveStatus === 'saved' ? [finalState] : recoverableStates,
        );
      }
    }),
    { numRuns: 100 },
  );
});
