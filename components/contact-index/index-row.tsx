import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PersonDetail, PersonName } from '@/components/person-list/person-text';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import { PinToggle } from '@/components/ui/pin-toggle';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFontScale } from '@/components/ui/use-font-scale';
import { formatNextBirthday } from '@/lib/contacts/birthday-list';
import { getContactSubtitle } from '@/lib/contacts/contact-details';
import { getNextBirthday } from '@/lib/contacts/next-birthday';
import { describeMatch } from '@/lib/search/describe-match';
import type { ApplicationState } from '@/lib/state/application-state';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { PAPER_PALETTES } from '@/lib/theme/colours';
import { MIN_TOUCH_SIZE, PILL_RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { TEXT_STYLES } from '@/lib/theme/typography';

const TEXT_INDENT = 36;
const PIN_MARGIN = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Leaves out the card's position, so that a drop on the Board renders no row. */
function selectRowFields(state: ApplicationState, id: string) {
  const contact = state.contacts.get(id);
  if (!contact) return undefined;
  const { name, role, company, phone, notes, colour, pinned } = contact;
  return { name, role, company, phone, notes, colour, pinned };
}

function selectBirthdayText(
  { contacts, today }: ApplicationState,
  id: string,
  locale: string,
) {
  const contact = contacts.get(id);
  const birthday = contact && getNextBirthday(contact, today);
  return birthday && formatNextBirthday(birthday, today, locale);
}

export interface IndexRowHandlers {
  onOpen: (id: string) => void;
  onSetPinned: (id: string, isPinned: boolean) => void;
  onSetChecked: (id: string, isChecked: boolean) => void;
}

interface IndexRowProps extends IndexRowHandlers {
  id: string;
  query: string;
  showsBirthday: boolean;
  /** Undefined outside the selection mode. */
  isChecked: boolean | undefined;
}

/** A lined index card. Without a birthday, every row has the same height. */
export function IndexRow({
  id,
  query,
  showsBirthday,
  isChecked,
  onOpen,
  onSetPinned,
  onSetChecked,
}: IndexRowProps) {
  const styles = useStyles();
  const { locale } = useApplication().services;
  const fontScale = useFontScale();
  const person = useApplicationState(
    useShallow((state) => selectRowFields(state, id)),
  );
  const birthdayText = useApplicationState((state) =>
    showsBirthday ? selectBirthdayText(state, id, locale) : undefined,
  );
  if (!person) return null;

  const isSelecting = isChecked !== undefined;
  const match = describeMatch(person, query);
  const subtitle = birthdayText ? undefined : getContactSubtitle(person);
  const excerpt = match?.field === 'name' ? undefined : match?.excerpt;
  const palette = PAPER_PALETTES[person.colour];
  const label = [
    person.name,
    birthdayText,
    excerpt ? excerpt.before + excerpt.match + excerpt.after : subtitle,
    `${palette.title} paper`,
    isSelecting && person.pinned && 'on the board',
  ]
    .filter(Boolean)
    .join(', ');
  const nameLineHeight = 11 + TEXT_STYLES.rowName.lineHeight * fontScale;
  const detailLineHeight = 4 + TEXT_STYLES.detail.lineHeight * fontScale;
  const toggleChecked = () => onSetChecked(id, !isChecked);

  return (
    <View style={[styles.card, isChecked && styles.checkedCard]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isChecked}
        accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleChecked}
        onPress={isSelecting ? toggleChecked : () => onOpen(id)}
        onLongPress={toggleChecked}
        style={styles.content}
        pressedStyle={styles.pressedContent}
      >
        <View style={[styles.nameLine, { minHeight: nameLineHeight }]}>
          <View
            style={[
              styles.dot,
              { backgroundColor: palette.bottom, borderColor: palette.accent },
            ]}
          />
          <PersonName text={person.name} match={match} style={styles.name} />
        </View>
        <View style={[styles.detailLine, { minHeight: detailLineHeight }]}>
          {birthdayText && (
            <Text variant="detail" colour="primary">
              {birthdayText}
            </Text>
          )}
          <PersonDetail text={subtitle} match={match} style={styles.detail} />
        </View>
        {isSelecting && (
          <View style={[styles.control, { height: nameLineHeight + 2 }]}>
            <CheckboxIndicator isChecked={isChecked} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <View style={[styles.control, { height: nameLineHeight + 8 }]}>
          <PinToggle
            label={`Pin ${person.name}`}
            isPinned={person.pinned}
            onPress={() => onSetPinned(id, !person.pinned)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => {
  const corners = {
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
  };
  return {
    card: {
      ...corners,
      marginBottom: 5,
      backgroundColor: colours.surface,
      boxShadow: SHADOWS.row,
    },
    checkedCard: { backgroundColor: colours.selectedBackground },
    content: { ...corners, paddingTop: 2, paddingBottom: 7 },
    pressedContent: { backgroundColor: colours.pressedOverlay },
    nameLine: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: 2,
      paddingLeft: TEXT_INDENT,
      paddingRight: MIN_TOUCH_SIZE + PIN_MARGIN,
      borderBottomWidth: 1,
      borderColor: colours.marginLine,
    },
    dot: {
      position: 'absolute',
      left: 14,
      width: 13,
      height: 13,
      borderRadius: PILL_RADIUS,
      borderWidth: 1,
    },
    // A right-to-left name starts at the same margin as the others.
    name: { flexShrink: 1 },
    detailLine: {
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      paddingLeft: TEXT_INDENT,
      paddingRight: 12,
      borderBottomWidth: 1,
      borderColor: colours.ruleLine,
    },
    detail: { maxWidth: '100%' },
    control: {
      position: 'absolute',
      top: 0,
      right: PIN_MARGIN,
      width: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
