import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Restock, RestockedProduct } from '@/api';
import { Button } from '@/components/button';
import { GapBadge } from '@/components/gap-badge';
import { Panel } from '@/components/panel';
import { ProductRow } from '@/components/products/product-row';
import { RestockStatusPanel } from '@/components/restocks/restock-status-panel';
import { RowGroup } from '@/components/row-group';
import { SectionTitle } from '@/components/section-title';
import { StoreRow } from '@/components/stores/store-row';
import { useOpenDirections } from '@/components/stores/use-open-directions';
import { useOpenLink } from '@/components/stores/use-open-link';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { isSameDay } from '@/lib/date-format';
import { getDomainName } from '@/lib/domain-name';
import { getRestockStatus } from '@/services/restocks/restock-rules';
import { useStore } from '@/services/stores/store-queries';

function RestockSummary({ restock }: { restock: Restock }) {
  const { t } = useTranslation('restocks');
  const { formatTime, formatTimeAgo } = useFormat();
  const now = useNow();
  const { store, lastConfirmedAt, expiresAt } = restock;
  const status = getRestockStatus(restock, now);

  if (status !== 'active') {
    return (
      <RestockStatusPanel restock={restock}>
        <Text variant="sectionTitle">{t(`detail.endTitles.${status}`)}</Text>
        <Text color="textSecondary">{t('detail.ended')}</Text>
        <Button
          variant="secondary"
          icon="add"
          label={t('reportAction')}
          onPress={() => router.push({ pathname: '/report', params: { storeId: store.id } })}
        />
      </RestockStatusPanel>
    );
  }

  const sentences = [
    restock.isOwn && t('detail.own'),
    lastConfirmedAt && t('detail.lastConfirmed', { age: formatTimeAgo(lastConfirmedAt, now) }),
    t(isSameDay(expiresAt, now) ? 'detail.visibleUntil' : 'detail.visibleUntilTomorrow', {
      time: formatTime(expiresAt),
    }),
  ];
  return (
    <RestockStatusPanel restock={restock}>
      <View style={styles.summary}>
        <Text variant="sectionTitle">{t(`detail.levels.${restock.level}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      </View>
    </RestockStatusPanel>
  );
}

function ProductPrice({ product }: { product: RestockedProduct }) {
  const { formatMoney } = useFormat();
  return (
    <View style={styles.price}>
      <Text variant="price" color={product.priceEur === null ? 'textMuted' : 'textPrimary'}>
        {formatMoney(product.priceEur)}
      </Text>
      <GapBadge gapPercent={product.gapPercent} isEstimate={product.rrpEstimated} />
    </View>
  );
}

function StorePanel({ restock }: { restock: Restock }) {
  const { t } = useTranslation('restocks');
  const openLink = useOpenLink();
  const openDirections = useOpenDirections();
  const { store } = restock;
  const { data: storeDetail } = useStore(store.id);
  const isOnline = store.kind === 'online';
  const url = restock.url ?? (isOnline && store.urlVerified ? storeDetail?.url : null);

  return (
    <Panel style={styles.storePanel}>
      {/* The header already has the distance. */}
      <StoreRow
        store={{ ...store, distanceKm: null }}
        onPress={() => router.push(`/stores/${store.id}`)}
      />
      {url ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('detail.openLink', { host: getDomainName(url) })}
          onPress={() => openLink(url)}
          style={styles.storeButton}
        />
      ) : null}
      {!isOnline && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('detail.directions')}
          onPress={() => openDirections(storeDetail ?? store)}
          style={styles.storeButton}
        />
      )}
    </Panel>
  );
}

export function RestockDetail({ restock }: { restock: Restock }) {
  const { t } = useTranslation('restocks');
  return (
    <>
      <RestockSummary restock={restock} />
      <SectionTitle
        title={t('detail.products', { count: restock.products.length })}
        caption={t('detail.priceCaption')}
      />
      <RowGroup>
        {restock.products.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            trailing={<ProductPrice product={product} />}
            onPress={() => router.push(`/products/${product.id}`)}
          />
        ))}
      </RowGroup>
      <SectionTitle title={t('detail.store')} />
      <StorePanel restock={restock} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  price: { alignItems: 'flex-end' },
  storePanel: { gap: 0, paddingVertical: spacing.xxs },
  storeButton: { marginBottom: spacing.panelGap },
});
