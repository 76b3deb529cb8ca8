import { StyleSheet, View } from 'react-native';

import { Paper } from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import type { AppearancePreference } from '@/lib/settings/settings-schema';
import {
  DARK_COLOURS,
  LIGHT_COLOURS,
  MATERIAL_COLOURS,
  type Colours,
} from '@/lib/theme/colours';

/** The themes that a preview shows, side by side. */
const PREVIEW_THEMES: Record<AppearancePreference, Colours[]> = {
  system: [LIGHT_COLOURS, DARK_COLOURS],
  light: [LIGHT_COLOURS],
  dark: [DARK_COLOURS],
};

/** A pinned card on the background of `appearance`. */
export function AppearancePreview({
  appearance,
}: {
  appearance: AppearancePreference;
}) {
  return (
    <View aria-hidden style={styles.preview}>
      <View style={styles.backgrounds}>
        {PREVIEW_THEMES[appearance].map(({ background }) => (
          <View
            key={background}
            style={[styles.background, { backgroundColor: background }]}
          />
        ))}
      </View>
      <Paper colour="mint" tilt={-4} style={styles.card}>
        <PinHead colour="coral" size={15} />
        <View style={[styles.line, styles.nameLine]} />
        <View style={[styles.line, styles.detailLine]} />
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 72, alignItems: 'center', justifyContent: 'center' },
  backgrounds: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 9,
  },
  background: { flex: 1 },
  card: { width: 52, height: 42, gap: 4, paddingTop: 18, paddingLeft: 9 },
  line: { borderRadius: 2, backgroundColor: MATERIAL_COLOURS.onPaper },
  nameLine: { width: 30, height: 4, opacity: 0.75 },
  detailLine: { width: 19, height: 3, opacity: 0.35 },
});
