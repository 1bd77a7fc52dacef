import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapStore, ProductType } from '@/api';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { RestockCard } from '@/components/restocks/restock-card';
import { STORE_KIND_ICONS } from '@/components/stores/store-kind-icons';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { computeDistanceKm } from '@/lib/distance';
import { useRestock } from '@/services/restocks/restock-queries';
import { getFeaturedProduct } from '@/services/restocks/restock-rules';
import { useCurrentUser } from '@/services/users/current-user';

interface MapStoreCardProps {
  store: MapStore;
  productTypes: ProductType[];
}

export function MapStoreCard({ store, productTypes }: MapStoreCardProps) {
  const { t } = useTranslation(['restocks', 'common']);
  const { formatDistance } = useFormat();
  const { home } = useCurrentUser();
  const { data: restock } = useRestock(store.restockId);
  if (restock) {
    return (
      <RestockCard restock={restock} productId={getFeaturedProduct(restock, productTypes)?.id} />
    );
  }

  const details = [
    t(`common:storeKindsLong.${store.kind}`),
    formatDistance(computeDistanceKm(home.position, store)),
  ];
  return (
    <Panel testID="map-store-card" style={styles.panel}>
      <ListRow
        leading={<IconTile icon={STORE_KIND_ICONS[store.kind]} />}
        title={store.name}
        subtitle={details.join(' · ')}
        onPress={() => router.push(`/stores/${store.id}`)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xxs },
});
