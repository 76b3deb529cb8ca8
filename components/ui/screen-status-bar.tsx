import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '@/lib/theme/theme';

/** Sets the status bar style while its screen is focused. Tabs stay mounted. */
export function ScreenStatusBar({
  isOnDarkBackground = false,
}: {
  isOnDarkBackground?: boolean;
}) {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <StatusBar
      style={isOnDarkBackground || colorScheme === 'dark' ? 'light' : 'dark'}
    />
  );
}
