import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 18;

/** An unread count, hidden at zero. The enclosing control announces it in its own label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tabLabel" color="background">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
