import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CardContent } from '@/components/board/card-content';
import type { CardBadges } from '@/components/board/use-card-badges';
import { Paper } from '@/components/ui/paper';
import { PinHead } from '@/components/ui/pin-head';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/board/geometry';
import type { Contact } from '@/lib/contacts/contact-schema';

interface StaticCardProps {
  contact: Contact;
  badges: CardBadges;
  /** Clockwise, in degrees. */
  tilt?: number;
  style?: StyleProp<ViewStyle>;
}

/** A contact's card without the Board's gestures and motion. */
export function StaticCard({ contact, badges, tilt, style }: StaticCardProps) {
  return (
    <Paper colour={contact.colour} tilt={tilt} style={[styles.card, style]}>
      <CardContent contact={contact} badges={badges} />
      <PinHead colour={contact.colour} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, height: CARD_HEIGHT },
});
