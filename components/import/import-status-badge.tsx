import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ImportStatus } from '@/lib/import/import-list';
import { useTheme } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

const BADGES = {
  imported: {
    title: 'Imported',
    colour: 'success',
    background: 'successBackground',
  },
  'likely-duplicate': {
    title: 'Likely duplicate',
    colour: 'warning',
    background: 'warningBackground',
  },
} as const;

export function ImportStatusBadge({ status }: { status: ImportStatus }) {
  const { colours } = useTheme();
  if (status === 'new') return null;
  const { title, colour, background } = BADGES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colours[background] }]}>
      <Text
        variant="small"
        colour={colour}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the title wraps, which leaves the width to the name.
  badge: {
    maxWidth: '38%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 13,
  },
  title: { textAlign: 'center' },
});
