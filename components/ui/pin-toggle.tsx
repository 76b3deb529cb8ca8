import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/touchable';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';
import { PILL_RADIUS, TOUCH_TARGET_STYLE } from '@/lib/theme/metrics';
import { useColour } from '@/lib/theme/theme';

const BODY_PATH =
  'M10 4h8a1.7 1.7 0 0 1 0 3.4h-1l.5 5.6c2.2.9 3.5 2.4 3.5 4.4H7c0-2 1.3-3.5 3.5-4.4L11 7.4h-1A1.7 1.7 0 0 1 10 4Z';
const NEEDLE_PATH = 'M14 17.4v7';
const GLOSS_PATH = 'M12.7 8.2l-.4 5c-1.2.5-2.1 1.2-2.6 2.2';

interface PinToggleProps {
  /** The accessible name. */
  label: string;
  isPinned: boolean;
  onPress: () => void;
  variant?: 'plain' | 'onPaper';
}

/** A push-pin: a grey outline when off, red and leaning when on. */
export function PinToggle({
  label,
  isPinned,
  variant = 'plain',
  onPress,
}: PinToggleProps) {
  const outlineColour = useColour(
    variant === 'plain' ? 'textMuted' : 'onPaper',
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isPinned}
      style={[styles.target, variant === 'onPaper' && styles.onPaper]}
      onPress={onPress}
    >
      <Svg
        aria-hidden
        width={28}
        height={28}
        viewBox="0 0 28 28"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {isPinned ? (
          <G transform="rotate(32 14 14)">
            <Path d={NEEDLE_PATH} stroke={outlineColour} strokeWidth={1.8} />
            <Path
              d={BODY_PATH}
              fill={MATERIAL_COLOURS.shadow}
              fillOpacity={0.22}
              transform="translate(1.6 .8)"
            />
            <Path
              d={BODY_PATH}
              fill={PAPER_PALETTES.coral.accent}
              stroke={MATERIAL_COLOURS.pinOutline}
              strokeWidth={1.2}
            />
            <Path
              d={GLOSS_PATH}
              stroke={MATERIAL_COLOURS.gloss}
              strokeOpacity={0.55}
              strokeWidth={1.1}
            />
          </G>
        ) : (
          <Path
            d={BODY_PATH + NEEDLE_PATH}
            stroke={outlineColour}
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: TOUCH_TARGET_STYLE,
  onPaper: {
    borderRadius: PILL_RADIUS,
    backgroundColor: MATERIAL_COLOURS.paperControl,
  },
});
