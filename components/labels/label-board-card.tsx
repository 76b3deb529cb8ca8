import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { StaticCard } from '@/components/board/static-card';
import {
  describeCard,
  useCardBadges,
} from '@/components/board/use-card-badges';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useNavigator } from '@/components/ui/use-navigator';
import type { Contact } from '@/lib/contacts/contact-schema';
import {
  CARD_GAP,
  type LabelBoardLayout,
} from '@/lib/labels/label-board-layout';
import type { Label } from '@/lib/labels/label-schema';
import { MATERIAL_COLOURS } from '@/lib/theme/colours';
import { PILL_RADIUS, SHADOWS, TOUCH_TARGET_STYLE } from '@/lib/theme/metrics';

/** How far the remove button's target extends above and to the right of the card. */
export const BUTTON_OVERHANG = 16;
/** The vertical distance between two cards. */
export const ROW_GAP = 24;

interface LabelBoardCardProps {
  contact: Contact;
  label: Label;
  layout: LabelBoardLayout;
  onRemove: (contactId: string) => void;
}

export function LabelBoardCard({
  contact,
  label,
  layout: { cardWidth, cardHeight, cardScale },
  onRemove,
}: LabelBoardCardProps) {
  const { openContact } = useNavigator();
  const allBadges = useCardBadges(contact);
  // Every card here has `label`, so its badge is omitted.
  const badges = {
    ...allBadges,
    labels: allBadges.labels.filter(({ id }) => id !== label.id),
  };

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={describeCard(contact, badges)}
        onPress={() => openContact(contact.id)}
        style={{ width: cardWidth, height: cardHeight }}
      >
        <StaticCard
          contact={contact}
          badges={badges}
          style={[
            styles.card,
            { width: cardWidth / cardScale, transform: [{ scale: cardScale }] },
          ]}
        />
      </Touchable>
      <Touchable
        aria-label={`Take ${contact.name} off ${label.name}`}
        onPress={() => onRemove(contact.id)}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon icon={X} size={15} strokeWidth={2.5} colour="onPaper" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The cell contains the whole button: a phone drops touches outside the parent.
  cell: {
    paddingTop: BUTTON_OVERHANG,
    paddingRight: BUTTON_OVERHANG,
    paddingBottom: ROW_GAP - BUTTON_OVERHANG,
    paddingLeft: CARD_GAP - BUTTON_OVERHANG,
  },
  card: { position: 'absolute', transformOrigin: 'top left' },
  removeButton: {
    ...TOUCH_TARGET_STYLE,
    position: 'absolute',
    top: 0,
    right: 0,
  },
  removeCircle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: MATERIAL_COLOURS.whitePaper,
    boxShadow: SHADOWS.paper,
  },
});
