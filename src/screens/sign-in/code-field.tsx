import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/field-error';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  error: string | null;
  onChange: (digits: string) => void;
}

/** One transparent input covers the six cells, so that autofill, paste and screen readers work. */
export function CodeField({ label, value, error, onChange }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== null && styles.invalidCell,
                index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="sectionTitle">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: sizes.button + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.surfaceInset,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  invalidCell: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
