import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/count-badge';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';

export interface TabItemProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function TabItem({
  label,
  icon,
  selectedIcon,
  isSelected,
  unreadCount = 0,
  onPress,
}: TabItemProps) {
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={unreadCount > 0 ? t('unreadLabel', { label, count: unreadCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size="lg" color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs / 2 },
  badge: { position: 'absolute', top: -spacing.xxs, left: spacing.md },
});
