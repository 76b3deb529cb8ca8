import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const MAX_MARKER_SIZE = 22;

interface RailSlotProps {
  /** Undefined draws a dot, which stands for omitted letters. */
  letter: string | undefined;
  height: number;
  isMarked: boolean;
}

export function RailSlot({ letter, height, isMarked }: RailSlotProps) {
  const styles = useStyles();
  const markerSize = Math.min(height + 4, MAX_MARKER_SIZE);
  return (
    <View aria-hidden style={[styles.slot, { height }]}>
      {letter === undefined ? (
        <View style={styles.dot} />
      ) : (
        <View
          style={[
            styles.marker,
            { minWidth: markerSize, height: markerSize },
            isMarked && styles.filledMarker,
          ]}
        >
          <Text
            variant="smallStrong"
            colour={isMarked ? 'onPrimary' : 'primary'}
            allowFontScaling={false}
          >
            {letter}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  slot: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 3,
    height: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.primary,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: PILL_RADIUS,
  },
  filledMarker: { backgroundColor: colours.primary },
}));
