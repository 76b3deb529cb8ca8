import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/lib/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A `Pressable` with a button role and visible pressed and disabled states. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
