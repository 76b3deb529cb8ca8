import { ActivityIndicator, View } from 'react-native';

import { personListStyles } from '@/components/person-list/person-list';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { PILL_RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, useColour } from '@/lib/theme/theme';

const LOADING_MESSAGE = 'Reading your contacts…';
const SKELETON_NAME_WIDTHS = [124, 156, 104, 142, 118, 164, 96, 134];

/** A skeleton with the picker's layout, so that nothing moves when the list appears. */
export function ImportLoading() {
  const styles = useStyles();
  const indicatorColour = useColour('primary');
  return (
    <View style={personListStyles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={LOADING_MESSAGE}
        style={styles.status}
      >
        <ActivityIndicator aria-hidden color={indicatorColour} />
        <Text colour="textMuted" style={styles.message}>
          {LOADING_MESSAGE}
        </Text>
      </View>
      <Panel aria-hidden style={personListStyles.panel}>
        {SKELETON_NAME_WIDTHS.map((width, index) => (
          <View key={width} style={[styles.row, { opacity: 1 - index / 9 }]}>
            <View style={styles.checkbox} />
            <View style={styles.lines}>
              <View style={[styles.line, { width, height: 13 }]} />
              <View style={[styles.line, { width: width * 0.6, height: 9 }]} />
            </View>
          </View>
        ))}
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  status: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
  },
  message: { flex: 1 },
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  checkbox: {
    width: 23,
    height: 23,
    borderRadius: 7,
    backgroundColor: colours.border,
  },
  lines: { gap: 9 },
  line: { borderRadius: PILL_RADIUS, backgroundColor: colours.border },
}));
