import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapMarker, MarkerAppearance } from '@/adapters/map';
import type { MapCluster, MapStore, MapViewport } from '@/api';

import { ClusterPin, PIN_SIZE, StorePin } from './map-pins';
import { omitCoveredMarkers } from './marker-overlap';

// Up to this width of the map, restocked stores stay out of the clusters.
const MAX_ZOOMED_IN_WIDTH_KM = 16;

type StoreCounts = Pick<MapCluster, 'storeCount' | 'restockedStoreCount'>;

export function getClusterId({ lat, lng }: MapCluster): string {
  return `${lat},${lng}`;
}

export function useMapMarkers(
  viewport: MapViewport,
  selectedId: string | undefined,
  widthKm: number,
) {
  const { t } = useTranslation(['restocks', 'common']);
  const isZoomedIn = widthKm <= MAX_ZOOMED_IN_WIDTH_KM;
  const pinWidthKm = (widthKm * PIN_SIZE) / useWindowDimensions().width;

  return useMemo(() => {
    function describeCounts({ storeCount, restockedStoreCount }: StoreCounts): MarkerAppearance {
      const hasRestock = restockedStoreCount > 0;
      const labels = [t('map.storeCount', { count: storeCount })];
      if (hasRestock) labels.push(t('map.restockCount', { count: restockedStoreCount }));
      return {
        content: <ClusterPin label={String(storeCount)} hasRestock={hasRestock} />,
        contentKey: `${storeCount}:${hasRestock}`,
        accessibilityLabel: labels.join(', '),
      };
    }

    function createStoreMarker({ id, name, kind, lat, lng, restockId }: MapStore): MapMarker {
      const hasRestock = restockId !== null;
      const isSelected = id === selectedId;
      const labels = [name, t(`common:storeKindsLong.${kind}`)];
      if (hasRestock) labels.push(t('map.hasRestock'));
      return {
        id,
        position: { lat, lng },
        isProminent: hasRestock && isZoomedIn,
        content: <StorePin kind={kind} hasRestock={hasRestock} isSelected={isSelected} />,
        contentKey: `${hasRestock}:${isSelected}`,
        accessibilityLabel: labels.join(', '),
      };
    }

    const countsById = new Map<string, StoreCounts>();
    const markers = viewport.stores.map((store) => {
      countsById.set(store.id, { storeCount: 1, restockedStoreCount: store.restockId ? 1 : 0 });
      return createStoreMarker(store);
    });
    for (const cluster of viewport.clusters) {
      const id = getClusterId(cluster);
      countsById.set(id, cluster);
      markers.push({ id, position: cluster, isProminent: false, ...describeCounts(cluster) });
    }

    // A marker can itself be one of the server's clusters, so the counts are summed.
    function describeCluster(markerIds: string[]): MarkerAppearance {
      const sumCounts = (field: keyof StoreCounts) =>
        markerIds.reduce((sum, id) => sum + (countsById.get(id)?.[field] ?? 0), 0);
      return describeCounts({
        storeCount: sumCounts('storeCount'),
        restockedStoreCount: sumCounts('restockedStoreCount'),
      });
    }

    return { markers: omitCoveredMarkers(markers, pinWidthKm, selectedId), describeCluster };
  }, [viewport, selectedId, isZoomedIn, pinWidthKm, t]);
}
