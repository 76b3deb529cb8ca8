import * as fc from 'fast-check';

import { createRandomSource, type RandomSource } from '@/dev/generate-random';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import { TAPE_COLOURS } from '@/lib/labels/label-schema';
import * as boardActions from '@/lib/state/actions/board-actions';
import * as contactActions from '@/lib/state/actions/contact-actions';
import { eraseAllData } from '@/lib/state/actions/data-actions';
import { importContacts } from '@/lib/state/actions/import-actions';
import * as labelActions from '@/lib/state/actions/label-actions';
import * as memoActions from '@/lib/state/actions/memo-actions';
import { saveMemoDraft } from '@/lib/state/actions/memo-draft-actions';
import * as pinActions from '@/lib/state/actions/pin-actions';
import * as settingsActions from '@/lib/state/actions/settings-actions';
import * as viewportActions from '@/lib/state/actions/viewport-actions';
import type { Application } from '@/lib/state/application';
import { selectPinnedContacts } from '@/lib/state/selectors';
import { findToastAction } from '@/test/support/application-fixtures';

// Few values, so that names collide and imports repeat.
const TEXTS = ['Work', 'WORK', ' Łucja Małek ', '🌻'.repeat(50), 'a\nb', ' '];

/** Draws action arguments from the current state of `app`. */
function createArgumentSource(app: Application, random: RandomSource) {
  const state = app.state.getState();
  const pickId = (ids) => random.pickItem([...ids, 'missing']);
  const pickLink = () =>
    random.pickItem([
      ...state.contactLabels.values(),
      { contactId: 'missing', labelId: 'missing' },
    ]);
  const pickContactId = () => pickId(state.contacts.keys());
  const pickText = () => random.pickItem(TEXTS);
  const pickCoordinate = () => random.getInteger(-1000, 4000);
  return {
    ...random,
    pickLink,
    pickContactId,
    pickText,
    pickCoordinate,
    pickContactIds: () => [
      ...new Set(
        Array.from({ length: random.getInteger(1, 12) }, pickContactId),
      ),
    ],
    pickCardId: () => pickId(selectPinnedContacts(state).map(({ id }) => id)),
    pickLabelId: () => pickId(state.labels.keys()),
    pickMemoId: () => pickId(state.memos.keys()),
    pickColour: () => random.pickItem(PAPER_COLOURS),
    pickLabelFields: () => ({
      name: pickText(),
      tapeColour: random.pickItem(TAPE_COLOURS),
    }),
  };
}

type RandomActions = Record<
  string,
  (app: Application, source: ReturnType<typeof createArgumentSource>) => unknown
>;

/** The actions that the Board's Undo button reverts. */
export const BOARD_UNDO_ACTIONS: RandomActions = {
  moveCard: (app, { pickCardId, pickCoordinate }) =>
    boardActions.moveCard(app, pickCardId(), {
      x: pickCoordinate(),
      y: pickCoordinate(),
    }),
  resetCardTilt: (app, { pickCardId }) =>
    boardActions.resetCardTilt(app, pickCardId()),
  randomizeCardTilts: boardActions.randomizeCardTilts,
  arrangeCardsInGrid: boardActions.arrangeCardsInGrid,
  setCardColour: (app, { pickCardId, pickColour }) =>
    contactActions.setContactsColour(app, [pickCardId()], pickColour()),
  pinContacts: (app, { pickContactIds }) =>
    pinActions.pinContacts(app, pickContactIds()),
  unpinContacts: (app, { pickContactIds }) =>
    pinActions.unpinContacts(app, pickContactIds()),
};

const WITH_TOAST = { hasToast: true };

