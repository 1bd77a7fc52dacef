import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ProductDetail } from '@/api';
import { CorrectionButton } from '@/components/corrections/correction-button';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { RestockCard } from '@/components/restocks/restock-card';
import { Screen } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { StaleBanner } from '@/components/stale-banner';
import { Text } from '@/components/text';
import { useProductDetail } from '@/services/prices/price-queries';
import { useCatalogueProduct } from '@/services/products/product-queries';
import { useProductRestocks } from '@/services/restocks/restock-queries';

import { PriceHistory } from './price-history';
import { ProductSummary } from './product-summary';
import { StorePrices } from './store-prices';

function ProductPrices({ detail }: { detail: ProductDetail }) {
  const { t } = useTranslation('stores');
  const { product, radiusKm, nearbyPrices, onlinePrices } = detail;
  if (nearbyPrices.length === 0 && onlinePrices.length === 0) {
    return (
      <EmptyState
        compact
        illustration="restocks"
        title={t('product.empty')}
        message={t('product.emptyMessage')}
        action={{ label: t('product.findStore'), onPress: () => router.push('/search') }}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('product.nearby')}
        caption={t('product.nearbyCaption', { radiusKm })}
      />
      {nearbyPrices.length > 0 ? (
        <StorePrices prices={nearbyPrices} isEstimate={product.rrpEstimated} />
      ) : (
        <Text color="textSecondary">{t('product.noNearby', { radiusKm })}</Text>
      )}
      {onlinePrices.length > 0 && (
        <>
          <SectionTitle title={t('product.online')} caption={t('prices.caption')} />
          <StorePrices prices={onlinePrices} isEstimate={product.rrpEstimated} />
        </>
      )}
    </>
  );
}

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation(['stores', 'common']);
  const detailQuery = useProductDetail(id);
  const restocksQuery = useProductRestocks(id);
  const catalogueProduct = useCatalogueProduct(id);
  const product = detailQuery.data?.product ?? catalogueProduct;
  const restocks = restocksQuery.data ?? [];
  const overline = product && [t(`common:productTypes.${product.type}`), product.setName];

  return (
    <Screen
      header={
        <StackHeader
          title={product?.name ?? t('product.title')}
          overline={overline?.filter(Boolean).join(' · ')}
          actions={product && <CorrectionButton targetType="product" targetId={id} />}
        />
      }
      onRefresh={() => Promise.all([detailQuery.refetch(), restocksQuery.refetch()])}
    >
      <StaleBanner query={detailQuery} />
      {product && <ProductSummary product={product} />}
      <QueryView query={detailQuery} compact={product !== undefined} hideStaleBanner>
        {(detail) => (
          <>
            <PriceHistory detail={detail} />
            {restocks.length > 0 && <SectionTitle title={t('product.restocks')} />}
            {restocks.map((restock) => (
              <RestockCard key={restock.id} restock={restock} productId={id} />
            ))}
            <ProductPrices detail={detail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
