import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { OverlayPortal } from '@/components/ui/overlay-host';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { createThemedStyles } from '@/lib/theme/theme';

// A cross-fade is also what reduced motion calls for.
const FADE_IN = FadeIn.duration(140).reduceMotion(ReduceMotion.Never);

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onDismiss: () => void;
  /** Lays out `children` in the full area of the route. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer that is open while mounted. The scrim and Back dismiss it. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps) {
  const styles = useStyles();
  useHardwareBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal
        entering={FADE_IN}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={styles.scrim}
        />
        <View style={[styles.content, style]}>{children}</View>
      </Animated.View>
    </OverlayPortal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
