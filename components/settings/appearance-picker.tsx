import { View } from 'react-native';

import { AppearancePreview } from '@/components/settings/appearance-preview';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { setAppearance } from '@/lib/state/actions/settings-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

const OPTIONS = [
  { appearance: 'system', title: 'System' },
  { appearance: 'light', title: 'Light' },
  { appearance: 'dark', title: 'Dark' },
] as const;

export function AppearancePicker() {
  const styles = useStyles();
  const app = useApplication();
  const selectedAppearance = useApplicationState(
    (state) => state.settings.appearance,
  );
  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="bodyMedium" style={styles.heading}>
        Appearance
      </Text>
      <View role="radiogroup" aria-label="Appearance" style={styles.options}>
        {OPTIONS.map(({ appearance, title }) => {
          const isSelected = appearance === selectedAppearance;
          return (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setAppearance(app, appearance)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <AppearancePreview appearance={appearance} />
              </View>
              <View style={styles.caption}>
                <CheckboxIndicator isChecked={isSelected} isRound />
                <Text
                  variant="captionMedium"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {title}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colours) => ({
  panel: { gap: 10, padding: 12, paddingBottom: 14 },
  heading: { marginLeft: 4 },
  options: { flexDirection: 'row', gap: 8 },
  option: { flex: 1, gap: 8 },
  ring: {
    padding: 2,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colours.border,
  },
  selectedRing: { borderColor: colours.primary },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
}));
