import {
  generateFreeGridPositions,
  getJitteredPosition,
} from '@/lib/board/card-placement';
import { getViewportCentre } from '@/lib/board/viewport';
import type { Contact } from '@/lib/contacts/contact-schema';
import { describeContacts } from '@/lib/contacts/describe-contacts';
import { patchContacts } from '@/lib/state/actions/contact-actions';
import type { Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';
import {
  selectContactsByIds,
  selectPinnedContacts,
  selectViewport,
} from '@/lib/state/selectors';
import { dismissToast } from '@/lib/state/toasts';
import { commitUndoableChanges } from '@/lib/state/undo';

/**
 * Returns the changes that pin the unpinned among `contacts` above all other cards.
 * A card that was pinned before keeps its position. One new card goes to the visible
 * centre; several fill the free grid cells nearest to it.
 */
export function getPinChanges(app: Application, contacts: readonly Contact[]) {
  const state = app.state.getState();
  const unpinnedContacts = contacts.filter((contact) => !contact.pinned);
  const centre = getViewportCentre(selectViewport(state));
  const freePositions = generateFreeGridPositions(centre, [
    ...selectPinnedContacts(state),
    ...unpinnedContacts.filter((contact) => contact.z > 0),
  ]);
  const getFirstPosition = () =>
    unpinnedContacts.length === 1
      ? getJitteredPosition(centre, app.services.getRandomNumber)
      : freePositions.next().value;

  const put = patchContacts(app, unpinnedContacts, (contact, index) => ({
    ...(contact.z === 0 ? getFirstPosition() : {}),
    pinned: true,
    z: state.settings.maxZ + index + 1,
  }));
  return {
    contacts: { put },
    settings: { maxZ: state.settings.maxZ + put.length },
  };
}

/** Pins one contact without a toast. Returns false if the board is full. */
export function pinContact(app: Application, id: string): boolean {
  const changes = getPinChanges(
    app,
    selectContactsByIds(app.state.getState(), [id]),
  );
  // An earlier "removed from the board" notice would now be false.
  dismissToast(app, 'notice');
  return commitChanges(app, changes) !== undefined;
}

/** Pins the contacts as one undo step. Returns false if they do not all fit. */
export function pinContacts(app: Application, ids: readonly string[]): boolean {
  const changes = getPinChanges(
    app,
    selectContactsByIds(app.state.getState(), ids),
  );
  return commitUndoableChanges(app, changes, {
    message: `${describeContacts(changes.contacts.put)} pinned to the board`,
    isBoardAction: true,
  });
}

export function unpinContacts(app: Application, ids: readonly string[]): void {
  const put = patchContacts(
    app,
    selectContactsByIds(app.state.getState(), ids),
    () => ({ pinned: false }),
  );
  commitUndoableChanges(
    app,
    { contacts: { put } },
    {
      message: `${describeContacts(put)} removed from the board`,
      isBoardAction: true,
    },
  );
}
