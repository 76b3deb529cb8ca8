import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSearchQuery } from '@/components/person-list/use-search-query';
import { searchEntries } from '@/lib/search/search-entries';
import { focusCard } from '@/lib/state/actions/viewport-actions';
import type { ApplicationState } from '@/lib/state/application-state';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectPinnedCount } from '@/lib/state/selectors';

/** Searches the pinned cards and keeps the viewport on the current match. */
export function useBoardSearch() {
  const app = useApplication();
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState<{
    query: string;
    contactId: string | undefined;
  }>();
  const { text, setText, query } = useSearchQuery();

  const matchIds = useApplicationState(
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

  function close() {
    setIsOpen(false);
    setText('');
  }

  // The search would dim a card that was just pinned or asked for from another screen.
  const closeIfOutdated = useEffectEvent(
    (state: ApplicationState, previousState: ApplicationState) => {
      const cardCount = selectPinnedCount(state);
      const { pulsedContactId } = state;
      const isOtherCardPulsed =
        pulsedContactId !== previousState.pulsedContactId &&
        pulsedContactId !== undefined &&
        !matchIds?.includes(pulsedContactId);
      if (
        isOtherCardPulsed ||
        cardCount === 0 ||
        cardCount > selectPinnedCount(previousState)
      )
        close();
    },
  );
  useEffect(() => {
    if (isOpen)
      return app.state.subscribe((state, previousState) =>
        closeIfOutdated(state, previousState),
      );
  }, [app, isOpen]);

  return {
    isOpen,
    text,
    setText,
    matchIds,
    matchIndex,
    currentMatchId,
    open: () => setIsOpen(true),
    close,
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
