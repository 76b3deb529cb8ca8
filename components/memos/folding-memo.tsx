import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CornerFold } from '@/components/memos/corner-fold';
import { MemoContent, MemoPaper } from '@/components/memos/memo-square';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import type { Point } from '@/lib/board/geometry';
import type { MemoFold } from '@/lib/memos/memo-folds';
import { getMemoTilt, type MemoLayout } from '@/lib/memos/memo-layout';

export const SHRINK_DURATION_MS = 200;
const FINAL_SCALE = 0.12;
const FINAL_TILT = -18;

// With reduced motion the same timings drive a cross-fade, so they must still run.
const FOLD_TIMING = {
  duration: 250,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
const SHRINK_TIMING = {
  duration: SHRINK_DURATION_MS,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

interface FoldingMemoProps {
  fold: MemoFold;
  layout: MemoLayout;
  /** Where the square's centre ends, in the same coordinates as `fold.origin`. */
  target: Point;
  onFoldEnd: () => void;
  onShrinkEnd: () => void;
}

/**
 * A copy of a ticked square that folds and then shrinks into the drawer. It is
 * drawn above the list, so a recycled cell never holds animation state.
 */
export function FoldingMemo({
  fold: { memo, origin },
  layout,
  target,
  onFoldEnd,
  onShrinkEnd,
}: FoldingMemoProps) {
  const isMotionReduced = useReducedMotion();
  const foldProgress = useSharedValue(0);
  const shrinkProgress = useSharedValue(0);

  const startAnimation = useEffectEvent(() => {
    const startShrink = () => {
      'worklet';
      scheduleOnRN(onFoldEnd);
      shrinkProgress.set(
        withTiming(1, SHRINK_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(onShrinkEnd);
        }),
      );
    };
    foldProgress.set(
      withTiming(1, FOLD_TIMING, (isFinished) => {
        if (isFinished) startShrink();
      }),
    );
  });
  // Unmounting cancels the animations of a shared value, with `isFinished` false.
  useEffect(() => startAnimation(), []);

  const tilt = getMemoTilt(memo.id);
  const distanceX = target.x - (origin.x + layout.width / 2);
  const distanceY = target.y - (origin.y + layout.height / 2);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = isMotionReduced ? 0 : shrinkProgress.get();
    return {
      opacity: isMotionReduced ? 1 - foldProgress.get() : 1,
      transform: [
        { translateX: distanceX * progress },
        { translateY: distanceY * progress },
        { rotate: `${interpolate(progress, [0, 1], [tilt, FINAL_TILT])}deg` },
        { scale: interpolate(Math.sqrt(progress), [0, 1], [1, FINAL_SCALE]) },
      ],
    };
  });

  const paper = (
    <MemoPaper
      memo={memo}
      layout={layout}
      checkbox={<CheckboxIndicator isChecked variant="onPaper" />}
    >
      <MemoContent memo={memo} layout={layout} />
    </MemoPaper>
  );
  return (
    <Animated.View
      aria-hidden
      style={[styles.square, { left: origin.x, top: origin.y }, animatedStyle]}
    >
      {isMotionReduced ? (
        paper
      ) : (
        <CornerFold size={layout} colour={memo.colour} progress={foldProgress}>
          {paper}
        </CornerFold>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: { position: 'absolute', pointerEvents: 'none' },
});
