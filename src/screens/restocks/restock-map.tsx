import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAdapters } from '@/adapters/adapters-context';
import type { PositionResult } from '@/adapters/location';
import type { MapCircle, MapHandle } from '@/adapters/map';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { mapColors } from '@/constants/map-colors';
import { transitions } from '@/constants/motion';
import {
  applyOpacity,
  colors,
  fontFamilies,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { getBoundsAround } from '@/lib/distance';
import type { Position } from '@/lib/geo';
import { useRestockFeed } from '@/services/restocks/restock-queries';
import { useCurrentUser } from '@/services/users/current-user';
import type { RestockFilters } from '@/stores/restock-filter-store';

import {
  getInitialBounds,
  getMapArea,
  getNewestStoreId,
  NEIGHBOURHOOD_RADIUS_KM,
} from './map-bounds';
import { MapNotice } from './map-notice';
import { MapStoreCard } from './map-store-card';
import { useMapMarkers } from './use-map-markers';
import { useViewport } from './use-viewport';

// The blurred position is an area, never a dot.
const POSITION_RADIUS_KM = 0.4;
const CLUSTER_ZOOM_FACTOR = 3;
const STREET_RADIUS_KM = 0.15;
// In a shorter window, a restock's card covers most of the map.
const MIN_PRESELECTION_HEIGHT = 640;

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
  const [{ requestBounds, widthKm }, setArea] = useState(() => getMapArea(initialBounds));
  const [position, setPosition] = useState<Position | null>(null);
  const [locationStatus, setLocationStatus] = useState<PositionResult['status']>();
  const { query, viewport } = useViewport(requestBounds, filters, feed.data);

  // The map opens on its newest restock.
  const { height, fontScale } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(() =>
    height / fontScale < MIN_PRESELECTION_HEIGHT
      ? undefined
      : getNewestStoreId(feed.data ?? [], initialBounds),
  );
  const selectedStore = viewport.stores.find((store) => store.id === selectedId);
  const { markers, markersById, describeCluster } = useMapMarkers(viewport, selectedId, widthKm);
  const circles = useMemo(
    () => createCircles(home.position, radiusKm, position ?? home.position),
    [home.position, radiusKm, position],
  );

  const handleMarkerPress = useCallback(
    (id: string) => {
      const marker = markersById.get(id);
      if (!marker) return;
      // Each press selects the next store, because no zoom separates those of one building.
      const { storeIds } = marker;
      setSelectedId((currentId = '') => storeIds[storeIds.indexOf(currentId) + 1] ?? storeIds[0]);
      if (storeIds.length === 1) return;
      const zoomedRadiusKm = Math.max(STREET_RADIUS_KM, widthKm / 2 / CLUSTER_ZOOM_FACTOR);
      mapRef.current?.fitBounds(getBoundsAround(marker.position, zoomedRadiusKm));
    },
    [markersById, widthKm],
  );

  async function centerMap() {
    const result = canUseGeolocation ? await location.requestPosition() : null;
    const center = result?.status === 'granted' ? result.position : null;
    setLocationStatus(result?.status);
    setPosition(center);
    setSelectedId(undefined);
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
        onBackgroundPress={() => {
          setSelectedId(undefined);
          setLocationStatus(undefined);
        }}
        onBoundsChange={(view) => setArea((area) => getMapArea(view, area))}
      />
      <View style={styles.topOverlay}>
        <Row align="flex-start" justify="space-between" style={styles.controls}>
          <Text variant="tabLabel" color="textMuted" style={styles.credit}>
            {t('map.credit')}
          </Text>
          <IconButton
            icon="locate-outline"
            accessibilityLabel={t('map.locate')}
            onPress={() => void centerMap()}
          />
        </Row>
        <MapNotice
          query={query}
          isOnlineOnly={filters.channel === 'online'}
          locationStatus={locationStatus}
          onDismissLocation={() => setLocationStatus(undefined)}
        />
      </View>
      {selectedStore && (
        <Animated.View entering={transitions.riseIn} style={styles.card}>
          <MapStoreCard store={selectedStore} productTypes={filters.productTypes} />
        </Animated.View>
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
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  controls: { pointerEvents: 'box-none' },
  credit: {
    pointerEvents: 'none',
    flexShrink: 1,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.thumbnail,
    fontFamily: fontFamilies.regular,
    backgroundColor: applyOpacity('background', opacities.pressed),
  },
  // Clears the raised tab button and the map provider's logo.
  card: { position: 'absolute', right: spacing.gutter, bottom: spacing.xxl, left: spacing.gutter },
});
