import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Artwork or an avatar before the text. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
}

/** A settings or list row, usually inside a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size="sm" color="textMuted" />,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  destructive = false,
  ...controlProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text variant="button" color={destructive ? 'danger' : 'textPrimary'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
      {...controlProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.panelGap,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
