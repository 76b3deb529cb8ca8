import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { PILL_RADIUS, TOUCH_TARGET_STYLE } from '@/lib/theme/metrics';
import { useColour, type ColourToken } from '@/lib/theme/theme';

const VARIANT_COLOURS = {
  primary: { outline: 'controlOutline', fill: 'primary', check: 'onPrimary' },
  neutral: { outline: 'controlOutline', fill: 'text', check: 'surface' },
  onPaper: { outline: 'onPaperMuted', fill: 'onPaper', check: 'whitePaper' },
} satisfies Record<string, Record<string, ColourToken>>;

interface CheckboxIndicatorProps {
  isChecked: boolean;
  variant?: keyof typeof VARIANT_COLOURS;
  /** Marks a choice of one among several. */
  isRound?: boolean;
}

/** The box alone, for a row that is itself the check box. */
export function CheckboxIndicator({
  isChecked,
  variant = 'primary',
  isRound,
}: CheckboxIndicatorProps) {
  const { outline, fill, check } = VARIANT_COLOURS[variant];
  const colour = useColour(isChecked ? fill : outline);
  return (
    <View
      style={[
        styles.box,
        isRound && styles.roundBox,
        { borderColor: colour },
        isChecked && { backgroundColor: colour },
      ]}
    >
      {isChecked && (
        <Icon icon={Check} size={15} strokeWidth={3} colour={check} />
      )}
    </View>
  );
}

interface CheckboxProps
  extends
    Omit<CheckboxIndicatorProps, 'isRound'>,
    Pick<TouchableProps, 'style'> {
  /** The accessible name. */
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  variant,
  onChange,
  style,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
    >
      <CheckboxIndicator isChecked={isChecked} variant={variant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: TOUCH_TARGET_STYLE,
  box: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
  },
  roundBox: { borderRadius: PILL_RADIUS },
});
