import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/icon';
import { useApplication } from '@/lib/state/application-context';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** Starts its row's drag on touch. Screen readers use the row's actions instead. */
export function LabelDragHandle() {
  const app = useApplication();
  const startDrag = useReorderableDrag();
  // The list's own pan moves the row. This gesture only reports the touch.
  const touchGesture = Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => {
      app.services.playHaptic('light');
      startDrag();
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
