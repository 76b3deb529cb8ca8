import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import {
  readViewport,
  writeViewport,
  type ViewportControl,
} from '@/components/board/animated-viewport';
import { TOOLBAR_CLEARANCE } from '@/components/board/board-toolbar';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CARD_HEIGHT,
  CARD_WIDTH,
  type Point,
} from '@/lib/board/geometry';
import { centreViewport, getVisibleRectangle } from '@/lib/board/viewport';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import { useApplicationState } from '@/lib/state/application-context';
import { selectPinnedContacts } from '@/lib/state/selectors';
import { MATERIAL_COLOURS, PAPER_PALETTES } from '@/lib/theme/colours';
import { SHADOWS } from '@/lib/theme/metrics';

const MAP_SCALE = 0.032;
const MAP_SIZE = {
  width: CANVAS_WIDTH * MAP_SCALE,
  height: CANVAS_HEIGHT * MAP_SCALE,
};
const TOAST_CLEARANCE = 68;
/** Far enough right for the frame to clip the map, so that it takes no touch. */
const HIDDEN_OFFSET = 200;
const HIDE_DELAY_MS = 2000;
/** A pan restarts the delay this often, not in every frame. */
const RESTART_INTERVAL_MS = 250;
const FADE_TIMING = { duration: 250, reduceMotion: ReduceMotion.Never };

function CardMarkers() {
  const cards = useApplicationState(selectPinnedContacts);
  return (
    <Svg {...MAP_SIZE} viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
      {PAPER_COLOURS.map((colour) => (
        <Path
          key={colour}
          fill={PAPER_PALETTES[colour].top}
          d={cards
            .filter((card) => card.colour === colour)
            .map(
              ({ x, y }) =>
                `M${x} ${y}h${CARD_WIDTH}v${CARD_HEIGHT}h${-CARD_WIDTH}z`,
            )
            .join('')}
        />
      ))}
    </Svg>
  );
}

function createMinimapGesture({
  animatedViewport,
  saveViewport,
}: ViewportControl) {
  const centreOnMapPoint = ({ x, y }: Point) => {
    'worklet';
    const canvasPoint = { x: x / MAP_SCALE, y: y / MAP_SCALE };
    writeViewport(
      animatedViewport,
      centreViewport(
        canvasPoint,
        animatedViewport.scale.get(),
        animatedViewport.size.get(),
      ),
    );
  };
  return Gesture.Pan()
    .withTestId('minimap-pan')
    .minDistance(0)
    .onBegin(centreOnMapPoint)
    .onUpdate(centreOnMapPoint)
    .onFinalize(() => {
      scheduleOnRN(saveViewport, readViewport(animatedViewport));
    });
}

/** An overview of the canvas that shows while the board moves. `BoardPositionControl` is its accessible form. */
export function Minimap(control: ViewportControl) {
  const { animatedViewport } = control;
  const opacity = useSharedValue(0);
  const shownAt = useSharedValue(0);
  const toastCount = useApplicationState((state) => state.toasts.length);

  useAnimatedReaction(
    () => readViewport(animatedViewport),
    (current, previous) => {
      const hasMoved =
        previous !== null &&
        (current.scale !== previous.scale ||
          current.offsetX !== previous.offsetX ||
          current.offsetY !== previous.offsetY);
      if (!hasMoved || Date.now() - shownAt.get() < RESTART_INTERVAL_MS) return;
      shownAt.set(Date.now());
      opacity.set(1);
      opacity.set(
        withDelay(
          HIDE_DELAY_MS,
          withTiming(0, FADE_TIMING),
          ReduceMotion.Never,
        ),
      );
    },
  );

  const mapStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    // Not `display`: iOS mounts no view under `none`, so the gesture could not attach.
    transform: [{ translateX: opacity.get() > 0 ? 0 : HIDDEN_OFFSET }],
  }));
  const indicatorStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = getVisibleRectangle(
      readViewport(animatedViewport),
      animatedViewport.size.get(),
    );
    return {
      width: width * MAP_SCALE,
      height: height * MAP_SCALE,
      transform: [{ translateX: x * MAP_SCALE }, { translateY: y * MAP_SCALE }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="minimap"
      style={[
        styles.container,
        { bottom: TOOLBAR_CLEARANCE + 12 + toastCount * TOAST_CLEARANCE },
        mapStyle,
      ]}
    >
      <GestureDetector gesture={createMinimapGesture(control)}>
        <View collapsable={false} style={styles.map}>
          <CardMarkers />
          <Animated.View style={[styles.indicator, indicatorStyle]} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 10,
    padding: 3,
    borderRadius: 9,
    backgroundColor: MATERIAL_COLOURS.minimap,
    boxShadow: SHADOWS.floating,
  },
  map: { ...MAP_SIZE, overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: MATERIAL_COLOURS.onWood,
  },
});
