import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text } from 'react-native';

import { colors } from '@/constants/theme';
import { LOCALES } from '@/lib/date-format';
import { resolveLanguage } from '@/lib/language';

import { controlStyles, formatControlText, type DateTimePickerProps } from './date-time-control';

/** A compact control that shows `value` and opens the system picker. */
export function NativeDateTimePicker({
  accessibilityLabel,
  onChange,
  ...pickerProps
}: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const onValueChange = (_event: unknown, value: Date) => onChange(value);

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={LOCALES[resolveLanguage(i18n.language)]}
        accessibilityLabel={accessibilityLabel}
        onValueChange={onValueChange}
      />
    );
  }

  // Android has no inline control, only a dialog.
  const text = formatControlText(pickerProps, i18n.language);
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${text}`}
      style={({ pressed }) => [controlStyles.control, pressed && controlStyles.pressed]}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, onValueChange })}
    >
      <Text style={controlStyles.text}>{text}</Text>
    </Pressable>
  );
}
