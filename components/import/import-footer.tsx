import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import type { ImportProgress } from '@/lib/state/actions/import-actions';
import {
  formatCount,
  formatNumber,
  formatPersonCount,
} from '@/lib/text/format-count';
import {
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
  SCREEN_MARGIN,
} from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

/** At the default font size, without the bottom inset. */
export const IMPORT_FOOTER_HEIGHT = 124;

function ProgressBar({ completedCount, totalCount }: ImportProgress) {
  const styles = useStyles();
  const ratio = completedCount / Math.max(totalCount, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Import progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.progress}
    >
      <Text variant="captionMedium">
        {formatNumber(completedCount)} of {formatPersonCount(totalCount)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
      </View>
    </View>
  );
}

interface ImportFooterProps {
  selectedCount: number;
  /** The likely duplicates that Select all left out. */
  omittedDuplicateCount: number;
  /** Defined while an import is in progress. */
  progress: ImportProgress | undefined;
  shouldPin: boolean;
  onShouldPinChange: (shouldPin: boolean) => void;
  onImport: () => void;
}

export function ImportFooter({
  selectedCount,
  omittedDuplicateCount,
  progress,
  shouldPin,
  onShouldPinChange,
  onImport,
}: ImportFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // With the keyboard open, a small screen needs the height for the results.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const paddingBottom = 12 + (isKeyboardOpen ? 0 : insets.bottom);
  const importTitle =
    selectedCount > 0 ? `Import ${formatPersonCount(selectedCount)}` : 'Import';
  const duplicateNote =
    omittedDuplicateCount > 0
      ? `${formatCount(omittedDuplicateCount, 'likely duplicate')} left unticked`
      : undefined;
  useAnnouncement(duplicateNote);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {duplicateNote && (
        <Text
          variant="caption"
          colour="warning"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.note}
        >
          {duplicateNote}
        </Text>
      )}
      {progress && <ProgressBar {...progress} />}
      {!progress && !isKeyboardOpen && (
        <SwitchRow
          title="Pin all imported"
          isOn={shouldPin}
          onChange={onShouldPinChange}
        />
      )}
      <Button
        title={progress ? 'Importing…' : importTitle}
        disabled={selectedCount === 0 || progress !== undefined}
        onPress={onImport}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  note: { marginTop: 4, marginBottom: -4 },
  progress: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.selectedBackground,
  },
  fill: { flex: 1, backgroundColor: colours.primary },
}));
