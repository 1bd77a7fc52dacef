
import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import type { ChangeEvent } from 'react';

/** Splits `value` into the local `YYYY-MM-DD` and `HH:mm` strings that HTML inputs use. */
function toInputValues(value: Date) {
  const localTime = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 16) };
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, accessibilityLabel, onChange } = props;
  const inputValues = toInputValues(value);

  function handleChange(event: ChangeEvent<HTMLInputElement>) {
    if (!event.target.value) return;
    const newValues = { ...inputValues, [mode]: event.target.value };
    onChange(new Date(`${newValues.date}T${newValues.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={inputValues[mode]}
      min={mode === 'date' && minimumDate ? toInputValues(minimumDate).date : undefined}
      onChange={handleChange}
      style={{
        boxSizing: 'border-box',
        height: sizes.touchTarget,
        padding: `0 ${spacing.sm}px`,
        border: `1px solid ${colors.borderInput}`,
        borderRadius: radii.control,
        background: colors.surfaceInset,
        color: colors.textPrimary,
        colorScheme: 'dark',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
