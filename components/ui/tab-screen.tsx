import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenStatusBar } from '@/components/ui/screen-status-bar';
import { ToastHost } from '@/components/ui/toast-host';
import { createThemedStyles } from '@/lib/theme/theme';

interface TabScreenProps {
  /** Height of the controls at the bottom that toasts must not cover. */
  toastOffset?: number;
  children: ReactNode;
}

export function TabScreen({ toastOffset = 0, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar />
      {children}
      <ToastHost bottomOffset={toastOffset} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
}));
