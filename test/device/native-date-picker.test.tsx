import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/device/date-picker';
import { NativeDatePicker } from '@/lib/device/native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const inlinePicker = DateTimePicker as jest.Mock;
const openDialog = DateTimePickerAndroid.open as jest.Mock;
const dismissDialog = DateTimePickerAndroid.dismiss as jest.Mock;
const SELECTED_DATE = new Date(1948, 6, 4, 12);

function buildProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    value: new Date(1990, 11, 9, 12),
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2026, 0, 1, 12),
    colorScheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

/** Returns the options that the library received last. */
function getPickerOptions() {
  return (Platform.OS === 'android' ? openDialog : inlinePicker).mock
    .lastCall[0];
}

function selectDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getPickerOptions().onValueChange({ nativeEvent }, date);
}

beforeEach(() => jest.clearAllMocks());

it('shows a date spinner with the value and both bounds', () => {
  const props = buildProps();
  const { value, minimumDate, maximumDate } = props;
  render(<NativeDatePicker {...props} />);

  expect(getPickerOptions()).toMatchObject({
    mode: 'date',
    display: 'spinner',
    value,
    minimumDate,
    maximumDate,
  });
});

it.each([
  [1850, 'minimumDate'],
  [2090, 'maximumDate'],
])('clamps a value in %i to %s', (year, bound) => {
  const props = buildProps({ value: new Date(year, 0, 1, 12) });
  render(<NativeDatePicker {...props} />);

  expect(getPickerOptions().value).toEqual(props[bound]);
});

it('passes the selected date to the latest onChange', () => {
  const [initialProps, latestProps] = [buildProps(), buildProps()];
  const { rerender } = render(<NativeDatePicker {...initialProps} />);
  rerender(<NativeDatePicker {...latestProps} />);

  selectDate(SELECTED_DATE);

  expect(latestProps.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(initialProps.onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('follows the colour scheme of the app', () => {
    render(<NativeDatePicker {...buildProps()} />);

    expect(getPickerOptions().themeVariant).toBe('dark');
  });

  it('does not call onDismiss after a selection', () => {
    const props = buildProps();
    render(<NativeDatePicker {...props} />);

    selectDate(SELECTED_DATE);

    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  it('opens the dialog once, whatever props change', () => {
    const { rerender } = render(<NativeDatePicker {...buildProps()} />);
    rerender(<NativeDatePicker {...buildProps({ value: SELECTED_DATE })} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('calls onChange, then onDismiss, after a selection', () => {
    const calls: string[] = [];
    const props = buildProps({
      onChange: () => calls.push('onChange'),
      onDismiss: () => calls.push('onDismiss'),
    });
    render(<NativeDatePicker {...props} />);

    selectDate(SELECTED_DATE);

    expect(calls).toEqual(['onChange', 'onDismiss']);
  });

  it.each([
    ['is cancelled', () => getPickerOptions().onDismiss()],
    ['fails', () => getPickerOptions().onError(new Error('E_NO_ACTIVITY'))],
  ])('calls only onDismiss when the dialog %s', (_name, closeDialog) => {
    const props = buildProps();
    render(<NativeDatePicker {...props} />);

    closeDialog();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('dismisses an open dialog on unmount', () => {
    render(<NativeDatePicker {...buildProps()} />).unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });

  it('ignores a result that arrives after unmount', () => {
    const props = buildProps();
    render(<NativeDatePicker {...props} />).unmount();

    getPickerOptions().onDismiss();

    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}
