import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

const HEADER_HEIGHT = 60;

export function ScreenHeaderRow({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  isOnWood?: boolean;
  /** Buttons, at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isOnWood = false,
  children,
}: ScreenHeaderProps) {
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  };
  return (
    <ScreenHeaderRow>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="screenTitle"
          colour={isOnWood ? 'onWood' : 'text'}
          {...textProps}
        >
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="caption"
            colour={isOnWood ? 'onWoodMuted' : 'textMuted'}
            style={styles.subtitle}
            {...textProps}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </ScreenHeaderRow>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  // On a narrow screen the subtitle wraps under the title.
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  subtitle: { marginTop: -8, marginBottom: 6 },
});
