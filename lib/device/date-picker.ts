import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** A local date at noon. Read it with the local getters. */
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  colorScheme: 'light' | 'dark';
  onChange: (date: Date) => void;
  /** Called when a picker that is a system dialog has closed. */
  onDismiss: () => void;
}

/** Shows the platform's date picker for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
