import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useNavigator } from '@/components/ui/use-navigator';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

interface SheetHeaderProps {
  title: string;
  /** Replaces Close with Back, for a second step inside one sheet. */
  onBack?: () => void;
  /** The primary button, at the trailing edge. */
  action?: { title: string; onPress: () => void };
  /** Other controls, at the trailing edge. */
  children?: ReactNode;
}

export function SheetHeader({
  title,
  onBack,
  action,
  children,
}: SheetHeaderProps) {
  const { closeScreen } = useNavigator();
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
      ) : (
        <IconButton label="Close" icon={X} onPress={closeScreen} />
      )}
      <Text
        role="heading"
        variant="cardName"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
      {action && <Button {...action} size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 18,
    paddingBottom: 12,
  },
  title: { flex: 1 },
  action: { paddingHorizontal: 20 },
});
