import { useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { ViewportControl } from '@/components/board/animated-viewport';
import {
  createBoardGesture,
  type TouchState,
} from '@/components/board/board-gesture';
import { scrollAtEdge, type CardDrag } from '@/components/board/card-drag';
import type { CardGeometry } from '@/lib/board/hit-test';
import { moveCard } from '@/lib/state/actions/board-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';

interface UseBoardGestureOptions extends ViewportControl {
  drag: SharedValue<CardDrag | undefined>;
  mountedCards: readonly CardGeometry[];
  /** The card that is drawn above the others regardless of its `z`. */
  raisedContactId: string | undefined;
  onTapCard: (contactId: string) => void;
  onLongPressCard: (contactId: string) => void;
}

/** Connects the Board's gesture to the mounted cards, the actions and the haptics. */
export function useBoardGesture({
  mountedCards,
  raisedContactId,
  ...options
}: UseBoardGestureOptions) {
  const { drag, animatedViewport } = options;
  const app = useApplication();
  const isLocked = useApplicationState((state) => state.settings.isBoardLocked);
  const touch = useSharedValue<TouchState>({
    mode: 'pan',
    startPoint: { x: 0, y: 0 },
    card: undefined,
  });
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const cards = useSharedValue<readonly CardGeometry[]>([]);

  useEffect(() => {
    // Only the geometry is copied to the UI thread, not each contact's text.
    cards.set(
      mountedCards.map(({ id, x, y, z, tilt }) => ({
        id,
        x,
        y,
        tilt,
        z: id === raisedContactId ? Infinity : z,
      })),
    );
  }, [cards, mountedCards, raisedContactId]);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    scrollAtEdge(drag, animatedViewport, timeSincePreviousFrame ?? 0);
  }, false);

  function handleDragStart() {
    edgeScroll.setActive(true);
    app.services.playHaptic('light');
  }

  function handleDragEnd({ phase, contactId, position }: CardDrag) {
    edgeScroll.setActive(false);
    if (phase !== 'dropped') return;
    app.services.playHaptic('medium');
    moveCard(app, contactId, position);
  }

  return createBoardGesture({
    ...options,
    touch,
    focalPoint,
    cards,
    isLocked,
    onDragStart: handleDragStart,
    onDragEnd: handleDragEnd,
  });
}
