import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  getPaperColourByIndex,
  PAPER_COLOURS,
} from '@/lib/contacts/paper-colour';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

/** Each colour has its own horizontal position. */
const TAB_POSITION_COUNT = PAPER_COLOURS.length;

interface SectionDividerProps {
  title: string;
  sectionIndex: number;
  /** Marks the copy that stays at the top of the list, which screen readers skip. */
  isSticky: boolean;
}

export function SectionDivider({
  title,
  sectionIndex,
  isSticky,
}: SectionDividerProps) {
  const styles = useStyles();
  const position = sectionIndex % TAB_POSITION_COUNT;
  const fill = {
    backgroundColor: PAPER_PALETTES[getPaperColourByIndex(sectionIndex)].bottom,
  };
  return (
    <View aria-hidden={isSticky} style={styles.divider}>
      <View style={styles.tabRow}>
        <View style={{ flex: position }} />
        <View style={[styles.tab, fill]}>
          <Text
            role="heading"
            variant="rowName"
            colour="onPaper"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        <View style={{ flex: TAB_POSITION_COUNT - 1 - position }} />
      </View>
      <View style={[styles.edge, fill]} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  // The margins extend the background over the shadows of the cards beneath.
  divider: {
    marginHorizontal: -4,
    paddingHorizontal: 4,
    backgroundColor: colours.background,
  },
  tabRow: { flexDirection: 'row' },
  tab: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingTop: 3,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  edge: { height: 5 },
}));
