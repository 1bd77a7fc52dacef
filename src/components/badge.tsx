import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, opacities, radii, sizes, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'textMuted', icon, accessibilityLabel, style }: BadgeProps) {
  const toneStyle = {
    backgroundColor: applyOpacity(tone, opacities.fill),
    borderColor: applyOpacity(tone, opacities.badgeBorder),
  };
  return (
    <View style={[styles.badge, toneStyle, style]}>
      {icon && <Icon name={icon} size="xs" color={tone} />}
      <Text variant="badge" color={tone} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs / 2,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  label: { flexShrink: 1 },
});
