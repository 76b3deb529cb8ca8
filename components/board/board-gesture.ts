import { Gesture } from 'react-native-gesture-handler';
import { withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  readViewport,
  writeViewport,
  type ViewportControl,
} from '@/components/board/animated-viewport';
import {
  beginCardDrag,
  endCardDrag,
  moveCardDrag,
  type CardDrag,
} from '@/components/board/card-drag';
import type { Point } from '@/lib/board/geometry';
import { findTopCardAt, type CardGeometry } from '@/lib/board/hit-test';
import {
  convertToCanvasPoint,
  getMaxOffset,
  panViewport,
  zoomViewport,
} from '@/lib/board/viewport';

/** In screen points. Less movement than this is a tap or a long press. */
const DRAG_THRESHOLD = 6;
const LONG_PRESS_MS = 450;

export interface TouchState {
  /** `pending` until the touch has moved, been held, or gained a second pointer. */
  mode: 'pending' | 'drag' | 'pan' | 'menu';
  /** Where the first pointer went down, relative to the viewport. */
  startPoint: Point;
  card: CardGeometry | undefined;
}

interface BoardGestureOptions extends ViewportControl {
  touch: SharedValue<TouchState>;
  /** The midpoint of a pinch, relative to the viewport. */
  focalPoint: SharedValue<Point>;
  drag: SharedValue<CardDrag | undefined>;
  /** The mounted cards, in drawing order for equal `z`. */
  cards: SharedValue<readonly CardGeometry[]>;
  isLocked: boolean;
  onTapCard: (contactId: string) => void;
  onLongPressCard: (contactId: string) => void;
  onDragStart: () => void;
  onDragEnd: (drag: CardDrag) => void;
}

/**
 * Creates the Board's only gesture, for the untransformed viewport. It finds cards by
 * hit testing, so no card has a handler that could compete with the pan or the pinch.
 */
export function createBoardGesture(options: BoardGestureOptions) {
  const {
    animatedViewport,
    saveViewport,
    touch,
    focalPoint,
    drag,
    cards,
    isLocked,
  } = options;
  const { onTapCard, onLongPressCard, onDragStart, onDragEnd } = options;
  const { offsetX, offsetY, scale, size } = animatedViewport;

  const setTouchMode = (mode: TouchState['mode']) => {
    'worklet';
    touch.set({ ...touch.get(), mode });
  };

  const finishDrag = (phase: 'dropped' | 'cancelled') => {
    'worklet';
    const endedDrag = endCardDrag(drag, phase);
    if (endedDrag) scheduleOnRN(onDragEnd, endedDrag);
  };

  const saveCurrentViewport = () => {
    'worklet';
    scheduleOnRN(saveViewport, readViewport(animatedViewport));
  };

  const startMomentum = (velocityX: number, velocityY: number) => {
    'worklet';
    const maxOffset = getMaxOffset(scale.get(), size.get());
    const handleAxisEnd = (isFinished?: boolean) => {
      'worklet';
      if (isFinished) saveCurrentViewport();
    };
    offsetX.set(
      withDecay(
        { velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] },
        handleAxisEnd,
      ),
    );
    offsetY.set(
      withDecay(
        { velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] },
        handleAxisEnd,
      ),
    );
  };

  const pan = Gesture.Pan()
    .withTestId('board-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const viewport = readViewport(animatedViewport);
      // Stops the momentum of an earlier pan.
      writeViewport(animatedViewport, viewport);
      const card = findTopCardAt(
        convertToCanvasPoint({ x, y }, viewport, size.get()),
        cards.get(),
      );
      touch.set({ mode: 'pending', startPoint: { x, y }, card });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches === 1) return;
      finishDrag('cancelled');
      setTouchMode('pan');
    })
    .onStart(({ x, y }) => {
      const { mode, card, startPoint } = touch.get();
      if (mode !== 'pending') return;
      if (card && !isLocked) {
        setTouchMode('drag');
        beginCardDrag(drag, animatedViewport, card, startPoint);
        moveCardDrag(drag, animatedViewport, { x, y });
        scheduleOnRN(onDragStart);
      } else {
        setTouchMode('pan');
      }
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const { mode } = touch.get();
      if (mode === 'drag') {
        moveCardDrag(drag, animatedViewport, { x, y });
      } else if (mode === 'pan') {
        const viewport = readViewport(animatedViewport);
        writeViewport(
          animatedViewport,
          panViewport(viewport, { x: changeX, y: changeY }, size.get()),
        );
      }
    })
    // Also runs when the system cancels the touch, so an interrupted drag is saved.
    .onFinalize(({ velocityX, velocityY }, hasEnded) => {
      finishDrag('dropped');
      if (hasEnded && touch.get().mode === 'pan')
        startMomentum(velocityX, velocityY);
      else saveCurrentViewport();
    });

  const pinch = Gesture.Pinch()
    .withTestId('board-pinch')
    .onTouchesMove(({ allTouches: [first, second] }) => {
      // Touch coordinates are relative to the view in every implementation; `focalX` is not.
      if (first && second)
        focalPoint.set({
          x: (first.x + second.x) / 2,
          y: (first.y + second.y) / 2,
        });
    })
    .onChange(({ scaleChange }) => {
      const viewport = readViewport(animatedViewport);
      writeViewport(
        animatedViewport,
        zoomViewport(viewport, scaleChange, focalPoint.get(), size.get()),
      );
    })
    .onEnd(() => {
      saveCurrentViewport();
    });

  const longPress = Gesture.LongPress()
    .withTestId('board-long-press')
    .minDuration(LONG_PRESS_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => {
      const { mode, card } = touch.get();
      if (mode !== 'pending' || !card) return;
      setTouchMode('menu');
      scheduleOnRN(onLongPressCard, card.id);
    });

  const tap = Gesture.Tap()
    .withTestId('board-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => {
      const { mode, card } = touch.get();
      if (mode === 'pending' && card) scheduleOnRN(onTapCard, card.id);
    });

  return Gesture.Simultaneous(pan, pinch, longPress, tap);
}
