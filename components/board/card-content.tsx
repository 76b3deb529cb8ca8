import Cake from 'lucide-react-native/icons/cake';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CardBadges } from '@/components/board/use-card-badges';
import { Icon } from '@/components/ui/icon';
import { getTapePath } from '@/components/ui/tape';
import { Text } from '@/components/ui/text';
import { getContactSubtitle } from '@/lib/contacts/contact-details';
import type { Contact } from '@/lib/contacts/contact-schema';
import type { Label } from '@/lib/labels/label-schema';
import { PAPER_PALETTES } from '@/lib/theme/colours';

const TAPE_SIZE = { width: 22, height: 9 };
const TAPE_PATH = getTapePath(TAPE_SIZE);
const TAPE_SPACING = 25;
const MAX_TAPE_COUNT = 3;
/** A card has a fixed size on the canvas. Larger text comes from zooming the board. */
const MAX_CARD_FONT_SCALE = 1.1;

function CardTapes({ labels }: { labels: readonly Label[] }) {
  const visibleLabels = labels.slice(0, MAX_TAPE_COUNT);
  return (
    <Svg
      aria-hidden
      width={visibleLabels.length * TAPE_SPACING}
      height={TAPE_SIZE.height}
    >
      {visibleLabels.map(({ id, tapeColour }, index) => (
        <Path
          key={id}
          d={TAPE_PATH}
          fill={PAPER_PALETTES[tapeColour].accent}
          fillOpacity={0.75}
          transform={`translate(${index * TAPE_SPACING} 0)`}
        />
      ))}
    </Svg>
  );
}

/** The text and badges of a card. */
export function CardContent({
  contact,
  badges,
}: {
  contact: Contact;
  badges: CardBadges;
}) {
  const { labels, openMemoCount, hasUpcomingBirthday } = badges;
  const subtitle = getContactSubtitle(contact);
  const textProps = {
    selectable: false,
    maxFontSizeMultiplier: MAX_CARD_FONT_SCALE,
  };
  return (
    <View style={styles.content}>
      <Text
        variant="cardName"
        colour="onPaper"
        numberOfLines={2}

        {...textProps}
      >
        {contact.name}
      </Text>
      {subtitle && (
        <Text
          variant="detail"
          colour="onPaperMuted"
          numberOfLines={1}
          {...textProps}
        >
          {subtitle}
        </Text>
      )}
      <View style={styles.footer}>
        {labels.length > 0 && <CardTapes labels={labels} />}
        {labels.length > MAX_TAPE_COUNT && (
          <Text
            variant="small"
            colour="onPaperMuted"
            {...textProps}
          >{`+${labels.length - MAX_TAPE_COUNT}`}</Text>
        )}
        <View style={styles.spacer} />
        {hasUpcomingBirthday && (
          <Icon icon={Cake} size={15} colour="onPaperMuted" />
        )}
        {openMemoCount > 0 && (
          <>
            <Icon icon={StickyNote} size={14} colour="onPaperMuted" />
            <Text variant="small" colour="onPaperMuted" {...textProps}>
              {openMemoCount}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: 25,
    pointerEvents: 'none',
  },

  footer: {
    position: 'absolute',
    left: 14,
    right: 11,
    bottom: 7,
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  spacer: { flex: 1 },
});
