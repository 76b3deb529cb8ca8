import { useId, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';

import type { Size } from '@/lib/board/geometry';
import type { TapeColour } from '@/lib/labels/label-schema';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';

const SHADOW_OFFSET = 1.5;
const MAX_TOOTH_HEIGHT = 9;

/** For each colour, one square tile of the pattern: its side length and its filled path. */
const TAPE_PATTERNS: Record<TapeColour, { size: number; path: string }> = {
  yellow: { size: 20, path: 'M0 0h7L0 7ZM20 0v7L7 20H0Z' },
  coral: { size: 13, path: 'M4.3 6.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0' },
  mint: { size: 11, path: 'M0 0h11v1.2H1.2V11H0Z' },
  sky: { size: 16, path: 'M0 0h7v16H0Z' },
  lilac: { size: 14, path: 'M0 0h1l13 13v1h-1L0 1ZM14 0v1L1 14H0v-1L13 0Z' },
  kraft: { size: 4, path: 'M0 0h4v.6H0Z' },
  grey: { size: 10, path: 'M0 0h10v4H0Z' },
};

/** Returns the outline of a strip with zigzag ends. */
export function getTapePath({ width, height }: Size): string {
  const toothCount = Math.max(3, Math.round(height / MAX_TOOTH_HEIGHT));
  const step = height / toothCount / 2;
  const depth = step * 0.9;
  const rightEdge = `l${-depth} ${step} ${depth} ${step}`.repeat(toothCount);
  const leftEdge = `l${depth} ${-step} ${-depth} ${-step}`.repeat(toothCount);
  return `M0 0H${width}${rightEdge}H0${leftEdge}Z`;
}

interface TapeProps extends ViewProps {
  colour: TapeColour;
  /** Clockwise, in degrees. */
  tilt?: number;
  /** A fixed size, which lets the tape draw before its first layout event. */
  fixedSize?: Size;
}

/** Washi tape behind `children`, as large as its layout. */
export function Tape({
  colour,
  tilt = 0,
  fixedSize,
  style,
  children,
  ...props
}: TapeProps) {
  const patternId = useId();
  const [size, setSize] = useState(fixedSize);
  const pattern = TAPE_PATTERNS[colour];
  const path = size && getTapePath(size);

  return (
    <View
      style={[{ transform: [{ rotate: `${tilt}deg` }] }, fixedSize, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      {...props}
    >
      {size && (
        <View aria-hidden style={styles.background}>
          <Svg width={size.width} height={size.height + SHADOW_OFFSET}>
            <Defs>
              <Pattern
                id={patternId}
                width={pattern.size}
                height={pattern.size}
                patternUnits="userSpaceOnUse"
              >
                <Path
                  d={pattern.path}
                  fill={MATERIAL_COLOURS.gloss}
                  fillOpacity={0.4}
                />
              </Pattern>
            </Defs>
            <Path
              d={path}
              fill={MATERIAL_COLOURS.shadow}
              fillOpacity={0.14}
              transform={`translate(0 ${SHADOW_OFFSET})`}
            />
            <Path d={path} fill={PAPER_PALETTES[colour].bottom} />
            <Path d={path} fill={`url(#${patternId})`} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: -1,
    pointerEvents: 'none',
  },
});
