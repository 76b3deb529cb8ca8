import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

interface ChipProps {
  /** The visible text, which is also the accessible name. */
  title: string;
  icon: LucideIcon;
  /** Makes the chip a check box. Without it, the chip is a button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function Chip({ title, icon, isChecked, onPress }: ChipProps) {
  const styles = useStyles();
  const colour = isChecked ? 'primary' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, isChecked && styles.checkedChip]}>
        <Icon icon={isChecked ? Check : icon} size={16} colour={colour} />
        <Text variant="captionMedium" colour={colour}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  checkedChip: {
    borderColor: colours.primary,
    backgroundColor: colours.selectedBackground,
  },
}));
