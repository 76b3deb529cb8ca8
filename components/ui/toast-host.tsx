import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { dismissToast, type Toast } from '@/lib/state/toasts';
import {
  MIN_TOUCH_SIZE,
  PANEL_RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
} from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

const FADE_IN = FadeIn.duration(160).reduceMotion(ReduceMotion.Never);

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const app = useApplication();
  const { kind, message, action } = toast;

  useEffect(() => {
    app.services.screenReader.announce(toast.message);
  }, [app, toast]);

  return (
    <Animated.View role="alert" entering={FADE_IN} style={styles.toast}>
      <Text colour="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast(app, kind);
            action.onPress();
          }}
        >
          <Text
            variant="bodyStrong"
            colour="toastAction"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.title}
          </Text>
        </Touchable>
      )}
      {kind !== 'notice' && (
        <IconButton
          label="Dismiss message"
          icon={X}
          variant="onToast"
          onPress={() => dismissToast(app, kind)}
        />
      )}
    </Animated.View>
  );
}

/**
 * Shows the toasts while its screen is focused, `bottomOffset` above the screen's
 * bottom edge or above the keyboard. Each screen has a host, because an iOS modal
 * covers the root view.
 */
export function ToastHost({ bottomOffset }: { bottomOffset: number }) {
  const styles = useStyles();
  const toasts = useApplicationState((state) => state.toasts);
  const isFocused = useIsFocused();
  const keyboardHeight = useKeyboardHeight();
  if (!isFocused) return null;

  return (
    <View
      style={[styles.host, { bottom: Math.max(bottomOffset, keyboardHeight) }]}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.kind} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 8,
    marginBottom: 12,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 6,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colours.toast,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flex: 1,
    paddingVertical: 10,
    paddingRight: 4,
    fontSize: 14,
    lineHeight: 20,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
}));
