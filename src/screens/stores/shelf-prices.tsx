import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary, ShelfPrice, StoreDetail } from '@/api';
import { ProductArtwork } from '@/components/artwork/product-artwork';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { PriceRow, type UnsentPrice } from '@/components/prices/price-row';
import { ProductPickerSheet } from '@/components/products/product-picker-sheet';
import { ProductRow } from '@/components/products/product-row';
import { useRrpLabel } from '@/components/products/use-rrp-label';
import { RowGroup } from '@/components/row-group';
import { SectionTitle } from '@/components/section-title';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { sizes } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { priceWrite } from '@/services/prices/price-write';
import { computeProductGap, mergeShelfItems, type ShelfItem } from '@/services/prices/shelf-items';
import { useProductSearch } from '@/services/products/product-search';

import { PriceSheet } from './price-sheet';

/** Current products fill the list up to this length. */
const MIN_ROW_COUNT = 6;

function getUnsentPrice({ product, queuedWrite }: ShelfItem): UnsentPrice | undefined {
  if (!queuedWrite) return undefined;
  const { priceCents } = queuedWrite.payload;
  const status = queuedWrite.failure ? 'failed' : 'pending';
  return { status, priceCents, gapPercent: computeProductGap(priceCents, product) };
}

interface ShelfPricesProps {
  store: StoreDetail;
  query: UseQueryResult<ShelfPrice[]>;
}

export function ShelfPrices({ store, query }: ShelfPricesProps) {
  const { t } = useTranslation(['stores', 'common']);
  const getRrpLabel = useRrpLabel();
  const getErrorMessage = useErrorMessage();
  const [selectedItem, setSelectedItem] = useState<ShelfItem | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const writes = useQueuedWrites(priceWrite).filter(({ payload }) => payload.storeId === store.id);
  const failedWrite = writes.find(({ failure }) => failure !== null);

  const isOpen = store.status === 'active';
  const items = mergeShelfItems(query.data ?? [], writes);
  const findItem = (product: ProductSummary) =>
    items.find((item) => item.product.id === product.id);
  const suggestions = useProductSearch('')
    .filter((product) => !findItem(product))
    .slice(0, isOpen ? Math.max(0, MIN_ROW_COUNT - items.length) : 0);
  // After one failed attempt the user can enter prices, without waiting for the retries.
  const isLoading = query.isLoading && query.failureCount === 0;

  function selectProduct(product: ProductSummary) {
    setIsPickerVisible(false);
    if (isOpen) setSelectedItem(findItem(product) ?? { product });
    else router.push(`/products/${product.id}`);
  }

  if (!isOpen && items.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t(store.kind === 'online' ? 'prices.onlineTitle' : 'prices.title')}
        caption={query.data?.length ? t('prices.caption') : undefined}
      />
      {failedWrite && (
        <Banner
          tone="danger"
          title={t('prices.failedTitle', { name: failedWrite.payload.product.name })}
          message={getErrorMessage(failedWrite.failure)}
          action={{ label: t('prices.failedAction'), onPress: () => router.push('/outbox') }}
        />
      )}
      {!query.data && !isLoading && <Text color="textSecondary">{t('prices.unavailable')}</Text>}
      {query.data && items.length === 0 && <Text color="textSecondary">{t('prices.empty')}</Text>}
      {items.length > 0 && (
        <RowGroup>
          {items.map((item) => (
            <PriceRow
              key={item.product.id}
              leading={<ProductArtwork type={item.product.type} size={sizes.touchTarget} />}
              title={item.product.name}
              detail={getRrpLabel(item.product)}
              statistics={item.statistics}
              unsentPrice={getUnsentPrice(item)}
              isEstimate={item.product.rrpEstimated}
              accessibilityHint={isOpen ? t('prices.enterHint') : undefined}
              onPress={() => selectProduct(item.product)}
            />
          ))}
        </RowGroup>
      )}
      {isLoading && <ListSkeleton rowCount={3} />}
      {!isLoading && suggestions.length > 0 && (
        <RowGroup title={t('search.currentProducts')}>
          {suggestions.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              trailing={<Icon name="keypad-outline" color="accent" />}
              onPress={() => selectProduct(product)}
            />
          ))}
        </RowGroup>
      )}
      {isOpen && (
        <Button
          variant="secondary"
          icon="pricetag-outline"
          label={t('prices.otherProduct')}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <ProductPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={selectProduct}
      />
      <PriceSheet store={store} item={selectedItem} onClose={() => setSelectedItem(null)} />
    </>
  );
}
