import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles } from '@/lib/theme/theme';

interface SettingsRowProps {
  title: string;
  icon: LucideIcon;
  colour?: 'text' | 'error';
  hasSeparator?: boolean;
  /** Makes the row a button. */
  onPress?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({
  title,
  icon,
  colour = 'text',
  hasSeparator,
  onPress,
  children,
}: SettingsRowProps) {
  const styles = useStyles();
  const style = [styles.row, hasSeparator && styles.separator];
  const content = (
    <>
      <Icon icon={icon} colour={colour} />
      <Text variant="bodyMedium" colour={colour} style={styles.title}>
        {title}
      </Text>
      {children}
    </>
  );
  return onPress ? (
    <Touchable style={style} pressedStyle={styles.pressedRow} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  separator: { borderBottomWidth: 1, borderColor: colours.border },
  pressedRow: { backgroundColor: colours.pressedOverlay },
  title: { flex: 1 },
}));
