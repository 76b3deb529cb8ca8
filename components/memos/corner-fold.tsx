import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Size } from '@/lib/board/geometry';
import type { PaperColour } from '@/lib/contacts/paper-colour';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';

/** The side length of the fully folded corner, relative to the paper's width. */
const FOLD_RATIO = 0.56;

// In a 100 × 100 box, the crease runs from (100, 0) to (0, 100).
const FLAP_PATH = 'M100 0Q52 5 14 3Q3 3 3 14Q5 52 0 100Z';
/** Stacked translucent strokes make a soft shadow, which needs no SVG filter. */
const SHADOW_PATH = 'M100 0Q52 1 13 1Q1 1 1 13Q1 52 0 100Z';
const SHADOW_STROKE_WIDTHS = [2, 4, 6, 8, 10, 12, 14];
const SHADOW_MARGIN = 8;

function Flap({ colour }: { colour: PaperColour }) {
  const gradientId = useId();
  const { top, bottom, accent } = PAPER_PALETTES[colour];
  const viewBoxSize = 100 + SHADOW_MARGIN;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-SHADOW_MARGIN} ${-SHADOW_MARGIN} ${viewBoxSize} ${viewBoxSize}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.5} y2={0.5}>
          <Stop
            offset={0}
            stopColor={MATERIAL_COLOURS.gloss}
            stopOpacity={0.85}
          />
          <Stop offset={0.45} stopColor={top} stopOpacity={0.9} />
          <Stop offset={0.72} stopColor={bottom} />
          <Stop offset={1} stopColor={accent} stopOpacity={0.4} />
        </LinearGradient>
      </Defs>
      {SHADOW_STROKE_WIDTHS.map((strokeWidth) => (
        <Path
          key={strokeWidth}
          d={SHADOW_PATH}
          fill={MATERIAL_COLOURS.shadow}
          fillOpacity={0.025}
          stroke={MATERIAL_COLOURS.shadow}
          strokeOpacity={0.02}
          strokeWidth={strokeWidth}
        />
      ))}
      <Path d={FLAP_PATH} fill={bottom} />
      <Path d={FLAP_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface CornerFoldProps {
  size: Size;
  colour: PaperColour;
  /** 0 when the paper is flat, 1 when its corner is fully folded. */
  progress: SharedValue<number>;
  /** The paper, `size` large. */
  children: ReactNode;
}

/**
 * Folds the bottom-right corner of `children` over. A clipping view, rotated so
 * that its right edge is the crease, removes the corner with its text and shadow.
 * Only transforms animate, so no frame redraws the SVG.
 */
export function CornerFold({
  size: { width, height },
  colour,
  progress,
  children,
}: CornerFoldProps) {
  const foldSize = width * FOLD_RATIO;
  const flapSize = foldSize * (1 + SHADOW_MARGIN / 100);
  const clipSize = width + height;

  // Both views share the paper's centre, which is this far from the crease at rest.
  const creaseDistance = (width + height) / 2 / Math.SQRT2;
  const initialOffset = creaseDistance - clipSize / 2;
  const creaseTravel = foldSize / Math.SQRT2;

  const clipStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: '45deg' },
      { translateX: initialOffset - creaseTravel * progress.get() },
    ],
  }));
  const inverseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: creaseTravel * progress.get() - initialOffset },
      { rotate: '-45deg' },
    ],
  }));
  const flapStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }],
  }));

  const paperOffset = { x: (clipSize - width) / 2, y: (clipSize - height) / 2 };
  return (
    <View style={{ width, height }}>
      <Animated.View
        style={[
          styles.clip,
          {
            width: clipSize,
            height: clipSize,
            left: -paperOffset.x,
            top: -paperOffset.y,
          },
          clipStyle,
        ]}
      >
        <Animated.View style={[{ width, height }, inverseStyle]}>
          {children}
          <Animated.View
            style={[
              styles.flap,
              { width: flapSize, height: flapSize },
              flapStyle,
            ]}
          >
            <Flap colour={colour} />
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  flap: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    transformOrigin: '100% 100%',
  },
});
