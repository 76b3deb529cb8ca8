import { useEffect, useRef } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { CardDrag } from '@/components/board/card-drag';
import type { CardGeometry } from '@/lib/board/hit-test';

const DRAG_SCALE = 1.07;
const DIMMED_OPACITY = 0.3;
const TOP_Z_INDEX = 2 ** 30;
const DRAG_START_TIMING = { duration: 120 };
const SETTLE_SPRING = { duration: 380, dampingRatio: 0.72 };
const STAGGER_STEP_MS = 22;
const STAGGER_GROUP_SIZE = 8;
/** Lets the viewport arrive, and a closing sheet leave, before the pulse starts. */
const PULSE_DELAY_MS = 400;
const PULSE_TIMING = { duration: 220, reduceMotion: ReduceMotion.Never };
const PULSE_COUNT = 2;
const FADE_TIMING = { duration: 200, reduceMotion: ReduceMotion.Never };

export const PULSE_DURATION_MS =
  PULSE_DELAY_MS + 2 * PULSE_COUNT * PULSE_TIMING.duration;

export interface CardMotionOptions {
  drag: SharedValue<CardDrag | undefined>;
  /** Whether a change of position or tilt is animated. */
  isAnimated: boolean;
  isPulsing: boolean;
  /** Draws the card above the others without changing its `z`. */
  isRaised: boolean;
  isDimmed: boolean;
}

/** Animates a card to its stored geometry, and has it follow the pointer while dragged. */
export function useCardMotion(
  card: CardGeometry,
  { drag, isAnimated, isPulsing, isRaised, isDimmed }: CardMotionOptions,
) {
  const { id, x, y, z, tilt } = card;
  const isMotionReduced = useReducedMotion();
  const translateX = useSharedValue(x);
  const translateY = useSharedValue(y);
  const rotation = useSharedValue(tilt);
  const zIndex = useSharedValue(z);
  const opacity = useSharedValue(1);
  /** 0 at rest, 1 while dragged or at the peak of a pulse. */
  const elevation = useSharedValue(0);
  const previousCard = useRef(card);

  useEffect(() => {
    const previous = previousCard.current;
    previousCard.current = card;
    // Every drop changes z, also one that is clamped back to the same position.
    if (
      previous.x === x &&
      previous.y === y &&
      previous.z === z &&
      previous.tilt === tilt
    )
      return;

    const delayMs = (z % STAGGER_GROUP_SIZE) * STAGGER_STEP_MS;
    const animateTo = (value: number) =>
      isAnimated ? withDelay(delayMs, withSpring(value, SETTLE_SPRING)) : value;
    translateX.set(animateTo(x));
    translateY.set(animateTo(y));
    rotation.set(animateTo(tilt));
    zIndex.set(z);
    if (isAnimated && isMotionReduced) {
      opacity.set(0);
      opacity.set(withTiming(1, FADE_TIMING));
    }
  }, [
    card,
    x,
    y,
    z,
    tilt,
    isAnimated,
    isMotionReduced,
    translateX,
    translateY,
    rotation,
    zIndex,
    opacity,
  ]);

  useEffect(() => {
    if (!isPulsing) return;
    const pulse = withSequence(
      ReduceMotion.Never,
      withTiming(1, PULSE_TIMING),
      withTiming(0, PULSE_TIMING),
    );
    const pulses = withRepeat(
      pulse,
      PULSE_COUNT,
      false,
      undefined,
      ReduceMotion.Never,
    );
    elevation.set(withDelay(PULSE_DELAY_MS, pulses, ReduceMotion.Never));
  }, [isPulsing, elevation]);

  useAnimatedReaction(
    () => (drag.get()?.contactId === id ? drag.get() : undefined),
    (current, previous) => {
      const wasActive = previous?.phase === 'active';
      if (current?.phase === 'active') {
        translateX.set(current.position.x);
        translateY.set(current.position.y);
        zIndex.set(TOP_Z_INDEX);
        if (!wasActive) elevation.set(withTiming(1, DRAG_START_TIMING));
      } else if (wasActive) {
        elevation.set(withSpring(0, SETTLE_SPRING));
        if (current?.phase !== 'cancelled') return;
        translateX.set(withSpring(x, SETTLE_SPRING));
        translateY.set(withSpring(y, SETTLE_SPRING));
        zIndex.set(z);
      }
    },
  );

  const paperStyle = useAnimatedStyle(() => ({
    zIndex:
      isRaised || isPulsing
        ? Math.max(zIndex.get(), TOP_Z_INDEX - 1)
        : zIndex.get(),
    opacity: opacity.get() * (isDimmed ? DIMMED_OPACITY : 1),
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { rotate: `${rotation.get()}deg` },
      { scale: isMotionReduced ? 1 : 1 + (DRAG_SCALE - 1) * elevation.get() },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, elevation.get()),
  }));
  const pinStyle = useAnimatedStyle(() => ({
    opacity: isPulsing ? 1 : Math.min(1, 1 - elevation.get()),
  }));

  return { paperStyle, shadowStyle, pinStyle };
}
