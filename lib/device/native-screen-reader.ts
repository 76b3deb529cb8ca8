import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/lib/device/screen-reader';

export const nativeScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver drops the message when a closing sheet moves its focus.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
