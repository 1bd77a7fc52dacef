import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers when the visible text lacks context. */
  accessibilityLabel?: string;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  loading = false,
  disabled = false,
  grow = false,
  style,
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: sizes.border,
    borderColor: applyOpacity('accent', opacities.badgeBorder),
    backgroundColor: colors.surface,
  },
  danger: {
    borderWidth: sizes.border,
    borderColor: applyOpacity('danger', opacities.selectedBorder),
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xxs },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
