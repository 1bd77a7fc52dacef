import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useFollowedStoresWithPending } from '@/services/stores/follow-write';

export function FollowedStores() {
  const { t } = useTranslation(['alerts', 'common']);
  const stores = useFollowedStoresWithPending();

  return (
    <RowGroup title={t('settings.followedStores')}>
      {stores.map((store) => (
        <ListRow
          key={store.id}
          icon="star"
          title={store.name}
          subtitle={store.address || t(`common:storeKindsLong.${store.kind}`)}
          onPress={() => router.push(`/stores/${store.id}`)}
        />
      ))}
      <ListRow
        icon="search-outline"
        title={t('settings.followStore')}
        subtitle={t('settings.followStoreHint')}
        onPress={() => router.push('/search')}
      />
    </RowGroup>
  );
}
