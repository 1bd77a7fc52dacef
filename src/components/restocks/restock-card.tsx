import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Restock, RestockedProduct } from '@/api';
import { PRODUCT_TONES, ProductArtwork } from '@/components/artwork/product-artwork';
import { Badge } from '@/components/badge';
import { GapBadge } from '@/components/gap-badge';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { opacities, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';
import { getFeaturedProduct } from '@/services/restocks/restock-rules';

import { RestockAge } from './restock-age';
import { useAvailability } from './use-availability';
import { useRestockStatus } from './use-restock-status';

interface RestockCardProps {
  restock: Restock;
  /** The product to show; by default, the first with a price. */
  productId?: string;
  /** For a report that is still in the outbox, which the card then opens. */
  syncStatus?: 'pending' | 'failed';
  /** On the store's own screen, the product is the title. */
  hideStore?: boolean;
}

const TYPE_PREFIX_PATTERN = /^(ETB|Coffret Dresseur d’élite|Display|Booster)( –)? /i;

/** Drops the type from the name when the type badge already says it. */
function getShortName({ name, setName }: RestockedProduct): string {
  return name.replace(TYPE_PREFIX_PATTERN, '') === setName ? setName : name;
}

export const RestockCard = memo(function RestockCard({
  restock,
  productId,
  syncStatus,
  hideStore = false,
}: RestockCardProps) {
  const { t } = useTranslation(['restocks', 'common']);
  const { formatDistance, formatMoney, formatGap, formatTime } = useFormat();
  const isArtworkHidden = useIsArtworkHidden();
  const status = useRestockStatus(restock);
  const availability = useAvailability(restock, status);
  const { store, products, confirmationCount } = restock;
  const product = products.find(({ id }) => id === productId) ?? getFeaturedProduct(restock);
  if (!product) return null;

  const details = [
    restock.isOwn ? t('card.own') : !hideStore && t(`common:storeKinds.${store.kind}`),
    !hideStore && store.distanceKm !== null && formatDistance(store.distanceKm),
    confirmationCount > 0
      ? t('confirmationCount', { count: confirmationCount })
      : store.kind === 'online' && store.urlVerified && t('card.verifiedLink'),
  ].filter(Boolean);
  const otherProducts = products.length > 1 && t('card.others', { count: products.length - 1 });
  const productLabel = (
    <>
      {getShortName(product)}
      {otherProducts && <Text color="textSecondary"> {otherProducts}</Text>}
    </>
  );
  const spokenParts = [
    store.name,
    product.name,
    otherProducts,
    syncStatus ? t(`common:states.${syncStatus}`) : availability.label,
    product.priceEur && formatMoney(product.priceEur),
    product.gapPercent !== null && t('common:gapLabel', { gap: formatGap(product.gapPercent) }),
    ...details,
    t('card.reportedAt', { time: formatTime(restock.createdAt) }),
  ];

  return (
    <Panel
      testID="restock-card"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.push(syncStatus ? '/outbox' : `/restocks/${restock.id}`)}
      tone={syncStatus && (syncStatus === 'failed' ? 'danger' : 'warning')}
      style={styles.card}
    >
      <Row gap="panelGap">
        {!isArtworkHidden && (
          <View style={status !== 'active' && styles.ended}>
            <ProductArtwork type={product.type} />
          </View>
        )}
        <View style={styles.summary}>
          <Row align="baseline">
            <Text
              variant="rowTitle"
              numberOfLines={hideStore || isArtworkHidden ? 2 : 1}
              style={styles.summary}
            >
              {hideStore ? productLabel : store.name}
            </Text>
            <RestockAge createdAt={restock.createdAt} isActive={status === 'active'} />
          </Row>
          {details.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {details.join(' · ')}
            </Text>
          )}
          {!hideStore && (
            <Text numberOfLines={2} style={styles.productLine}>
              {productLabel}
            </Text>
          )}
        </View>
      </Row>
      <Row wrap gap="xxs">
        <Badge
          label={t(`common:productTypes.${product.type}`)}
          tone={PRODUCT_TONES[product.type]}
        />
        {syncStatus ? <SyncBadge status={syncStatus} /> : <Badge {...availability} />}
        {product.priceEur !== null && (
          <Row style={styles.price}>
            <Text variant="price" color={status === 'active' ? 'textPrimary' : 'textMuted'}>
              {formatMoney(product.priceEur)}
            </Text>
            <GapBadge gapPercent={product.gapPercent} isEstimate={product.rrpEstimated} />
          </Row>
        )}
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  ended: { opacity: opacities.disabled },
  summary: { flex: 1 },
  productLine: { marginTop: spacing.xxs / 2 },
  price: { marginLeft: 'auto' },
});