/** The actions that a toast's Undo reverts. */
export const TOAST_UNDO_ACTIONS: RandomActions = {
  arrangeCardsInGrid: BOARD_UNDO_ACTIONS.arrangeCardsInGrid!,
  pinContacts: BOARD_UNDO_ACTIONS.pinContacts!,
  unpinContacts: BOARD_UNDO_ACTIONS.unpinContacts!,
  setContactsColour: (app, { pickContactIds, pickColour }) =>
    contactActions.setContactsColour(
      app,
      pickContactIds(),
      pickColour(),
      WITH_TOAST,
    ),
  deleteContacts: (app, { pickContactIds }) =>
    contactActions.deleteContacts(app, pickContactIds()),
  deleteLabel: (app, { pickLink }) =>
    labelActions.deleteLabel(app, pickLink().labelId),
  addContactsToLabel: (app, { pickContactIds, pickLabelId }) =>
    labelActions.addContactsToLabel(
      app,
      pickContactIds(),
      pickLabelId(),
      WITH_TOAST,
    ),
  removeContactFromLabel: (app, { pickLink }) => {
    const { contactId, labelId } = pickLink();
    labelActions.removeContactFromLabel(app, contactId, labelId, WITH_TOAST);
  },
  deleteMemo: (app, { pickMemoId }) =>
    memoActions.deleteMemo(app, pickMemoId()),
  importContacts: (app, { getInteger, getBoolean, pickItem }) => {
    const candidates = Array.from(
      { length: getInteger(1, 12) },
      (_, index) => ({
        id: `device-${index}`,
        name: `Person ${index}`,
        role: pickItem(['Baker', 'Nurse']),
        hasFallbackName: false,
      }),
    );
    return importContacts(app, candidates, {
      reimportPolicy: pickItem(['skip', 'update'] as const),
      shouldPin: getBoolean(0.5),
    });
  },
};

/** Every action but erase, which would empty most sequences early. */
export const EDIT_ACTIONS: RandomActions = {
  ...BOARD_UNDO_ACTIONS,
  ...TOAST_UNDO_ACTIONS,
  undoLastBoardAction: boardActions.undoLastBoardAction,
  pressUndo: (app) => findToastAction(app, 'Undo')?.onPress(),
  pressRetry: (app) => findToastAction(app, 'Retry')?.onPress(),
  createContact: (app, { pickText, getBoolean }) =>
    contactActions.createContact(app, {
      ...contactActions.buildNewContact(app),
      name: pickText(),
      pinned: getBoolean(0.5),
    }),
  updateContactDetails: (app, { pickContactId, pickText }) =>
    contactActions.updateContactDetails(app, pickContactId(), {
      name: pickText(),
      notes: pickText(),
    }),
  pinContact: (app, { pickContactId }) =>
    pinActions.pinContact(app, pickContactId()),
  createLabel: (app, { pickLabelFields }) =>
    labelActions.createLabel(app, pickLabelFields()),
  updateLabel: (app, { pickLabelId, pickLabelFields }) =>
    labelActions.updateLabel(app, pickLabelId(), pickLabelFields()),
  moveLabel: (app, { getInteger }) =>
    labelActions.moveLabel(app, getInteger(0, 110), getInteger(0, 110)),
  saveMemo: (app, source) =>
    memoActions.saveMemo(
      app,
      source.getBoolean(0.5) ? source.pickMemoId() : app.services.createId(),
      {
        text: source.pickText(),
        colour: source.pickColour(),
        contactId: source.pickContactId(),
      },
    ),
  saveAndRevertMemoDraft: (app, { pickMemoId, pickText, pickColour }) => {
    const fields = { text: pickText(), colour: pickColour() };
    const revertDraft = saveMemoDraft(app, pickMemoId(), fields);
    revertDraft?.();
  },
  setMemoDone: (app, { pickMemoId, getBoolean }) =>
    memoActions.setMemoDone(app, pickMemoId(), getBoolean(0.5)),
  setViewport: (app, { pickItem, pickCoordinate }) =>
    viewportActions.setViewport(app, {
      scale: pickItem([0.5, 1, 2]),
      offsetX: pickCoordinate(),
      offsetY: pickCoordinate(),
    }),
  focusCard: (app, { pickCardId }) =>
    viewportActions.focusCard(app, pickCardId()),
  setAppearance: (app, { pickItem }) =>
    settingsActions.setAppearance(app, pickItem(['light', 'dark'] as const)),
  setBoardLocked: (app, { getBoolean }) =>
    settingsActions.setBoardLocked(app, getBoolean(0.5)),
};

export const ERASE_ACTIONS: RandomActions = { eraseAllData };

const ALL_ACTIONS = { ...EDIT_ACTIONS, ...ERASE_ACTIONS };

/** Generates the name of one of `actions` and the seed of its arguments. */
export function createActionArbitrary(actions: RandomActions) {
  return fc.record({
    name: fc.noBias(fc.constantFrom(...Object.keys(actions))),
    seed: fc.noShrink(fc.noBias(fc.nat())),
  });
}

export function runRandomAction(app: Application, { name, seed }) {
  const source = createArgumentSource(app, createRandomSource(seed));
  return ALL_ACTIONS[name]!(app, source);
}
