import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { colors, opacities, radii, sizes, spacing, typography } from '@/constants/theme';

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
        accentColor={colors.accent}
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
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderRadius: radii.control,
    borderColor: colors.borderInput,
    backgroundColor: colors.surfaceInset,
  },
  pressed: { opacity: opacities.pressed },
  text: { ...typography.body, color: colors.textPrimary },
});
