import { getCascadedPosition, getRandomTilt } from '@/lib/board/card-placement';
import { getViewportCentre } from '@/lib/board/viewport';
import { sanitizeContactDetails } from '@/lib/contacts/contact-details';
import type { Contact, ContactDetails } from '@/lib/contacts/contact-schema';
import { describeContacts } from '@/lib/contacts/describe-contacts';
import {
  getPaperColourByIndex,
  type PaperColour,
} from '@/lib/contacts/paper-colour';
import { getTimestamp, type Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';
import { isChangedByPatch } from '@/lib/state/record-changes';
import { findLimitViolation, RECORD_LIMITS } from '@/lib/state/record-limits';
import {
  selectContactsByIds,
  selectPinnedContacts,
  selectViewport,
} from '@/lib/state/selectors';
import { showNotice } from '@/lib/state/toasts';
import { commitUndoableChanges } from '@/lib/state/undo';

/** Returns the contacts that their patch changes, with the patch applied. */
export function patchContacts(
  app: Application,
  contacts: readonly Contact[],
  getPatch: (contact: Contact, index: number) => Partial<Contact>,
): Contact[] {
  const updatedAt = getTimestamp(app);
  return contacts.flatMap((contact, index) => {
    const patch = getPatch(contact, index);
    return isChangedByPatch(contact, patch)
      ? [{ ...contact, ...patch, updatedAt }]
      : [];
  });
}

/** Builds an empty, unpinned, unstored contact. `offset` is its index in a batch. */
export function buildNewContact(app: Application, offset = 0): Contact {
  const timestamp = getTimestamp(app);
  return {
    id: app.services.createId(),
    name: '',
    notes: '',
    colour: getPaperColourByIndex(app.state.getState().contacts.size + offset),
    pinned: false,
    x: 0,
    y: 0,
    z: 0,
    tilt: getRandomTilt(app.services.getRandomNumber),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns whether one more contact fits. If not, it shows the limit's message. */
export function checkContactCapacity(app: Application): boolean {
  const violation = findLimitViolation(
    RECORD_LIMITS.contacts,
    app.state.getState(),
    1,
  );
  if (violation) showNotice(app, violation);
  return violation === undefined;
}

/**
 * Stores `draft`, which comes from `buildNewContact`, and returns whether it did:
 * a draft without a name is not stored. With `draft.pinned`, the card goes to the
 * visible centre, or the contact is stored unpinned if the board is full.
 */
export function createContact(app: Application, draft: Contact): boolean {
  const state = app.state.getState();
  const contact = { ...draft, ...sanitizeContactDetails(draft), pinned: false };
  if (contact.name === '' || state.contacts.has(contact.id)) return false;

  const pinViolation = findLimitViolation(
    RECORD_LIMITS.pinnedCards,
    state,
    Number(draft.pinned),
  );
  if (pinViolation) showNotice(app, pinViolation);
  if (!draft.pinned || pinViolation) {
    return commitChanges(app, { contacts: { put: [contact] } }) !== undefined;
  }

  const maxZ = state.settings.maxZ + 1;
  const position = getCascadedPosition(
    getViewportCentre(selectViewport(state)),
    selectPinnedContacts(state),
  );
  const put = [{ ...contact, ...position, pinned: true, z: maxZ }];
  return (
    commitChanges(app, { contacts: { put }, settings: { maxZ } }) !== undefined
  );
}

/** Reverts `createContact`, without a toast or an undo step. */
export function discardContact(app: Application, id: string): void {
  commitChanges(app, { contacts: { remove: [id] } });
}

/** Stores the given fields of `details`. An empty name keeps the stored name. */
export function updateContactDetails(
  app: Application,
  id: string,
  details: Partial<ContactDetails>,
): void {
  const put = patchContacts(
    app,
    selectContactsByIds(app.state.getState(), [id]),
    (contact) => {
      const patch = sanitizeContactDetails({ ...contact, ...details });
      return { ...patch, name: patch.name || contact.name };
    },
  );
  commitChanges(app, { contacts: { put } });
}

export function setContactsColour(
  app: Application,
  ids: readonly string[],
  colour: PaperColour,
  { hasToast = false } = {},
): void {
  const put = patchContacts(
    app,
    selectContactsByIds(app.state.getState(), ids),
    () => ({ colour }),
  );
  commitUndoableChanges(
    app,
    { contacts: { put } },
    {
      message: hasToast ? `${describeContacts(put)} recoloured` : undefined,
      isBoardAction: put.some((contact) => contact.pinned),
    },
  );
}

/** Deletes the contacts, removes their label links and unlinks their memos. */
export function deleteContacts(app: Application, ids: readonly string[]): void {
  const contacts = selectContactsByIds(app.state.getState(), ids);
  commitUndoableChanges(
    app,
    { contacts: { remove: ids } },
    { message: `${describeContacts(contacts)} deleted` },
  );
}
