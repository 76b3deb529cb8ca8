import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/overlay-host';
import { ScreenStatusBar } from '@/components/ui/screen-status-bar';
import { ToastHost } from '@/components/ui/toast-host';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { useNavigator } from '@/components/ui/use-navigator';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

// iOS presents the route as a page sheet, which has its own inset, corners and
// swipe to close. Elsewhere the route is full screen and this component adds them.
const IS_SYSTEM_SHEET = Platform.OS === 'ios';
const SHEET_RADIUS = 24;

interface SheetScreenProps {
  /** Height of the controls at the bottom that toasts must not cover. */
  toastOffset?: number;
  /**
   * Shrinks the sheet to the space above the keyboard on iOS too, as on Android.
   * Without it, a scroll view with inputs needs `KEYBOARD_SCROLL_PROPS`.
   */
  shrinksForKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of a modal route. Its children handle the bottom safe-area inset. */
export function SheetScreen({
  toastOffset = 0,
  shrinksForKeyboard = false,
  children,
}: SheetScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { closeScreen } = useNavigator();
  const closeGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .enabled(!IS_SYSTEM_SHEET)
    .runOnJS(true)
    .onStart(closeScreen);

  return (
    <OverlayHost>
      <ScreenStatusBar isOnDarkBackground />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!IS_SYSTEM_SHEET}
        style={styles.backdrop}
      >
        <View
          style={[
            styles.sheet,
            IS_SYSTEM_SHEET &&
              shrinksForKeyboard && { paddingBottom: keyboardHeight },
            !IS_SYSTEM_SHEET && [
              styles.drawnSheet,
              { marginTop: insets.top + 8 },
            ],
          ]}
        >
          {children}
          <GestureDetector gesture={closeGesture}>
            <View collapsable={false} style={styles.handleTarget}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        </View>
      </KeyboardAvoidingView>
      <ToastHost bottomOffset={insets.bottom + toastOffset} />
    </OverlayHost>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { flex: 1, backgroundColor: MATERIAL_COLOURS.sheetBackdrop },
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colours.background },
  drawnSheet: {
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  handleTarget: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 120,
    height: 28,
    alignItems: 'center',
    paddingTop: 6,
  },
  handle: {
    width: 38,
    height: 5,
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.controlOutline,
    opacity: 0.5,
  },
}));
