import { memo } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { CardContent } from '@/components/board/card-content';
import {
  describeCard,
  useCardBadges,
} from '@/components/board/use-card-badges';
import {
  useCardMotion,
  type CardMotionOptions,
} from '@/components/board/use-card-motion';
import {
  getPaperStyle,
  PAPER_CORNERS,
  PaperGradient,
} from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/board/geometry';
import type { Contact } from '@/lib/contacts/contact-schema';
import { moveCardByStep } from '@/lib/state/actions/board-actions';
import { useApplication } from '@/lib/state/application-context';
import { SHADOWS } from '@/lib/theme/metrics';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', direction: { x: 0, y: -1 } },
  { name: 'moveDown', label: 'Move down', direction: { x: 0, y: 1 } },
  { name: 'moveLeft', label: 'Move left', direction: { x: -1, y: 0 } },
  { name: 'moveRight', label: 'Move right', direction: { x: 1, y: 0 } },
];

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Open' },
  { name: 'longpress', label: 'Card options' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface BoardCardProps extends CardMotionOptions {
  contact: Contact;
  onOpen: (contactId: string) => void;
  onOpenMenu: (contactId: string) => void;
}

/**
 * A card on the canvas. Touches reach it through the Board's gesture. It needs `memo`,
 * because React Compiler does not memoize the elements of a list one by one.
 */
export const BoardCard = memo(function BoardCard({
  contact,
  onOpen,
  onOpenMenu,
  ...motionOptions
}: BoardCardProps) {
  const app = useApplication();
  const badges = useCardBadges(contact);
  const { paperStyle, shadowStyle, pinStyle } = useCardMotion(
    contact,
    motionOptions,
  );

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent) {
    const moveAction = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (moveAction) moveCardByStep(app, contact.id, moveAction.direction);
    else if (actionName === 'longpress') onOpenMenu(contact.id);
    else onOpen(contact.id);
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={describeCard(contact, badges)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={() => onOpen(contact.id)}
      style={[getPaperStyle(contact.colour), styles.card, paperStyle]}
    >
      <Animated.View style={[styles.layer, styles.dragShadow, shadowStyle]} />
      <PaperGradient colour={contact.colour} />
      <CardContent contact={contact} badges={badges} />
      <Animated.View style={[styles.layer, pinStyle]}>
        <PinHead colour={contact.colour} />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // A separate view, because iOS rebuilds its shadow layers when boxShadow changes.
  dragShadow: { ...PAPER_CORNERS, boxShadow: SHADOWS.draggedPaper },
});
