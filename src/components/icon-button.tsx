import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const ICON_COLORS = { outlined: 'textPrimary', primary: 'background', plain: 'textMuted' } as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  unreadCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel: label,
  onPress,
  variant = 'outlined',
  unreadCount = 0,
  disabled,
  style,
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={unreadCount > 0 ? t('unreadLabel', { label, count: unreadCount }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  outlined: {
    borderWidth: sizes.border,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
