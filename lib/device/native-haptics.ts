import * as Haptics from 'expo-haptics';

import type { HapticFeedback, PlayHaptic } from '@/lib/device/haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  selection: () => Haptics.selectionAsync(),
};

export const playNativeHaptic: PlayHaptic = (feedback) => {
  void FEEDBACK_PLAYERS[feedback]();
};
