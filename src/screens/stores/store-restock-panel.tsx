import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Restock } from '@/api';
import { Icon } from '@/components/icon';
import { RestockStatusPanel } from '@/components/restocks/restock-status-panel';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';

export function StoreRestockPanel({ restock }: { restock: Restock }) {
  const productNames = restock.products.map((product) => product.name).join(', ');
  return (
    <RestockStatusPanel restock={restock}>
      <Touchable
        role="link"
        accessibilityLabel={productNames}
        onPress={() => router.push(`/restocks/${restock.id}`)}
        style={styles.link}
      >
        <Text variant="rowTitle" numberOfLines={3} style={styles.names}>
          {productNames}
        </Text>
        <Icon name="chevron-forward" size="sm" color="textMuted" />
      </Touchable>
    </RestockStatusPanel>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xxs,
  },
  names: { flex: 1 },
});
