import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { useApplication } from '@/lib/state/application-context';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** Starts its row's drag on touch. Screen readers use the row's actions instead. */
export function LabelDragHandle() {
  const app = useApplication();
  const startDrag = useReorderableDrag();
  const isTouching = useSharedValue(false);

  function handleTouch() {
    // A drag that starts after the finger has lifted would last until the next swipe.
    if (!isTouching.get()) return;
    app.services.playHaptic('light');
    startDrag();
  }

  // The list's own pan moves the row. This gesture only reports the touch.
  const touchGesture = Gesture.Tap()
    .onBegin(() => {
      isTouching.set(true);
      scheduleOnRN(handleTouch);
    })
    .onFinalize(() => {
      isTouching.set(false);
    });
  return (
    <GestureDetector gesture={touchGesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="label-drag-handle"
        style={styles.handle}
      >
        <Icon icon={GripVertical} colour="textMuted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
