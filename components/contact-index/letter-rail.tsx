import { useState } from 'react';
import { Keyboard, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RailSlot } from '@/components/contact-index/rail-slot';
import { Text } from '@/components/ui/text';
import { clampNumber } from '@/lib/board/geometry';
import {
  getDraggedSectionIndex,
  getRailLayout,
  getSlotSectionIndex,
  getTappedSectionIndex,
} from '@/lib/contacts/rail-layout';
import { useApplication } from '@/lib/state/application-context';
import { MIN_TOUCH_SIZE, PILL_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const DRAG_THRESHOLD = 4;
const BUBBLE_SIZE = 60;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterRailProps {
  /** At least two. */
  letters: readonly string[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Jumps on tap and scrubs on drag. To a screen reader it is one adjustable control. */
export function LetterRail({
  letters,
  currentIndex,
  onSelect,
}: LetterRailProps) {
  const styles = useStyles();
  const { services } = useApplication();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const layout = getRailLayout(letters.length, availableHeight);
  const { slotCount, slotHeight, sectionsPerSlot } = layout;
  const markedIndex = touchedIndex ?? currentIndex;
  const markedSlotIndex = Math.round(markedIndex / sectionsPerSlot);

  function selectTouchedSection(index: number) {
    if (index === touchedIndex) return;
    services.playHaptic('selection');
    setTouchedIndex(index);
    onSelect(index);
  }

  function selectAdjacentSection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clampNumber(currentIndex + step, 0, letters.length - 1));
  }

  function getSlotLetter(slotIndex: number) {
    if (slotIndex === markedSlotIndex) return letters[markedIndex];
    const isDot = sectionsPerSlot > 1 && slotIndex % 2 === 1;
    return isDot ? undefined : letters[getSlotSectionIndex(layout, slotIndex)];
  }

  // Every callback sets React state, so none is a worklet.
  const pan = Gesture.Pan()
    .withTestId('letter-rail')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(({ y }) => {
      Keyboard.dismiss();
      selectTouchedSection(getTappedSectionIndex(layout, y));
    })
    .onUpdate(({ y }) =>
      selectTouchedSection(getDraggedSectionIndex(layout, y)),
    )
    .onFinalize(() => setTouchedIndex(undefined));

  return (
    <View
      testID="letter-rail-area"
      style={styles.area}
      onLayout={({ nativeEvent }) =>
        setAvailableHeight(nativeEvent.layout.height)
      }
    >
      <View>
        <GestureDetector gesture={pan}>
          <View
            accessible
            // `role="slider"` does not set the adjustable trait on iOS.
            accessibilityRole="adjustable"
            aria-label="Jump to letter"
            aria-valuemin={0}
            aria-valuemax={letters.length - 1}
            aria-valuenow={currentIndex}
            aria-valuetext={letters[currentIndex]}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectAdjacentSection}
            collapsable={false}
            style={[styles.rail, availableHeight === 0 && styles.unmeasured]}
          >
            {Array.from({ length: slotCount }, (_, slotIndex) => (
              <RailSlot
                key={slotIndex}
                letter={getSlotLetter(slotIndex)}
                height={slotHeight}
                isMarked={slotIndex === markedSlotIndex}
              />
            ))}
          </View>
        </GestureDetector>
        {touchedIndex !== undefined && (
          <View
            aria-hidden
            testID="letter-bubble"
            style={[
              styles.bubble,
              { top: (markedSlotIndex + 0.5) * slotHeight - BUBBLE_SIZE / 2 },
            ]}
          >
            <Text
              variant="screenTitle"
              colour="onPrimary"
              allowFontScaling={false}
            >
              {letters[touchedIndex]}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 8,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  rail: { width: MIN_TOUCH_SIZE, paddingLeft: 6 },
  unmeasured: { opacity: 0 },
  bubble: {
    position: 'absolute',
    right: MIN_TOUCH_SIZE + 20,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colours.primary,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));
