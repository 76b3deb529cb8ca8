import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAutosave } from '@/components/contact-sheet/use-autosave';
import { getFieldConstraints } from '@/lib/contacts/contact-details';
import type { Contact, ContactDetails } from '@/lib/contacts/contact-schema';
import type { PaperColour } from '@/lib/contacts/paper-colour';
import {
  createContact,
  discardContact,
  setContactsColour,
  updateContactDetails,
} from '@/lib/state/actions/contact-actions';
import { pinContact, unpinContacts } from '@/lib/state/actions/pin-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { showNotice } from '@/lib/state/toasts';
import { sanitizeText } from '@/lib/text/sanitize-text';

export type DetailEdits = Partial<ContactDetails>;

function isValidName(name: string): boolean {
  return sanitizeText(name, getFieldConstraints('name')) !== '';
}

/**
 * Holds the text as it was typed, over the stored contact, and saves it. A nameless
 * `initialContact` is new: it is stored once it has a name, and discarded if it has
 * none when the component unmounts.
 */
export function useContactDraft(initialContact: Contact) {
  const app = useApplication();
  const { id } = initialContact;
  const isNew = initialContact.name === '';
  const storedContact = useApplicationState((state) => state.contacts.get(id));
  const isStored = storedContact !== undefined;

  // The contact before it is created and after it is deleted.
  const [contact, setContact] = useState(initialContact);
  if (isStored && storedContact !== contact) setContact(storedContact);
  const isDeleted = !isStored && contact.name !== '';

  const [edits, setEdits] = useState<DetailEdits>({});
  // A flush can follow a keystroke before React has rendered it.
  const latestEdits = useRef(edits);
  const draft = { ...contact, ...edits };
  const hasName = isValidName(draft.name);

  function isContactStored() {
    return app.state.getState().contacts.has(id);
  }

  /** Deleting a name letter by letter autosaves its prefixes, none of which was meant. */
  function getEditsToStore(): DetailEdits {
    const { name = contact.name } = latestEdits.current;
    const wasNameDeleted =
      !isValidName(name) && initialContact.name.startsWith(contact.name);
    return wasNameDeleted
      ? { ...latestEdits.current, name: initialContact.name }
      : latestEdits.current;
  }

  const { isSavePending, scheduleSave, flushSave } = useAutosave(() => {
    if (isContactStored()) updateContactDetails(app, id, getEditsToStore());
    else if (!isDeleted)
      createContact(app, { ...contact, ...latestEdits.current });
  });

  const finishNewContact = useEffectEvent(() => {
    const newContact = isNew && app.state.getState().contacts.get(id);
    if (!newContact) return;
    if (!hasName) discardContact(app, id);
    // Its row can be far out of view, and there is no card to see.
    else if (!initialContact.pinned)
      showNotice(app, `${newContact.name} added`);
  });
  useEffect(() => () => finishNewContact(), []);

  function editDetails(patch: DetailEdits) {
    latestEdits.current = { ...latestEdits.current, ...patch };
    setEdits(latestEdits.current);
    scheduleSave();
  }

  function setColour(colour: PaperColour) {
    flushSave();
    if (isContactStored()) setContactsColour(app, [id], colour);
    else setContact({ ...contact, colour });
  }

  function setPinned(pinned: boolean) {
    flushSave();
    if (!isContactStored()) setContact({ ...contact, pinned });
    else if (pinned) pinContact(app, id);
    else unpinContacts(app, [id]);
  }

  return {
    draft,
    /** The last valid name. */
    storedName: contact.name,
    isNew,
    isStored,
    isDeleted,
    hasName,
    isSavePending,
    editDetails,
    setColour,
    setPinned,
    flushSave,
  };
}
