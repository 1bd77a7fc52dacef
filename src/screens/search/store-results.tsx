import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { NearbyStore } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { ListSkeleton } from '@/components/skeleton';
import { DataCredits } from '@/components/stores/data-credits';
import { StoreOption } from '@/components/stores/store-row';
import { useFollowedStoresWithPending } from '@/services/stores/follow-write';
import { useNearbyStores, useOnlineStores } from '@/services/stores/store-queries';
import type { StoreSearch } from '@/services/stores/store-search';

const MAX_NEARBY_COUNT = 12;

function openStore({ id }: NearbyStore) {
  router.push(`/stores/${id}`);
}

function StoreGroup({ title, stores }: { title?: string; stores: readonly NearbyStore[] }) {
  if (stores.length === 0) return null;
  return (
    <RowGroup title={title}>
      {stores.map((store) => (
        <StoreOption key={store.id} store={store} onSelect={openStore} />
      ))}
    </RowGroup>
  );
}

function DefaultStores() {
  const { t } = useTranslation('stores');
  const nearbyQuery = useNearbyStores();
  const followedStores = useFollowedStoresWithPending();
  const onlineStores = useOnlineStores().data ?? [];
  return (
    <QueryView query={nearbyQuery}>
      {(nearbyStores) => (
        <>
          <StoreGroup title={t('search.followed')} stores={followedStores} />
          <StoreGroup title={t('search.nearby')} stores={nearbyStores.slice(0, MAX_NEARBY_COUNT)} />
          <StoreGroup title={t('search.online')} stores={onlineStores} />
        </>
      )}
    </QueryView>
  );
}

export function StoreResults({ query, search }: { query: string; search: StoreSearch }) {
  const { t } = useTranslation('stores');
  const { stores, isSearching, isPartial } = search;
  const suggestAction = {
    label: t('search.suggestStore'),
    onPress: () =>
      router.push({ pathname: '/corrections/new', params: { targetType: 'store', name: query } }),
  };
  const isEmpty = query !== '' && stores.length === 0;
  if (isEmpty && isSearching) return <ListSkeleton />;

  return (
    <>
      {isPartial && (
        <Banner
          icon="cloud-offline-outline"
          title={t('search.partial')}
          message={t('search.partialMessage')}
        />
      )}
      {isEmpty ? (
        <EmptyState
          compact
          illustration="search"
          title={t('search.noStore')}
          message={t('search.noStoreMessage')}
          secondaryAction={suggestAction}
        />
      ) : (
        <>
          {query ? <StoreGroup stores={stores} /> : <DefaultStores />}
          <Button variant="text" {...suggestAction} />
          <DataCredits />
        </>
      )}
    </>
  );
}
