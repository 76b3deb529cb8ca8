import Check from 'lucide-react-native/icons/check';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { TapeColour } from '@/lib/labels/label-schema';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { PILL_RADIUS, TOUCH_TARGET_STYLE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

interface ColourSwatchesProps<Colour> {
  /** The accessible name of the group. */
  label: string;
  colours: readonly Colour[];
  selectedColour: Colour | undefined;
  onSelect: (colour: Colour) => void;
  style?: StyleProp<ViewStyle>;
}

export function ColourSwatches<Colour extends TapeColour>({
  label,
  colours,
  selectedColour,
  onSelect,
  style,
}: ColourSwatchesProps<Colour>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {colours.map((colour) => {
        const isSelected = colour === selectedColour;
        const { title, bottom } = PAPER_PALETTES[colour];
        return (
          <Touchable
            key={colour}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(colour)}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: bottom }]}>
                {isSelected && (
                  <Icon
                    icon={Check}
                    size={17}
                    strokeWidth={2.75}
                    colour="onPaper"
                  />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: TOUCH_TARGET_STYLE,
  ring: {
    padding: 2,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colours.primary },
  swatch: {
    width: 31,
    height: 31,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
}));
