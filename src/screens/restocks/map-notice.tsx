import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { PositionResult } from '@/adapters/location';
import type { MapViewport } from '@/api';
import { Banner } from '@/components/banner';
import { colors, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/services/users/current-user';
import { setRestockView } from '@/stores/restock-filter-store';

interface MapNoticeProps {
  query: UseQueryResult<MapViewport>;
  isOnlineOnly: boolean;
  /** The outcome of the last request for the device's position. */
  locationStatus: PositionResult['status'] | undefined;
  onDismissLocation: () => void;
}

/** Says why the map has no pins, old ones, or no current position. */
export function MapNotice({ query, isOnlineOnly, locationStatus, ...props }: MapNoticeProps) {
  const { t } = useTranslation(['restocks', 'common']);
  const isOnline = useIsOnline();
  const { home } = useCurrentUser();
  const { systemSettings } = useAdapters();

  function openSettings() {
    props.onDismissLocation();
    void systemSettings.open();
  }

  function renderBanner() {
    if (locationStatus && locationStatus !== 'granted') {
      const action =
        locationStatus === 'denied'
          ? { label: t('common:actions.openSettings'), onPress: openSettings }
          : { label: t('common:actions.close'), onPress: props.onDismissLocation };
      return (
        <Banner
          icon="locate-outline"
          title={t('map.locationTitle')}
          message={t('map.locationFallback', { areaName: home.name })}
          action={action}
        />
      );
    }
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
