import { useState } from 'react';
import { View } from 'react-native';

import { FieldWarning } from '@/components/contact-sheet/field-warning';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import {
  areBirthdaysEqual,
  convertBirthdayToDate,
  convertDateToBirthday,
  findBirthdayError,
  formatBirthday,
  getBirthdayRange,
  getIntendedBirthday,
  type Birthday,
} from '@/lib/contacts/birthday';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';

interface BirthdayEditorProps {
  birthday: Birthday | undefined;
  isPickerShown: boolean;
  onPickerShownChange: (isShown: boolean) => void;
  onChange: (birthday: Birthday | undefined) => void;
  onClose: () => void;
}

export function BirthdayEditor({
  birthday,
  isPickerShown,
  onPickerShownChange,
  onChange,
  onClose,
}: BirthdayEditorProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { DatePicker, locale } = useApplication().services;
  const today = useApplicationState((state) => state.today);

  const [pickerDate, setPickerDate] = useState(() =>
    convertBirthdayToDate(birthday ?? convertDateToBirthday(today, false)),
  );
  // A first birthday includes the year, so that all that the picker shows is kept.
  const [hasYear, setHasYear] = useState(
    !birthday || birthday.year !== undefined,
  );
  // Until the user picks a year, the picker's year is a placeholder and is not stored.
  const [isYearPicked, setIsYearPicked] = useState(
    birthday?.year !== undefined,
  );
  const [error, setError] = useState<string>();
  const pickerBirthday = convertDateToBirthday(pickerDate, hasYear);

  /** Applies `nextBirthday` if it is valid, and returns whether it was. */
  function submitBirthday(nextBirthday: Birthday): boolean {
    const message = findBirthdayError(nextBirthday, today);
    setError(message);
    if (!message) onChange(nextBirthday);
    return !message;
  }

  function handleDateChange(date: Date) {
    if (date.getFullYear() !== pickerDate.getFullYear()) setIsYearPicked(true);
    setPickerDate(date);
    submitBirthday(getIntendedBirthday(pickerDate, date, hasYear));
  }

  function handleHasYearChange(nextHasYear: boolean) {
    const year =
      nextHasYear && isYearPicked ? pickerDate.getFullYear() : undefined;
    if (birthday && !submitBirthday({ ...birthday, year })) return;
    setHasYear(nextHasYear);
    if (nextHasYear) onPickerShownChange(true);
  }

  return (
    <View style={styles.editor}>
      {isPickerShown && (
        <DatePicker
          value={pickerDate}
          {...getBirthdayRange(today)}
          colorScheme={colorScheme}
          onChange={handleDateChange}
          onDismiss={() => onPickerShownChange(false)}
        />
      )}
      {error && <FieldWarning message={error} />}
      {/* An inline picker reports no change for the date that it already shows. */}
      {!areBirthdaysEqual(pickerBirthday, birthday) && (
        <Button
          title={`Use ${formatBirthday(pickerBirthday, locale)}`}
          size="compact"
          onPress={() => submitBirthday(pickerBirthday) && onClose()}
        />
      )}
      <SwitchRow
        title="Include year"
        isOn={hasYear}
        onChange={handleHasYearChange}
      />
      <View style={styles.buttons}>
        {birthday && (
          <Button
            title="Clear"
            variant="secondary"
            size="compact"
            style={styles.button}
            onPress={() => {
              onChange(undefined);
              onClose();
            }}
          />
        )}
        <Button
          title={birthday ? 'Done' : 'Cancel'}
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  editor: {
    gap: 8,
    padding: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderColor: colours.ruleLine,
    backgroundColor: colours.background,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
}));
