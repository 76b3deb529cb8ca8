import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { FloatingBar } from '@/components/ui/floating-bar';
import {
  findNearestCard,
  sortCardsInReadingOrder,
} from '@/lib/board/card-order';
import { clampNumber } from '@/lib/board/geometry';
import { getViewportCentre } from '@/lib/board/viewport';
import { centreViewportOnCard } from '@/lib/state/actions/viewport-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import {
  selectIsAnyCardVisible,
  selectPinnedContacts,
  selectPinnedCount,
  selectViewport,
} from '@/lib/state/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows a way back to the nearest card while none is in view. */
export function BackToCardsButton() {
  const app = useApplication();
  const isAnyCardVisible = useApplicationState((state) =>
    selectIsAnyCardVisible(state, selectPinnedContacts(state)),
  );
  if (isAnyCardVisible) return null;

  function showNearestCard() {
    const state = app.state.getState();
    const card = findNearestCard(
      selectPinnedContacts(state),
      getViewportCentre(selectViewport(state)),
    );
    if (card) centreViewportOnCard(app, card);
  }

  return (
    <FloatingBar style={styles.backBar}>
      <Button
        title="Back to cards"
        icon={LocateFixed}
        variant="link"
        size="compact"
        onPress={showNearestCard}
      />
    </FloatingBar>
  );
}

/**
 * An invisible control that takes the place of panning for a screen reader: each
 * step moves the viewport to the next or previous card in reading order.
 */
export function BoardPositionControl() {
  const app = useApplication();
  const cardCount = useApplicationState(selectPinnedCount);
  const [current, setCurrent] = useState({
    index: -1,
    text: 'Adjust to move between cards',
  });

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent) {
    const index = clampNumber(
      current.index + (actionName === 'increment' ? 1 : -1),
      0,
      cardCount - 1,
    );
    const card = sortCardsInReadingOrder(
      selectPinnedContacts(app.state.getState()),
    )[index];
    if (!card) return;
    centreViewportOnCard(app, card);
    setCurrent({
      index,
      text: `${card.name}, card ${index + 1} of ${cardCount}`,
    });
  }

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label="Board position"
      aria-valuemin={0}
      aria-valuemax={cardCount}
      aria-valuenow={current.index + 1}
      aria-valuetext={current.text}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.positionControl}
    />
  );
}

const styles = StyleSheet.create({
  backBar: { top: '44%', paddingVertical: 2 },
  positionControl: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});
