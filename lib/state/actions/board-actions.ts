import { getRandomTilt } from '@/lib/board/card-placement';
import { clampCardPosition, type Point } from '@/lib/board/geometry';
import { getGridPosition, getGridViewport } from '@/lib/board/grid-layout';
import type { Contact } from '@/lib/contacts/contact-schema';
import { createNameComparator } from '@/lib/contacts/name-order';
import { patchContacts } from '@/lib/state/actions/contact-actions';
import {
  centreViewportOnCard,
  convertViewportToSettings,
} from '@/lib/state/actions/viewport-actions';
import type { Application } from '@/lib/state/application';
import { hasDiffs } from '@/lib/state/commit';
import {
  selectContactsByIds,
  selectIsAnyCardVisible,
  selectPinnedContacts,
  selectViewport,
} from '@/lib/state/selectors';
import { showNotice } from '@/lib/state/toasts';
import { commitUndoableChanges, revertUndoEntry } from '@/lib/state/undo';

const MOVE_STEP_DISTANCE = 50;

/**
 * Moves the card to `position`, clamped to the canvas, above all other cards.
 * Ignores a non-finite `position`: JSON stores it as null, which fails validation.
 */
export function moveCard(
  app: Application,
  contactId: string,
  position: Point,
): void {
  const state = app.state.getState();
  const card = state.contacts.get(contactId);
  if (!card?.pinned || ![position.x, position.y].every(Number.isFinite)) return;

  const maxZ = state.settings.maxZ + 1;
  const put = patchContacts(app, [card], () => ({
    ...clampCardPosition({
      x: Math.round(position.x),
      y: Math.round(position.y),
    }),
    z: maxZ,
  }));
  commitUndoableChanges(
    app,
    { contacts: { put }, settings: { maxZ } },
    { isBoardAction: true },
  );
}

export function resetCardTilt(app: Application, contactId: string): void {
  const put = patchContacts(
    app,
    selectContactsByIds(app.state.getState(), [contactId]),
    () => ({ tilt: 0 }),
  );
  commitUndoableChanges(app, { contacts: { put } }, { isBoardAction: true });
}

export function randomizeCardTilts(app: Application): void {
  const put = patchContacts(
    app,
    selectPinnedContacts(app.state.getState()),
    () => ({
      tilt: getRandomTilt(app.services.getRandomNumber),
    }),
  );
  commitUndoableChanges(app, { contacts: { put } }, { isBoardAction: true });
}

export function arrangeCardsInGrid(app: Application): void {
  const state = app.state.getState();
  const cards = [...selectPinnedContacts(state)].sort(
    createNameComparator(app.services.locale),
  );
  if (cards.length === 0) return;

  const put = patchContacts(app, cards, (_, index) => ({
    ...getGridPosition(index),
    tilt: 0,
    z: index + 1,
  }));
  const viewport = selectViewport(state);
  const settings = {
    ...convertViewportToSettings(
      getGridViewport(cards.length, viewport.scale, state.viewportSize),
    ),
    maxZ: Math.max(state.settings.maxZ, cards.length),
  };
  commitUndoableChanges(
    app,
    { contacts: { put }, settings },
    {
      message: 'Board tidied',
      isBoardAction: true,
      settings: convertViewportToSettings(viewport),
    },
  );
}

/** Moves the viewport to the first of `cards` unless one of them is in view. */
function revealCards(app: Application, cards: readonly Contact[]): void {
  const [firstCard] = cards;
  if (firstCard && !selectIsAnyCardVisible(app.state.getState(), cards)) {
    centreViewportOnCard(app, firstCard);
  }
}

/** Moves the card one step along the unit vector `direction` and keeps it in view. */
export function moveCardByStep(
  app: Application,
  contactId: string,
  direction: Point,
): void {
  const contact = app.state.getState().contacts.get(contactId);
  if (!contact) return;
  moveCard(app, contactId, {
    x: contact.x + direction.x * MOVE_STEP_DISTANCE,
    y: contact.y + direction.y * MOVE_STEP_DISTANCE,
  });
  revealCards(app, selectContactsByIds(app.state.getState(), [contactId]));
}

/** Reverts the latest board action that still has an effect, and brings it into view. */
export function undoLastBoardAction(app: Application): void {
  for (const entry of [...app.state.getState().undoHistory].reverse()) {
    const diffs = revertUndoEntry(app, entry);
    if (!diffs) return;
    if (hasDiffs(diffs)) {
      revealCards(
        app,
        diffs.contacts.flatMap(({ after }) => (after?.pinned ? [after] : [])),
      );
      return;
    }
  }
  showNotice(app, 'Nothing left to undo');
}
