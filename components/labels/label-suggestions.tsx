import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { getTapeTilt } from '@/components/labels/tape-tilt';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Tape } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Label } from '@/lib/labels/label-schema';
import {
  getLabelSuggestions,
  type LabelSuggestion,
} from '@/lib/labels/label-suggestions';
import { createLabel } from '@/lib/state/actions/label-actions';
import { useApplication } from '@/lib/state/application-context';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/lib/theme/metrics';

/** A short tape needs a larger angle than a strip to look equally tilted. */
const TILT_FACTOR = 1.8;

interface SuggestionButtonProps {
  suggestion: LabelSuggestion;
  index: number;
  size: 'regular' | 'compact';
}

function SuggestionButton({ suggestion, index, size }: SuggestionButtonProps) {
  const app = useApplication();
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-label={`Add ${suggestion.name}`}
      onPress={() => createLabel(app, suggestion)}
      style={styles.button}
    >
      <Tape
        colour={suggestion.tapeColour}
        tilt={getTapeTilt(index) * TILT_FACTOR}
        style={[styles.tape, styles[size]]}
      >
        <Icon icon={Plus} size={isCompact ? 15 : 18} colour="onPaper" />
        <Text variant={isCompact ? 'tape' : 'cardName'} colour="onPaper">
          {suggestion.name}
        </Text>
      </Tape>
    </Touchable>
  );
}

export function NoLabels() {
  return (
    <EmptyState
      title="No labels yet"
      message={'Group people your way.\nTap a tape to start with it.'}
    >
      {getLabelSuggestions([]).map((suggestion, index) => (
        <SuggestionButton
          key={suggestion.name}
          suggestion={suggestion}
          index={index}
          size="regular"
        />
      ))}
    </EmptyState>
  );
}

/** The list footer with the suggestions whose names are not in `labels`. */
export function RemainingSuggestions({ labels }: { labels: readonly Label[] }) {
  const suggestions = getLabelSuggestions(labels);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="captionMedium" colour="textMuted">
        Suggestions
      </Text>
      <View style={styles.buttons}>
        {suggestions.map((suggestion, index) => (
          <SuggestionButton
            key={suggestion.name}
            suggestion={suggestion}
            index={index}
            size="compact"
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 24 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  regular: { minWidth: 220, minHeight: 48, gap: 8 },
  compact: { minHeight: 34, gap: 4 },
});
