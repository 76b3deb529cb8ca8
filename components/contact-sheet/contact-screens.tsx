import { useState } from 'react';

import { ContactSheet } from '@/components/contact-sheet/contact-sheet';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { buildNewContact } from '@/lib/state/actions/contact-actions';
import { useApplication } from '@/lib/state/application-context';
import { findLimitViolation, RECORD_LIMITS } from '@/lib/state/record-limits';

export function ContactScreen({ contactId }: { contactId: string }) {
  const app = useApplication();
  // Read once, so that a deleted contact's sheet stays drawn while it closes.
  const [contact] = useState(() =>
    app.state.getState().contacts.get(contactId),
  );
  return contact ? (
    <ContactSheet initialContact={contact} />
  ) : (
    <NotFoundScreen
      title="This card is gone"
      message="The contact may have been deleted."
    />
  );
}

export function NewContactScreen({ isPinned }: { isPinned: boolean }) {
  const app = useApplication();
  const [contact] = useState(() => ({
    ...buildNewContact(app),
    pinned: isPinned,
  }));
  // The Add buttons check the limit first, but a deep link does not.
  const [limitMessage] = useState(() =>
    findLimitViolation(RECORD_LIMITS.contacts, app.state.getState(), 1),
  );
  return limitMessage ? (
    <NotFoundScreen
      title="No room for another card"
      message={`${limitMessage}.`}
    />
  ) : (
    <ContactSheet initialContact={contact} />
  );
}
