import PinOff from 'lucide-react-native/icons/pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { StaticCard } from '@/components/board/static-card';
import { useCardBadges } from '@/components/board/use-card-badges';
import { ColourSwatches } from '@/components/ui/colour-swatches';
import { Menu } from '@/components/ui/menu';
import { CARD_HEIGHT, CARD_WIDTH, type Point } from '@/lib/board/geometry';
import { convertToScreenPoint } from '@/lib/board/viewport';
import type { Contact } from '@/lib/contacts/contact-schema';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import { resetCardTilt } from '@/lib/state/actions/board-actions';
import { setContactsColour } from '@/lib/state/actions/contact-actions';
import { unpinContacts } from '@/lib/state/actions/pin-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { selectViewport } from '@/lib/state/selectors';

interface CardMenuProps {
  contact: Contact;
  /** The viewport's top-left corner on the screen. */
  viewportOrigin: Point;
  onDismiss: () => void;
}

export function CardMenu({
  contact,
  viewportOrigin,
  onDismiss,
}: CardMenuProps) {
  const app = useApplication();
  const badges = useCardBadges(contact);
  const viewport = useApplicationState(useShallow(selectViewport));
  const viewportSize = useApplicationState((state) => state.viewportSize);
  const { scale } = viewport;
  const { x, y } = convertToScreenPoint(contact, viewport, viewportSize);

  return (
    <Menu
      label={`Options for ${contact.name}`}
      anchor={{
        x: viewportOrigin.x + x,
        y: viewportOrigin.y + y,
        width: CARD_WIDTH * scale,
        height: CARD_HEIGHT * scale,
      }}
      preview={
        <View style={{ transform: [{ scale }] }}>
          <StaticCard contact={contact} badges={badges} tilt={contact.tilt} />
        </View>
      }
      header={
        <ColourSwatches
          label="Paper colour"
          colours={PAPER_COLOURS}
          selectedColour={contact.colour}
          onSelect={(colour) => setContactsColour(app, [contact.id], colour)}
          style={styles.swatches}
        />
      }
      items={[
        {
          title: 'Straighten',
          icon: RotateCcw,
          onPress: () => resetCardTilt(app, contact.id),
        },
        {
          title: 'Remove from board',
          icon: PinOff,
          onPress: () => unpinContacts(app, [contact.id]),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  swatches: {
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
