import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorePrice } from '@/api';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { PriceRow } from '@/components/prices/price-row';
import { RowGroup } from '@/components/row-group';
import { STORE_KIND_ICONS } from '@/components/stores/store-kind-icons';
import { useFormat } from '@/hooks/use-format';

const COLLAPSED_ROW_COUNT = 4;

export function StorePrices({ prices, isEstimate }: { prices: StorePrice[]; isEstimate: boolean }) {
  const { t } = useTranslation(['stores', 'common']);
  const { formatDistance } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePrices = isExpanded ? prices : prices.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = prices.length - visiblePrices.length;

  return (
    <RowGroup>
      {visiblePrices.map(({ store, ...statistics }) => (
        <PriceRow
          key={store.id}
          leading={<IconTile icon={STORE_KIND_ICONS[store.kind]} />}
          title={store.name}
          detail={
            store.distanceKm === null
              ? t('common:storeKinds.online')
              : formatDistance(store.distanceKm)
          }
          statistics={statistics}
          isEstimate={isEstimate}
          onPress={() => router.push(`/stores/${store.id}`)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('product.showAll', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
