import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet } from 'react-native';

import type { BoardSearch } from '@/components/board/use-board-search';
import { FloatingBar } from '@/components/ui/floating-bar';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeaderRow } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { formatNumber } from '@/lib/text/format-count';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

export function BoardSearchHeader({ search }: { search: BoardSearch }) {
  useHardwareBack(search.close);
  return (
    <ScreenHeaderRow>
      <SearchField
        label="Find on board"
        placeholder="Find on board"
        value={search.text}
        onChangeText={search.setText}
        autoFocus
        style={styles.field}
      />
      <IconButton
        label="Close search"
        icon={X}
        variant="onWood"
        onPress={search.close}
      />
    </ScreenHeaderRow>
  );
}

interface MatchStepperProps extends Pick<
  BoardSearch,
  'matchIndex' | 'stepMatch'
> {
  matchCount: number;
}

export function MatchStepper({
  matchCount,
  matchIndex,
  stepMatch,
}: MatchStepperProps) {
  const summary =
    matchCount === 0
      ? 'No pinned card matches'
      : `${formatNumber(matchIndex + 1)} of ${formatNumber(matchCount)}`;
  useAnnouncement(summary);

  function handleStep(step: 1 | -1) {
    Keyboard.dismiss();
    stepMatch(step);
  }

  return (
    <FloatingBar style={styles.stepper}>
      {matchCount > 0 && (
        <IconButton
          label="Previous match"
          icon={ChevronLeft}
          variant="plain"
          onPress={() => handleStep(-1)}
        />
      )}
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={matchCount === 0 && styles.noMatches}
      >
        {summary}
      </Text>
      {matchCount > 0 && (
        <IconButton
          label="Next match"
          icon={ChevronRight}
          variant="plain"
          onPress={() => handleStep(1)}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  stepper: { top: 12, padding: 0 },
  noMatches: { paddingHorizontal: 20, paddingVertical: 10 },
});
