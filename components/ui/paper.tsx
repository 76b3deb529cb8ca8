import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import type { PaperColour } from '@/lib/contacts/paper-colour';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';
import { SHADOWS } from '@/lib/theme/metrics';

export const PAPER_CORNERS = {
  borderRadius: 2,
  borderBottomRightRadius: 9,
} satisfies ViewStyle;

/**
 * Returns the style of a view that holds a `PaperGradient`. Rotate that same view:
 * iOS antialiases the edges only of a view whose own transform rotates.
 */
export function getPaperStyle(colour: PaperColour): ViewStyle[] {
  return [styles.paper, { backgroundColor: PAPER_PALETTES[colour].bottom }];
}

export function PaperGradient({ colour }: { colour: PaperColour }) {
  const { top, bottom } = PAPER_PALETTES[colour];
  return (
    <LinearGradient
      colors={[top, bottom]}
      locations={[0.25, 1]}
      style={styles.gradient}
    />
  );
}

interface PaperProps extends ViewProps {
  colour: PaperColour;
  /** Clockwise, in degrees. */
  tilt?: number;
}

export function Paper({
  colour,
  tilt = 0,
  style,
  children,
  ...props
}: PaperProps) {
  return (
    <View
      style={[
        getPaperStyle(colour),
        { transform: [{ rotate: `${tilt}deg` }] },
        style,
      ]}
      {...props}
    >
      <PaperGradient colour={colour} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The border keeps paper distinct on Android 7 and 8, which draw no boxShadow.
  paper: {
    ...PAPER_CORNERS,
    borderWidth: 0.5,
    borderColor: MATERIAL_COLOURS.paperEdge,
    boxShadow: SHADOWS.paper,
  },
  gradient: {
    ...PAPER_CORNERS,
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
  },
});
