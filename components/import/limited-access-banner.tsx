import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { PANEL_RADIUS, SCREEN_MARGIN } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

export function LimitedAccessBanner({ onExtend }: { onExtend: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        Only the people you shared are listed.
      </Text>
      <Button
        title="Choose more"
        variant="link"
        size="compact"
        onPress={onExtend}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 6,
    borderRadius: PANEL_RADIUS,
    backgroundColor: colours.selectedBackground,
  },
  message: { flex: 1 },
}));
