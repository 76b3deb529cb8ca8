import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { MIN_TOUCH_SIZE, PILL_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

interface SwitchRowProps {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A titled switch. The whole row is one control and one touch target. */
export function SwitchRow({ title, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text variant="bodyMedium" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flex: 1 },
  track: {
    width: 50,
    padding: 2,
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.controlOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: PILL_RADIUS,
    backgroundColor: MATERIAL_COLOURS.whitePaper,
    boxShadow: SHADOWS.row,
  },
  thumbOn: { backgroundColor: colours.onPrimary },
}));
