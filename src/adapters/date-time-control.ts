import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, spacing, typography } from '@/constants/theme';
import { formatTime, formatWeekdayDate } from '@/lib/date-format';
import { resolveLanguage } from '@/lib/language';

export interface DateTimePickerProps {
  /** The picker edits only this part of `value` and keeps the other. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}

export function formatControlText(
  { mode, value }: Pick<DateTimePickerProps, 'mode' | 'value'>,
  languageCode: string,
): string {
  return (mode === 'date' ? formatWeekdayDate : formatTime)(value, resolveLanguage(languageCode));
}

/** The closed control, on a platform whose picker is only a dialog. */
export const controlStyles = StyleSheet.create({
  control: {
    minHeight: sizes.button,
    minWidth: 2 * sizes.touchTarget,
    alignItems: 'center',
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
