import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/lib/theme/metrics';

export function SettingsScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // A keyboard can scroll content that has no control only if the view takes focus.
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SCREEN_MARGIN },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
