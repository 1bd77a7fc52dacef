import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Avatar } from '@/components/avatar';
import { CountBadge } from '@/components/count-badge';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

interface CollectorHeadingProps {
  name: string;
  caption: string;
  badge?: ReactNode;
  unreadCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function CollectorHeading({
  name,
  caption,
  badge,
  unreadCount = 0,
  style,
}: CollectorHeadingProps) {
  return (
    <Row gap="sm" style={style}>
      <View>
        <Avatar name={name} />
        <CountBadge count={unreadCount} style={styles.count} />
      </View>
      <View style={styles.text}>
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {badge}
        </Row>
        <Text variant="caption">{caption}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
  text: { flex: 1 },
  name: { flexShrink: 1 },
});
