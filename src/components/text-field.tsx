import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { useIsInSheet } from './sheet-body';
import { Text } from './text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const MAX_MULTILINE_HEIGHT = 132;

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useIsInSheet() ? SheetTextInput : TextInput;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.sm, marginRight: -spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * sizes.border,
    padding: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.rowTitle.fontSize,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
});
