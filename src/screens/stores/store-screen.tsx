import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { StoreDetail } from '@/api';
import { Button } from '@/components/button';
import { CorrectionButton } from '@/components/corrections/correction-button';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { RestockCard } from '@/components/restocks/restock-card';
import { Screen } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { DataCredits } from '@/components/stores/data-credits';
import { useFormat } from '@/hooks/use-format';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useNow } from '@/hooks/use-now';
import { createShelfPricesQuery } from '@/services/prices/price-queries';
import { useQueuedRestocks } from '@/services/restocks/queued-restocks';
import { useStoreRestocks } from '@/services/restocks/restock-queries';
import { useStore } from '@/services/stores/store-queries';

import { ShelfPrices } from './shelf-prices';
import { StoreRestockPanel } from './store-restock-panel';
import { StoreSummary } from './store-summary';

const MAX_PAST_RESTOCK_COUNT = 5;

function StoreHeader({ store }: { store: StoreDetail | undefined }) {
  const { t } = useTranslation(['stores', 'common']);
  const { formatDistance } = useFormat();
  const isNarrow = useIsNarrow();
  if (!store) return <StackHeader title={t('store.title')} />;
  const distance = store.distanceKm !== null && formatDistance(store.distanceKm);
  // A narrow header truncates its end, which must not be the distance.
  const overline = isNarrow
    ? [distance, t(`common:storeKinds.${store.kind}`)]
    : [t(`common:storeKindsLong.${store.kind}`), distance];
  return (
    <StackHeader
      title={store.name}
      overline={overline.filter(Boolean).join(' · ')}
      actions={<CorrectionButton targetType="store" targetId={store.id} />}
    />
  );
}

export function StoreScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('stores');
  const now = useNow();
  const storeQuery = useStore(id);
  const pricesQuery = useQuery(createShelfPricesQuery(id));
  const restocksQuery = useStoreRestocks(id);
  const queuedRestocks = useQueuedRestocks().filter(({ restock }) => restock.store.id === id);

  // A report's socket event can arrive while it is still in the outbox.
  const restocks = (restocksQuery.data ?? []).filter(
    (sent) => !queuedRestocks.some(({ restock }) => restock.id === sent.id),
  );
  // A sold-out restock stays on top until it expires: that is news to someone about to set off.
  const currentRestocks = restocks.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
  const pastRestocks = restocks.filter((restock) => !currentRestocks.includes(restock));
  const refetchAll = () =>
    Promise.all([storeQuery.refetch(), pricesQuery.refetch(), restocksQuery.refetch()]);
  const error = storeQuery.error ?? pricesQuery.error ?? restocksQuery.error;

  return (
    <Screen
      header={<StoreHeader store={storeQuery.data} />}
      onRefresh={refetchAll}
      footer={
        storeQuery.data?.status === 'active' && (
          <Button
            icon="add"
            label={t('store.report')}
            onPress={() => router.push(`/report?storeId=${id}`)}
          />
        )
      }
    >
      <QueryView query={{ ...storeQuery, error, refetch: refetchAll }}>
        {(store) => (
          <>
            <StoreSummary store={store} />
            {queuedRestocks.map((queued) => (
              <RestockCard key={queued.restock.id} hideStore {...queued} />
            ))}
            {currentRestocks.map((restock) => (
              <StoreRestockPanel key={restock.id} restock={restock} />
            ))}
            <ShelfPrices store={store} query={pricesQuery} />
            {pastRestocks.length > 0 && (
              <SectionTitle
                title={t('store.pastRestocks')}
                caption={t('store.pastRestocksCaption')}
              />
            )}
            {pastRestocks.slice(0, MAX_PAST_RESTOCK_COUNT).map((restock) => (
              <RestockCard key={restock.id} hideStore restock={restock} />
            ))}
            {store.kind !== 'online' && <DataCredits />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
