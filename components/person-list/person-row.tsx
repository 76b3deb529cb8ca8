import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonDetail, PersonName } from '@/components/person-list/person-text';
import { CheckboxIndicator } from '@/components/ui/checkbox';
import { Touchable } from '@/components/ui/touchable';
import { getContactSubtitle } from '@/lib/contacts/contact-details';
import type { Contact } from '@/lib/contacts/contact-schema';
import { describeMatch } from '@/lib/search/describe-match';
import { createThemedStyles } from '@/lib/theme/theme';

interface PersonRowProps {
  person: Pick<Contact, 'name'> &
    Partial<Pick<Contact, 'role' | 'company' | 'phone' | 'email' | 'notes'>>;
  query: string;
  isSelected: boolean;
  /** `radio` when the list selects one person. */
  role?: 'checkbox' | 'radio';
  badge?: ReactNode;
  onPress: () => void;
}

/** A row of a `PersonList`. Its accessible name starts with the person's name. */
export function PersonRow({
  person,
  query,
  isSelected,
  role = 'checkbox',
  badge,
  onPress,
}: PersonRowProps) {
  const styles = useStyles();
  const match = describeMatch(person, query);
  const detail = [getContactSubtitle(person), person.phone, person.email].find(
    (text) => text && text !== person.name,
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      <CheckboxIndicator isChecked={isSelected} isRound={role === 'radio'} />
      <View style={styles.text}>
        <PersonName text={person.name} match={match} />
        <PersonDetail text={detail} match={match} />
      </View>
      {badge}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  pressedRow: { backgroundColor: colours.pressedOverlay },
  text: { flex: 1 },
}));
