import { StyleSheet, View } from 'react-native';

import { applyOpacity, opacities, radii, sizes, spacing, type Tone } from '@/constants/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  title,
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
}: BannerProps) {
  const toneStyle = {
    backgroundColor: applyOpacity(tone, opacities.wash),
    borderColor: applyOpacity(tone, opacities.badgeBorder),
  };
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, toneStyle]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <Text variant="chip" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panelGap,
    paddingHorizontal: spacing.panelPadding,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%', paddingHorizontal: 0 },
});
