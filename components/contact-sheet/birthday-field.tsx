import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { BirthdayEditor } from '@/components/contact-sheet/birthday-editor';
import { FieldRow, RuledText } from '@/components/contact-sheet/ruled-row';
import type { DetailEdits } from '@/components/contact-sheet/use-contact-draft';
import { Touchable } from '@/components/ui/touchable';
import {
  formatBirthday,
  getBirthday,
  getBirthdayFields,
} from '@/lib/contacts/birthday';
import type { BirthdayFields } from '@/lib/contacts/next-birthday';
import { useApplication } from '@/lib/state/application-context';

interface BirthdayFieldProps extends BirthdayFields {
  onEdit: (edits: DetailEdits) => void;
  /** Scrolls the sheet so that `y` is at its top. */
  scrollTo: (y: number) => void;
}

export function BirthdayField({
  birthdayMonth,
  birthdayDay,
  birthdayYear,
  onEdit,
  scrollTo,
}: BirthdayFieldProps) {
  const { locale } = useApplication().services;
  const birthday = getBirthday({ birthdayMonth, birthdayDay, birthdayYear });
  const text = birthday ? formatBirthday(birthday, locale) : 'Add a birthday';

  // On Android the picker is a dialog, and the other controls outlast it.
  const [mode, setMode] = useState<'closed' | 'picker' | 'controls'>('closed');
  const isOpen = mode === 'picker' || (mode === 'controls' && !!birthday);

  function handlePress() {
    Keyboard.dismiss();
    setMode(mode === 'picker' ? 'closed' : 'picker');
  }

  return (
    <View
      onLayout={({ nativeEvent }) => isOpen && scrollTo(nativeEvent.layout.y)}
    >
      <FieldRow icon={Cake} caption="Birthday" isActive={isOpen}>
        <Touchable
          aria-label={`Birthday, ${text}`}
          aria-expanded={isOpen}
          onPress={handlePress}
        >
          <RuledText
            variant={birthday ? 'field' : 'body'}
            colour={birthday ? 'text' : 'textMuted'}
          >
            {text}
          </RuledText>
        </Touchable>
      </FieldRow>
      {isOpen && (
        <BirthdayEditor
          birthday={birthday}
          isPickerShown={mode === 'picker'}
          onPickerShownChange={(isShown) =>
            setMode(isShown ? 'picker' : 'controls')
          }
          onChange={(nextBirthday) => onEdit(getBirthdayFields(nextBirthday))}
          onClose={() => setMode('closed')}
        />
      )}
    </View>
  );
}
