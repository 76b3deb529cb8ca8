import { startTransition, useDeferredValue, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';

import {
  readViewport,
  type AnimatedViewport,
} from '@/components/board/animated-viewport';
import type { CardDrag } from '@/components/board/card-drag';
import { sortCardsInReadingOrder } from '@/lib/board/card-order';
import { isCardInRectangle, type Rectangle } from '@/lib/board/geometry';
import { getRenderWindow } from '@/lib/board/render-window';
import type { Contact } from '@/lib/contacts/contact-schema';
import { useApplicationState } from '@/lib/state/application-context';
import { selectPinnedContacts, selectViewport } from '@/lib/state/selectors';

interface LiveWindow extends Rectangle {
  /** Stays mounted when edge scrolling leaves its stored position behind. */
  draggedContactId: string | undefined;
}

/**
 * Returns the cards near the viewport, in reading order. Those near the stored
 * viewport are included, so the destination of an animated move is already drawn.
 * Cards mount in interruptible renders, so that mounting many blocks no tap.
 */
export function useMountedCards(
  viewport: AnimatedViewport,
  drag: SharedValue<CardDrag | undefined>,
): Contact[] {
  const [liveWindow, setLiveWindow] = useState<LiveWindow>();

  function updateLiveWindow(window: LiveWindow) {
    startTransition(() => setLiveWindow(window));
  }

  useAnimatedReaction(
    () => getRenderWindow(readViewport(viewport), viewport.size.get()),
    (current, previous) => {
      const hasChanged =
        previous !== null &&
        (current.x !== previous.x ||
          current.y !== previous.y ||
          current.width !== previous.width ||
          current.height !== previous.height);
      if (!hasChanged) return;
      const currentDrag = drag.get();
      const draggedContactId =
        currentDrag?.phase === 'active' ? currentDrag.contactId : undefined;
      scheduleOnRN(updateLiveWindow, { ...current, draggedContactId });
    },
  );

  const cards = useApplicationState(
    useShallow((state) => {
      const storedWindow = getRenderWindow(
        selectViewport(state),
        state.viewportSize,
      );
      const isMounted = (contact: Contact) =>
        isCardInRectangle(contact, storedWindow) ||
        (liveWindow !== undefined &&
          (isCardInRectangle(contact, liveWindow) ||
            contact.id === liveWindow.draggedContactId));
      return sortCardsInReadingOrder(
        selectPinnedContacts(state).filter(isMounted),
      );
    }),
  );
  return useDeferredValue(cards);
}
