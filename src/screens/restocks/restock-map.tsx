import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { MapCircle, MapHandle } from '@/adapters/map';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { mapColors } from '@/constants/map-colors';
import {
  applyOpacity,
  colors,
  fontFamilies,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { getBoundsAround, getBoundsWidthKm } from '@/lib/distance';
import type { Position } from '@/lib/geo';
import { useRestockFeed } from '@/services/restocks/restock-queries';
import { useCurrentUser } from '@/services/users/current-user';
import type { RestockFilters } from '@/stores/restock-filter-store';

import { getInitialBounds, getNewestStoreId, NEIGHBOURHOOD_RADIUS_KM } from './map-bounds';
import { MapNotice } from './map-notice';
import { MapStoreCard } from './map-store-card';
import { getClusterId, useMapMarkers } from './use-map-markers';
import { useViewport } from './use-viewport';

// The blurred position is an area, never a dot.
const POSITION_RADIUS_KM = 0.4;
const CLUSTER_ZOOM_FACTOR = 3;

function createCircles(home: Position, radiusKm: number, position: Position): MapCircle[] {
  return [
    {
      id: 'radius',
      center: home,
      radiusKm,
      strokeColor: applyOpacity('accent', opacities.selectedBorder),
      fillColor: applyOpacity('accent', opacities.wash / 2),
      isDashed: true,
    },
    {
      id: 'position',
      center: position,
      radiusKm: POSITION_RADIUS_KM,
      strokeColor: applyOpacity('blue', opacities.selectedBorder),
      fillColor: applyOpacity('blue', 2 * opacities.fill),
      isDashed: false,
    },
  ];
}

export function RestockMap({ filters, radiusKm }: { filters: RestockFilters; radiusKm: number }) {
  const { t } = useTranslation('restocks');
  const { map, location } = useAdapters();
  const { home, canUseGeolocation } = useCurrentUser();
  const mapRef = useRef<MapHandle>(null);
  const feed = useRestockFeed(filters);
  const [initialBounds] = useState(() =>
    getInitialBounds(home.position, radiusKm, feed.data ?? []),
  );
  const [bounds, setBounds] = useState(initialBounds);
  const [position, setPosition] = useState<Position | null>(null);
  const [isLocationMissing, setIsLocationMissing] = useState(false);
  const { query, viewport } = useViewport(bounds, filters, feed.data);

  // The map opens on its newest restock.
  const [selectedId, setSelectedId] = useState(() =>
    getNewestStoreId(feed.data ?? [], initialBounds),
  );
  const selectedStore = viewport.stores.find((store) => store.id === selectedId);
  const widthKm = getBoundsWidthKm(bounds);
  const { markers, describeCluster } = useMapMarkers(viewport, selectedId, widthKm);
  const circles = useMemo(
    () => createCircles(home.position, radiusKm, position ?? home.position),
    [home.position, radiusKm, position],
  );

  const handleMarkerPress = useCallback(
    (id: string) => {
      const cluster = viewport.clusters.find((candidate) => getClusterId(candidate) === id);
      if (!cluster) return setSelectedId(id);
      mapRef.current?.fitBounds(getBoundsAround(cluster, widthKm / 2 / CLUSTER_ZOOM_FACTOR));
    },
    [viewport.clusters, widthKm],
  );

  async function centerMap() {
    const result = canUseGeolocation ? await location.requestPosition() : null;
    const center = result?.status === 'granted' ? result.position : null;
    setIsLocationMissing(result !== null && center === null);
    setPosition(center);
    mapRef.current?.fitBounds(
      center ? getBoundsAround(center, NEIGHBOURHOOD_RADIUS_KM) : initialBounds,
    );
  }

  return (
    <View style={styles.container}>
      <map.View
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialBounds={initialBounds}
        markers={markers}
        circles={circles}
        describeCluster={describeCluster}
        onMarkerPress={handleMarkerPress}
        onBackgroundPress={() => setSelectedId(undefined)}
        onBoundsChange={setBounds}
      />
      <View style={styles.topOverlay}>
        <View style={styles.notices}>
          <Text variant="tabLabel" color="textMuted" style={styles.credit}>
            {t('map.credit')}
          </Text>
          <MapNotice
            query={query}
            isOnlineOnly={filters.channel === 'online'}
            isLocationMissing={isLocationMissing}
            onDismissLocation={() => setIsLocationMissing(false)}
          />
        </View>
        <IconButton
          icon="locate-outline"
          accessibilityLabel={t('map.locate')}
          onPress={() => void centerMap()}
        />
      </View>
      {selectedStore && (
        <View style={styles.card}>
          <MapStoreCard store={selectedStore} productTypes={filters.productTypes} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: mapColors.land,
  },
  topOverlay: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  notices: { pointerEvents: 'box-none', flex: 1, gap: spacing.xs },
  credit: {
    pointerEvents: 'none',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.thumbnail,
    fontFamily: fontFamilies.regular,
    backgroundColor: applyOpacity('background', opacities.pressed),
  },
  // Clears the raised tab button and the map provider's logo.
  card: { position: 'absolute', right: spacing.gutter, bottom: spacing.xxl, left: spacing.gutter },
});
