import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { Banner } from '@/components/banner';
import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/constants/theme';
import { useUnreadAlertCount } from '@/services/alerts/alert-queries';
import { useCurrentUser } from '@/services/users/current-user';
import { setRestockView, useRestockFilterStore } from '@/stores/restock-filter-store';

import { FilterBar } from './filter-bar';
import { RestockFeed } from './restock-feed';
import { RestockMap } from './restock-map';

function InboxButton() {
  const { t } = useTranslation('restocks');
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={t('inbox')}
      unreadCount={useUnreadAlertCount()}
      onPress={() => router.navigate('/alerts')}
    />
  );
}

export function RestocksScreen() {
  const { t } = useTranslation('restocks');
  const { map } = useAdapters();
  const { home, alertRadiusKm, isMinor } = useCurrentUser();
  const { view, filters, listKey } = useRestockFilterStore();
  const radiusKm = filters.radiusKm ?? alertRadiusKm;

  const header = (
    <>
      <TabHeader
        overline={t('area', { areaName: home.name, radiusKm })}
        title={t('title')}
        actions={
          <>
            <IconButton
              icon="search-outline"
              accessibilityLabel={t('search')}
              onPress={() => router.navigate('/search')}
            />
            {/* A minor has the inbox as a tab. */}
            {!isMinor && <InboxButton />}
          </>
        }
      />
      <SegmentedControl
        accessibilityLabel={t('views.label')}
        options={[
          { value: 'list', label: t('views.list'), icon: 'list-outline' },
          { value: 'map', label: t('views.map'), icon: 'map-outline' },
        ]}
        value={view}
        onChange={setRestockView}
      />
      <FilterBar />
      {view === 'map' && !map.isAvailable && (
        <Banner
          icon="map-outline"
          title={t('map.unavailableTitle')}
          message={t('map.unavailableMessage')}
        />
      )}
    </>
  );

  return (
    <Screen header={header} scroll={false} padded={false}>
      {view === 'map' && map.isAvailable ? (
        <RestockMap key={JSON.stringify(home.position)} filters={filters} radiusKm={radiusKm} />
      ) : (
        <View style={styles.feed}>
          <RestockFeed key={listKey} filters={filters} radiusKm={radiusKm} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1, gap: spacing.panelGap, paddingHorizontal: spacing.gutter },
});
