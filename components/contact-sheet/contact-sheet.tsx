import Palette from 'lucide-react-native/icons/palette';
import { useRef, useState } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BirthdayField } from '@/components/contact-sheet/birthday-field';
import { ContactHeader } from '@/components/contact-sheet/contact-header';
import { ContactToolbar } from '@/components/contact-sheet/contact-toolbar';
import { DeleteContactRow } from '@/components/contact-sheet/delete-contact-row';
import { LabelToggles } from '@/components/contact-sheet/label-toggles';
import { LinkedMemos } from '@/components/contact-sheet/linked-memos';
import { MarginIcon, RuledRow } from '@/components/contact-sheet/ruled-row';
import { TextField } from '@/components/contact-sheet/text-field';
import { useContactDraft } from '@/components/contact-sheet/use-contact-draft';
import { ColourSwatches } from '@/components/ui/colour-swatches';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/keyboard-scroll-props';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { sanitizeContactDetails } from '@/lib/contacts/contact-details';
import type { Contact } from '@/lib/contacts/contact-schema';
import { isEmailMalformed } from '@/lib/contacts/email-address';
import { PAPER_COLOURS } from '@/lib/contacts/paper-colour';
import { findPhoneWarning } from '@/lib/contacts/phone-number';
import { useApplicationState } from '@/lib/state/application-context';
import { selectContactLabels, selectContactMemos } from '@/lib/state/selectors';
import { createThemedStyles } from '@/lib/theme/theme';

const EMAIL_WARNING = "This doesn't look like an email address";
/** The scroll position at which the toolbar covers the name field's first line. */
const NAME_HIDDEN_OFFSET = 36;

export function ContactSheet({ initialContact }: { initialContact: Contact }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contactId = initialContact.id;
  const {
    draft,
    storedName,
    isNew,
    isStored,
    isDeleted,
    hasName,
    isSavePending,
    editDetails,
    setColour,
    setPinned,
    flushSave,
  } = useContactDraft(initialContact);

  const needsName = isNew && !hasName;
  const hasLinkedRecords = useApplicationState(
    (state) =>
      selectContactLabels(state, contactId).length > 0 ||
      selectContactMemos(state, contactId).length > 0,
  );
  const hasUnsavedInput =
    needsName &&
    (hasLinkedRecords ||
      Object.values(sanitizeContactDetails(draft)).some(Boolean));

  const [isNameHidden, setIsNameHidden] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const roleRef = useRef<TextInput>(null);
  const companyRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  const scrollTo = (y: number) => scrollViewRef.current?.scrollTo({ y });
  const fieldProps = { onEdit: editDetails, scrollTo };
  const linkProps = { contactId, isDisabled: needsName, flushSave };

  return (
    <SheetScreen>
      <ContactToolbar
        contactId={contactId}
        title={isNameHidden && hasName ? draft.name : undefined}
        colour={draft.colour}
        isPinned={draft.pinned}
        isPersistable={!needsName && (isStored || isSavePending || isDeleted)}
        isSavePending={isSavePending}
        flushSave={flushSave}
        onPinnedChange={setPinned}
      />
      <ScrollView
        ref={scrollViewRef}
        {...KEYBOARD_SCROLL_PROPS}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
        style={styles.paper}
        contentContainerStyle={styles.content}
      >
        <ContactHeader
          name={draft.name}
          phone={draft.phone}
          email={draft.email}
          colour={draft.colour}
          isNew={isNew}
          hasName={hasName}
          storedName={storedName}
          flushSave={flushSave}
          onEdit={editDetails}
          onSubmit={() => roleRef.current?.focus()}
        />
        <TextField
          ref={roleRef}
          field="role"
          value={draft.role}
          onSubmit={() => companyRef.current?.focus()}
          {...fieldProps}
        />
        <TextField
          ref={companyRef}
          field="company"
          value={draft.company}
          onSubmit={() => phoneRef.current?.focus()}
          {...fieldProps}
        />
        <TextField
          ref={phoneRef}
          field="phone"
          value={draft.phone}
          warning={findPhoneWarning(draft.phone)}
          onSubmit={() => emailRef.current?.focus()}
          {...fieldProps}
        />
        <TextField
          ref={emailRef}
          field="email"
          value={draft.email}
          warning={isEmailMalformed(draft.email) ? EMAIL_WARNING : undefined}
          onSubmit={() => addressRef.current?.focus()}
          {...fieldProps}
        />
        <TextField
          ref={addressRef}
          field="address"
          value={draft.address}
          {...fieldProps}
        />
        <BirthdayField
          birthdayMonth={draft.birthdayMonth}
          birthdayDay={draft.birthdayDay}
          birthdayYear={draft.birthdayYear}
          {...fieldProps}
        />
        <TextField field="notes" value={draft.notes} {...fieldProps} />
        <LabelToggles {...linkProps} />
        <RuledRow margin={<MarginIcon icon={Palette} />}>
          <View style={styles.swatches}>
            <ColourSwatches
              label="Paper colour"
              colours={PAPER_COLOURS}
              selectedColour={draft.colour}
              onSelect={setColour}
            />
          </View>
        </RuledRow>
        <LinkedMemos {...linkProps} />
        {!needsName && (
          <DeleteContactRow
            contactId={contactId}
            name={storedName}
            flushSave={flushSave}
          />
        )}
        <RuledRow hasBottomRule={false} style={styles.blankLines}>
          <View style={{ height: insets.bottom }} />
        </RuledRow>
      </ScrollView>
      <DiscardGuard
        hasChanges={hasUnsavedInput}
        shouldClose={isDeleted}
        title="Discard this card?"
        message="A card needs a name to be kept. Without one, what you added here will be lost."
      />
    </SheetScreen>
  );
}

const useStyles = createThemedStyles((colours) => ({
  paper: { backgroundColor: colours.surface },
  content: { flexGrow: 1 },
  swatches: { flexGrow: 1, justifyContent: 'center', marginStart: -6 },
  blankLines: { flexGrow: 1 },
}));
