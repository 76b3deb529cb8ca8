import type { DatePickerProps } from '@/lib/device/date-picker';
import { useTheme } from '@/lib/theme/theme';
import { TEXT_STYLES } from '@/lib/theme/typography';

function formatInputDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const { colours } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={formatInputDate(value)}
      min={formatInputDate(minimumDate)}
      max={formatInputDate(maximumDate)}
      required
      onChange={({ target }) => {
        if (target.validity.valid) onChange(new Date(`${target.value}T12:00`));
      }}
      style={{
        colorScheme,
        height: 44,
        padding: '0 12px',
        border: `1px solid ${colours.border}`,
        borderRadius: 12,
        background: colours.background,
        color: colours.text,
        font: `${TEXT_STYLES.body.fontSize}px ${TEXT_STYLES.body.fontFamily}`,
      }}
    />
  );
}
