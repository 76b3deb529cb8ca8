import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ContactLinkButtons } from '@/components/contact-sheet/contact-link-buttons';
import type { DetailEdits } from '@/components/contact-sheet/use-contact-draft';
import { CharacterCounter } from '@/components/ui/character-counter';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useAnnouncement } from '@/components/ui/use-announcement';
import {
  CONTACT_FIELD_MAX_LENGTHS,
  type Contact,
} from '@/lib/contacts/contact-schema';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SHADOWS } from '@/lib/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

/** A longer name is set in a smaller size. */
const MAX_LARGE_NAME_LENGTH = 24;
const OVERSCROLL_HEIGHT = 600;

interface ContactHeaderProps extends Pick<
  Contact,
  'name' | 'phone' | 'email' | 'colour'
> {
  isNew: boolean;
  hasName: boolean;
  storedName: string;
  flushSave: () => void;
  onEdit: (edits: DetailEdits) => void;
  onSubmit: () => void;
}

export function ContactHeader({
  name,
  phone,
  email,
  colour,
  isNew,
  hasName,
  storedName,
  flushSave,
  onEdit,
  onSubmit,
}: ContactHeaderProps) {
  const { top, bottom } = PAPER_PALETTES[colour];
  const nameHint = isNew
    ? 'This card needs a name to be kept.'
    : `A card needs a name, so this one stays “${storedName}”.`;
  useAnnouncement(hasName ? undefined : nameHint);

  return (
    <View style={[styles.header, { backgroundColor: bottom }]}>
      {/* Joins the header to the toolbar while iOS bounces the scroll view. */}
      <View style={[styles.overscroll, { backgroundColor: top }]} />
      <LinearGradient colors={[top, bottom]} style={styles.gradient} />
      <View style={styles.nameArea}>
        <TextInput
          label="Name"
          placeholder="Name"
          value={name}
          variant={
            name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'sheetName'
          }
          colour="onPaper"
          placeholderColour="onPaperMuted"
          maxLength={CONTACT_FIELD_MAX_LENGTHS.name}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          multiline
          allowsLineBreaks={false}
          scrollEnabled={false}
          autoFocus={isNew}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(text) => onEdit({ name: text })}
          onSubmitEditing={onSubmit}
          style={styles.name}
        />
        <CharacterCounter
          length={name.length}
          maxLength={CONTACT_FIELD_MAX_LENGTHS.name}
          colour="onPaperMuted"
          style={styles.counter}
        />
        {!hasName && (
          <Text variant="caption" colour="onPaperMuted">
            {nameHint}
          </Text>
        )}
      </View>
      <ContactLinkButtons phone={phone} email={email} flushSave={flushSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
    boxShadow: SHADOWS.row,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  gradient: { position: 'absolute', inset: 0 },
  nameArea: { paddingHorizontal: 4 },
  name: { minHeight: MIN_TOUCH_SIZE },
  counter: { alignSelf: 'flex-end' },
});
