import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/lib/device/date-picker';

function getDateOptions({ value, minimumDate, maximumDate }: DatePickerProps) {
  const timestamp = Math.min(
    Math.max(value.getTime(), minimumDate.getTime()),
    maximumDate.getTime(),
  );
  return {
    mode: 'date',
    // A calendar needs many taps to reach a birth year.
    display: 'spinner',
    value: new Date(timestamp),
    // With only maximumDate, Android clamps every selection to 1970 or later.
    minimumDate,
    maximumDate,
  } as const;
}

function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.spinner}
    />
  );
}

/** The library's own component reopens the dialog whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps) {
  const getCurrentOptions = useEffectEvent(() => getDateOptions(props));
  const reportResult = useEffectEvent((date?: Date) => {
    if (date) props.onChange(date);
    props.onDismiss();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(date?: Date) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getCurrentOptions(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      // It rejects when the activity is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(() => false);
    };
  }, []);

  return null;
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
