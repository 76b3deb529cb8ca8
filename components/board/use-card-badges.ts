import { useShallow } from 'zustand/react/shallow';

import { getContactSubtitle } from '@/lib/contacts/contact-details';
import type { Contact } from '@/lib/contacts/contact-schema';
import { isBirthdayUpcoming } from '@/lib/contacts/next-birthday';
import type { Label } from '@/lib/labels/label-schema';
import { useApplicationState } from '@/lib/state/application-context';
import { selectContactLabels, selectContactMemos } from '@/lib/state/selectors';
import { formatCount } from '@/lib/text/format-count';

export interface CardBadges {
  labels: readonly Label[];
  openMemoCount: number;
  hasUpcomingBirthday: boolean;
}

export function useCardBadges(contact: Contact): CardBadges {
  const labels = useApplicationState(
    useShallow((state) => selectContactLabels(state, contact.id)),
  );
  const openMemoCount = useApplicationState(
    (state) =>
      selectContactMemos(state, contact.id).filter((memo) => !memo.done).length,
  );
  const today = useApplicationState((state) => state.today);
  const hasUpcomingBirthday = isBirthdayUpcoming(contact, today);
  return { labels, openMemoCount, hasUpcomingBirthday };
}

/** Returns a card's accessible name, which starts with the person's name. */
export function describeCard(
  contact: Contact,
  { labels, openMemoCount, hasUpcomingBirthday }: CardBadges,
): string {
  return [
    contact.name,
    getContactSubtitle(contact),
    ...labels.map((label) => label.name),
    openMemoCount > 0 && formatCount(openMemoCount, 'open memo'),
    hasUpcomingBirthday && 'birthday soon',
  ]
    .filter(Boolean)
    .join(', ');
}
