import { StyleSheet, View } from 'react-native';

import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import type { TapeColour } from '@/lib/labels/label-schema';
import { formatNumber } from '@/lib/text/format-count';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { PILL_RADIUS } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

/** A longer name is set smaller, so that its words fit a narrow strip whole. */
const MAX_SHORT_NAME_LENGTH = 12;

interface LabelStripProps {
  name: string;
  colour: TapeColour;
  contactCount: number;
  /** Clockwise, in degrees. */
  tilt: number;
}

export function LabelStrip({
  name,
  colour,
  contactCount,
  tilt,
}: LabelStripProps) {
  return (
    <Tape colour={colour} tilt={tilt} style={styles.tape}>
      <Text
        variant="heading"
        colour="onPaper"
        numberOfLines={3}
        style={[
          styles.name,
          name.length > MAX_SHORT_NAME_LENGTH && styles.longName,
        ]}
      >
        {name}
      </Text>
      <View style={styles.count}>
        <Text
          variant="smallStrong"
          colour="onPaper"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.countText}
        >
          {formatNumber(contactCount)}
        </Text>
      </View>
    </Tape>
  );
}

const styles = StyleSheet.create({
  tape: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 22,
    paddingRight: 16,
    paddingVertical: 6,
  },
  name: {
    flex: 1,
    minWidth: 0,
    fontSize: 22,
    lineHeight: 30,
    textAlign: 'left',
  },
  longName: { fontSize: 17, lineHeight: 23 },
  count: {
    minWidth: 36,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: PILL_RADIUS,
    backgroundColor: MATERIAL_COLOURS.whitePaper,
  },
  countText: { fontSize: 14, lineHeight: 20 },
});
