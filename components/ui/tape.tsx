import { useId, useState } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';

import type { Size } from '@/lib/board/geometry';
import type { TapeColour } from '@/lib/labels/label-schema';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';

/** Faint copies of the outline at these offsets add up to a soft shadow. */
const SHADOW_OFFSETS = [0.75, 1.5, 2.25, 3];
const SHADOW_HEIGHT = Math.max(...SHADOW_OFFSETS);
const BASE_TOOTH_COUNT = 2;
const HEIGHT_PER_EXTRA_TOOTH = 22;

/** One square tile of a pattern: its side length and its white, filled path. */
interface TapePattern {
  size: number;
  path: string;
  opacity: number;
}

const TAPE_PATTERNS: Record<TapeColour, TapePattern> = {
  yellow: { size: 20, path: 'M0 0h8L0 8ZM20 0v8L8 20H0Z', opacity: 0.4 },
  coral: {
    size: 13,
    path: 'M4.1 6.5a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0',
    opacity: 0.52,
  },
  mint: { size: 10, path: 'M0 0h10v1H1v9H0Z', opacity: 0.5 },
  sky: { size: 17, path: 'M0 0h8.5v17H0Z', opacity: 0.34 },
  lilac: {
    size: 14,
    path: 'M0 0h1.2L14 12.8V14h-1.2L0 1.2ZM14 0v1.2L1.2 14H0v-1.2L12.8 0Z',
    opacity: 0.42,
  },
  kraft: { size: 4, path: 'M0 0h4v1H0Z', opacity: 0.18 },
  grey: { size: 10, path: 'M0 0h10v4H0Z', opacity: 0.34 },
};

/** Returns the outline of a strip with zigzag ends. */
export function getTapePath({ width, height }: Size): string {
  const toothCount =
    BASE_TOOTH_COUNT + Math.ceil(height / HEIGHT_PER_EXTRA_TOOTH);
  const step = height / toothCount / 2;
  const depth = step * 0.85;
  const rightEdge = `l${-depth} ${step} ${depth} ${step}`.repeat(toothCount);
  const leftEdge = `l${depth} ${-step} ${-depth} ${-step}`.repeat(toothCount);
  return `M0 0H${width}${rightEdge}H0${leftEdge}Z`;
}

interface TapeProps extends ViewProps {
  colour: TapeColour;
  /** Clockwise, in degrees. */
  tilt?: number;
  /** A fixed size, which lets the tape draw once, with no layout event. */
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
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const size = fixedSize ?? measuredSize;
  const pattern = TAPE_PATTERNS[colour];
  const path = size && getTapePath(size);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setMeasuredSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      style={[{ transform: [{ rotate: `${tilt}deg` }] }, fixedSize, style]}
      onLayout={fixedSize ? undefined : handleLayout}
      {...props}
    >
      {size && (
        <View aria-hidden style={styles.background}>
          <Svg width={size.width} height={size.height + SHADOW_HEIGHT}>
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
                  fillOpacity={pattern.opacity}
                />
              </Pattern>
            </Defs>
            {SHADOW_OFFSETS.map((offset) => (
              <Path
                key={offset}
                d={path}
                fill={MATERIAL_COLOURS.shadow}
                fillOpacity={0.04}
                transform={`translate(0 ${offset})`}
              />
            ))}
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
