import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewport } from '@/api';
import { Banner } from '@/components/banner';
import { colors, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { setRestockView } from '@/stores/restock-filter-store';

interface MapNoticeProps {
  query: UseQueryResult<MapViewport>;
  isOnlineOnly: boolean;
}

/** Says why the map has no pins, or old ones. */
export function MapNotice({ query, isOnlineOnly }: MapNoticeProps) {
  const { t } = useTranslation(['restocks', 'common']);
  const isOnline = useIsOnline();

  function renderBanner() {
    if (isOnlineOnly) {
      const action = { label: t('views.list'), onPress: () => setRestockView('list') };
      return (
        <Banner
          tone="accent"
          icon="globe-outline"
          title={t('map.onlineOnlyTitle')}
          action={action}
        />
      );
    }
    if (!isOnline) {
      return (
        <Banner
          icon="cloud-offline-outline"
          title={t('common:states.staleOffline')}
          message={t('map.offlineMessage')}
        />
      );
    }
    if (query.isError) {
      const action = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
      return (
        <Banner
          icon="cloud-offline-outline"
          title={t('common:states.staleError')}
          action={action}
        />
      );
    }
    const isEmpty = query.data?.stores.length === 0 && query.data.clusters.length === 0;
    return (
      isEmpty && <Banner tone="textMuted" icon="storefront-outline" title={t('map.noStores')} />
    );
  }

  return <View style={styles.backing}>{renderBanner()}</View>;
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.panel, backgroundColor: colors.surface },
});
