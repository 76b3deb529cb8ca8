import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { PILL_RADIUS, TOUCH_TARGET_STYLE } from '@/lib/theme/metrics';
import { createThemedStyles, type ColourToken } from '@/lib/theme/theme';

const ICON_COLOURS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'textMuted',
  onPaper: 'onPaper',
  onWood: 'onWood',
  onWoodSelected: 'onPaper',
  onToast: 'onToast',
} satisfies Record<string, ColourToken>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  variant?: keyof typeof ICON_COLOURS;
}

export function IconButton({
  label,
  icon,
  variant = 'secondary',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, styles[variant], style]}
      {...props}
    >
      <Icon icon={icon} colour={ICON_COLOURS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  base: { ...TOUCH_TARGET_STYLE, borderRadius: PILL_RADIUS },
  primary: { backgroundColor: colours.primary },
  secondary: {
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.border,
  },
  plain: {},
  onPaper: { backgroundColor: MATERIAL_COLOURS.paperControl },
  onWood: {
    backgroundColor: MATERIAL_COLOURS.woodControl,
    borderWidth: 1,
    borderColor: MATERIAL_COLOURS.woodControlBorder,
  },
  onWoodSelected: { backgroundColor: MATERIAL_COLOURS.onWood },
  onToast: {},
}));
