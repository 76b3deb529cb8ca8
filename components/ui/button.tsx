import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, type ColourToken } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/lib/theme/typography';

const CONTENT_COLOURS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onError',
  onPaper: 'whitePaper',
  plain: 'text',
  link: 'primary',
} satisfies Record<string, ColourToken>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, which is also the accessible name. */
  title: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLOURS;
  /** A `compact` button shares a row with others, so its title stays on one line. */
  size?: 'regular' | 'compact';
}

export function Button({
  title,
  icon,
  variant = 'primary',
  size = 'regular',
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colour = CONTENT_COLOURS[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      style={[styles.base, styles[size], styles[variant], style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={18} colour={colour} />}
      <Text
        variant={variant === 'plain' ? 'bodyMedium' : 'bodyStrong'}
        colour={colour}
        numberOfLines={isCompact ? 1 : undefined}
        maxFontSizeMultiplier={
          isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE
        }
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: PILL_RADIUS,
  },
  regular: { minHeight: 50, paddingHorizontal: 20, paddingVertical: 8 },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  primary: { backgroundColor: colours.primary },
  secondary: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.border,
  },
  destructive: { backgroundColor: colours.error },
  onPaper: { backgroundColor: MATERIAL_COLOURS.onPaper },
  plain: {},
  link: {},
  title: { flexShrink: 1, textAlign: 'center' },
}));
