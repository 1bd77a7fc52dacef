import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

export interface DateTimePickerProps {
  /** The picker edits only this part of `value` and keeps the other. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}

const ANDROID_FORMATS = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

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
        accentColor="#E2C58D"
        locale={i18n.language}
        accessibilityLabel={accessibilityLabel}
        onValueChange={onValueChange}
      />
    );
  }

  // Android has no inline control, only a dialog.
  const text = pickerProps.value.toLocaleString(i18n.language, ANDROID_FORMATS[pickerProps.mode]);
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${text}`}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onValueChange })}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 13,
    borderColor: '#7A7160',
    backgroundColor: '#181C27',
  },
  pressed: { opacity: 0.76 },
  text: { color: '#F2E9DA' },
});
