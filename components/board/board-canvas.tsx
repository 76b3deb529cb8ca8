import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { ViewportControl } from '@/components/board/animated-viewport';
import { BoardCard } from '@/components/board/board-card';
import type { CardDrag } from '@/components/board/card-drag';
import { useBoardGesture } from '@/components/board/use-board-gesture';
import { usePulsedContactId } from '@/components/board/use-pulsed-contact-id';
import { useMountedCards } from '@/components/board/use-mounted-cards';
import { CorkTexture } from '@/components/ui/cork-texture';
import { useNavigator } from '@/components/ui/use-navigator';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@/lib/board/geometry';
import { useApplicationState } from '@/lib/state/application-context';
import {
  selectIsBoardAnimated,
  selectPinnedCount,
} from '@/lib/state/selectors';

interface BoardCanvasProps extends ViewportControl {
  /** The cards that match the search, or undefined when nothing is searched for. */
  matchIds: readonly string[] | undefined;
  currentMatchId: string | undefined;
  onOpenMenu: (contactId: string) => void;
}

export function BoardCanvas({
  animatedViewport,
  saveViewport,
  matchIds,
  currentMatchId,
  onOpenMenu,
}: BoardCanvasProps) {
  const { openContact } = useNavigator();
  const drag = useSharedValue<CardDrag | undefined>(undefined);
  const mountedCards = useMountedCards(animatedViewport, drag);
  const pulsedContactId = usePulsedContactId();
  const isAnimated = useApplicationState(selectIsBoardAnimated);
  const hasCards = useApplicationState((state) => selectPinnedCount(state) > 0);
  const gesture = useBoardGesture({
    animatedViewport,
    saveViewport,
    drag,
    mountedCards,
    raisedContactId: currentMatchId ?? pulsedContactId,
    onTapCard: openContact,
    onLongPressCard: onOpenMenu,
  });
  const { offsetX, offsetY, scale } = animatedViewport;
  const canvasStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, !hasCards && styles.inert]}
      >
        <Animated.View
          testID="board-canvas"
          style={[styles.canvas, canvasStyle]}
        >
          <CorkTexture width={CANVAS_WIDTH} height={CANVAS_HEIGHT} />
          {mountedCards.map((contact) => (
            <BoardCard
              key={contact.id}
              contact={contact}
              drag={drag}
              isAnimated={isAnimated}
              isPulsing={contact.id === pulsedContactId}
              isRaised={contact.id === currentMatchId}
              isDimmed={matchIds?.includes(contact.id) === false}
              onOpen={openContact}
              onOpenMenu={onOpenMenu}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On Android, a touch on the empty state would otherwise also pan the cork below it.
  inert: { pointerEvents: 'none' },
  // Centred in the viewport, so that the offsets and the scale share one origin.
  canvas: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    marginLeft: -CANVAS_WIDTH / 2,
    marginTop: -CANVAS_HEIGHT / 2,
  },
});
