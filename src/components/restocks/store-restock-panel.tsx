import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Restock } from '@/api';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getRestockStatus } from '@/services/restocks/restock-rules';

import { RestockVoteButtons } from './restock-vote-buttons';
import { useAvailability } from './use-availability';

/** The status and age of a restock above `children`, with the vote buttons while it is active. */
export function RestockStatusPanel({
  restock,
  children,
}: {
  restock: Restock;
  children: ReactNode;
}) {
  const { t } = useTranslation('restocks');
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const status = getRestockStatus(restock, now);
  const availability = useAvailability(restock, status);
  const isActive = status === 'active';
  const age = formatTimeAgo(restock.createdAt, now);
  const label = isActive && !restock.purchaseMode ? t('status.onShelf') : availability.label;

  return (
    <Panel testID="restock-panel" tone={isActive ? 'success' : undefined}>
      <Row wrap gap="xxs" align="baseline" justify="space-between">
        <Text variant="overline" color={isActive ? 'success' : availability.tone}>
          {label} · {isActive ? age : t('status.arrived', { age })}
        </Text>
        {restock.confirmationCount > 0 && (
          <Text variant="caption">
            {t('confirmationCount', { count: restock.confirmationCount })}
          </Text>
        )}
      </Row>
      {children}
      {isActive && <RestockVoteButtons restock={restock} />}
    </Panel>
  );
}

/** A restock on the screen of its store. */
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
