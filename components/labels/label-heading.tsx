import { StyleSheet, View } from 'react-native';

import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import type { Label } from '@/lib/labels/label-schema';
import { useApplicationState } from '@/lib/state/application-context';
import { selectLabelContactCount } from '@/lib/state/selectors';
import { formatPersonCount } from '@/lib/text/format-count';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

interface LabelHeadingProps {
  label: Label;
  isOnWood?: boolean;
}

/** A label's name on its tape, followed by the number of its people. */
export function LabelHeading({ label, isOnWood = false }: LabelHeadingProps) {
  const contactCount = useApplicationState((state) =>
    selectLabelContactCount(state, label.id),
  );
  return (
    <View style={styles.heading}>
      <Tape colour={label.tapeColour} tilt={-1.5} style={styles.tape}>
        <Text
          role="heading"
          variant="rowName"
          colour="onPaper"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label.name}
        </Text>
      </Tape>
      <Text
        variant="caption"
        colour={isOnWood ? 'onWoodMuted' : 'textMuted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {formatPersonCount(contactCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  tape: { flexShrink: 1, paddingHorizontal: 19, paddingVertical: 6 },
  count: { flexShrink: 0 },
});
