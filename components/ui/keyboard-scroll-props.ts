import { Platform, type ScrollViewProps } from 'react-native';

/**
 * Props for a scroll view that is on screen together with the keyboard. On iOS they
 * inset the content; on Android `SheetScreen` shrinks the scroll view instead.
 */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.select({ ios: 'interactive', default: 'none' }),
} satisfies ScrollViewProps;
