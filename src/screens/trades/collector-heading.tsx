import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Row } from '@/components/row';
import { Text } from '@/components/text';

interface CollectorHeadingProps {
  name: string;
  caption: string;
  badge?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CollectorHeading({ name, caption, badge, style }: CollectorHeadingProps) {
  return (
    <Row gap="sm" style={style}>
      <Avatar name={name} />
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
  text: { flex: 1 },
  name: { flexShrink: 1 },
});
