import {
  controlStyles,
  formatControlText,
  type DateTimePickerProps,
} from '@/adapters/date-time-control';
import type { ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

/** Splits `value` into the local `YYYY-MM-DD` and `HH:mm` strings that HTML inputs use. */
function toInputValues(value: Date) {
  const localTime = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 16) };
}

/** The Android control, under a transparent input that opens the browser's picker. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, accessibilityLabel, onChange } = props;
  const { i18n } = useTranslation();
  const inputValues = toInputValues(value);

  function handleChange(event: ChangeEvent<HTMLInputElement>) {
    if (!event.target.value) return;
    const newValues = { ...inputValues, [mode]: event.target.value };
    onChange(new Date(`${newValues.date}T${newValues.time}`));
  }

  return (
    <View style={controlStyles.control}>
      <Text style={controlStyles.text}>{formatControlText(props, i18n.language)}</Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={inputValues[mode]}
        min={mode === 'date' && minimumDate ? toInputValues(minimumDate).date : undefined}
        onChange={handleChange}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, colorScheme: 'dark' }}
      />
    </View>
  );
}
