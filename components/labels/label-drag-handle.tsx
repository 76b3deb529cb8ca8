import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/icon';
import { useApplication } from '@/lib/state/application-context';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** Starts its row's drag on touch. Screen readers use the row's actions instead. */
export function LabelDragHandle() {
  const app = useApplication();
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      testID="label-drag-handle"
      // A Pressable can report a press after the touch has ended, and the list
      // would then wait for a release that never comes.
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        app.services.playHaptic('light');
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon icon={GripVertical} colour="textMuted" />
    </View>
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
