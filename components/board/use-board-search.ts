import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSearchQuery } from '@/components/person-list/use-search-query';
import { searchEntries } from '@/lib/search/search-entries';
import { focusCard } from '@/lib/state/actions/viewport-actions';
import { useApplication, useAppState } from '@/lib/state/application-context';

/** Searches the pinned cards and keeps the viewport on the current match. */
export function useBoardSearch() {
  const app = useApplication();
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState<{
    query: string;
    contactId: string | undefined;
  }>();
  const { text, setText, query } = useSearchQuery();

  const matchIds = useAppState(
    useShallow(({ contacts }) =>
      query === ''
        ? undefined
        : searchEntries(app.directory.getEntries(contacts), query)
            .map(({ id }) => id)
            .filter((id) => contacts.get(id)?.pinned),
    ),
  );
  const selectedId =
    selection?.query === query ? selection.contactId : undefined;
  const matchIndex = Math.max(
    0,
    matchIds?.findIndex((id) => id === selectedId) ?? 0,
  );
  const currentMatchId = matchIds?.[matchIndex];

  useEffect(() => {
    if (currentMatchId) focusCard(app, currentMatchId);
  }, [app, currentMatchId]);

  return {
    isOpen,
    text,
    setText,
    matchIds,
    matchIndex,
    currentMatchId,
    open: () => setIsOpen(true),
    close: () => {
      setIsOpen(false);
      setText('');
    },
    /** Wraps around at both ends. */
    stepMatch: (step: 1 | -1) => {
      const contactId = matchIds?.at((matchIndex + step) % matchIds.length);
      setSelection({ query, contactId });
      // With one match the id stays the same, but the user may have panned away.
      if (contactId && contactId === currentMatchId) focusCard(app, contactId);
    },
  };
}

export type BoardSearch = ReturnType<typeof useBoardSearch>;
