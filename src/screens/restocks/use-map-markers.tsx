import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapMarker, MarkerAppearance } from '@/adapters/map';
import type { MapCluster, MapStore, MapViewport } from '@/api';
import type { Position } from '@/lib/geo';

import { ClusterPin, MAX_PIN_SIZE, RestockGroupPin, StorePin } from './map-pins';
import { findCoveringGroup, groupOverlappingStores, type PinGroup } from './marker-overlap';

// Up to this width of the map, restocked stores stay out of the clusters.
const MAX_ZOOMED_IN_WIDTH_KM = 16;

type Translate = TFunction<['restocks', 'common']>;
type StoreCounts = Pick<MapCluster, 'storeCount' | 'restockedStoreCount'>;

export interface StoreMarker extends MapMarker, StoreCounts {
  /** Empty for one of the server's clusters. */
  storeIds: string[];
}

function describeCounts(counts: StoreCounts, t: Translate): MarkerAppearance {
  const { storeCount, restockedStoreCount } = counts;
  const hasRestock = restockedStoreCount > 0;
  const labels = [t('map.storeCount', { count: storeCount })];
  if (hasRestock) labels.push(t('map.restockCount', { count: restockedStoreCount }));
  return {
    content: <ClusterPin count={storeCount} hasRestock={hasRestock} />,
    contentKey: `${storeCount}:${hasRestock}`,
    accessibilityLabel: labels.join(', '),
  };
}

function describeStores(group: PinGroup<MapStore>, isSelected: boolean, t: Translate) {
  const count = group.length;
  const [{ name, kind, restockId }] = group;
  const hasRestock = restockId !== null;
  const contentKey = `${count}:${hasRestock}:${isSelected}`;
  if (count > 1) {
    return {
      content: <RestockGroupPin count={count} isSelected={isSelected} />,
      contentKey,
      accessibilityLabel: t('map.restockCount', { count }),
    };
  }
  const labels = [name, t(`common:storeKindsLong.${kind}`)];
  if (hasRestock) labels.push(t('map.hasRestock'));
  return {
    content: <StorePin kind={kind} hasRestock={hasRestock} isSelected={isSelected} />,
    contentKey,
    accessibilityLabel: labels.join(', '),
  };
}

function createClusterMarker(cluster: MapCluster, t: Translate): StoreMarker {
  const { lat, lng, ...counts } = cluster;
  return {
    id: `${lat},${lng}`,
    position: { lat, lng },
    isProminent: false,
    storeIds: [],
    ...counts,
    ...describeCounts(counts, t),
  };
}

/** Prominent pins join no cluster, so whatever they would cover waits for a closer zoom. */
export function useMapMarkers(
  { stores, clusters }: MapViewport,
  selectedId: string | undefined,
  widthKm: number,
) {
  const { t } = useTranslation(['restocks', 'common']);
  const isZoomedIn = widthKm <= MAX_ZOOMED_IN_WIDTH_KM;
  const pinWidthKm = (widthKm * MAX_PIN_SIZE) / useWindowDimensions().width;

  return useMemo(() => {
    function createGroupMarker(group: PinGroup<MapStore>, isProminent: boolean): StoreMarker {
      const [{ id, lat, lng }] = group;
      const storeIds = group.map((store) => store.id);
      return {
        id,
        position: { lat, lng },
        isProminent,
        storeIds,
        storeCount: group.length,
        restockedStoreCount: group.filter(({ restockId }) => restockId).length,
        ...describeStores(group, selectedId !== undefined && storeIds.includes(selectedId), t),
      };
    }

    const isProminent = ({ restockId }: MapStore) => isZoomedIn && restockId !== null;
    const groups = groupOverlappingStores(stores.filter(isProminent), pinWidthKm);
    const isCovered = (position: Position) => findCoveringGroup(groups, position, pinWidthKm);
    const otherMarkers = [
      ...stores.flatMap((store) => (isProminent(store) ? [] : createGroupMarker([store], false))),
      ...clusters.map((cluster) => createClusterMarker(cluster, t)),
    ];
    const markers = [
      ...groups.map((group) => createGroupMarker(group, true)),
      ...otherMarkers.filter(({ id, position }) => id === selectedId || !isCovered(position)),
    ];
    const markersById = new Map(markers.map((marker) => [marker.id, marker]));

    // A marker can itself be one of the server's clusters, so the counts are summed.
    function describeCluster(markerIds: string[], position: Position): MarkerAppearance | null {
      if (isCovered(position)) return null;
      const sumCounts = (field: keyof StoreCounts) =>
        markerIds.reduce((sum, id) => sum + (markersById.get(id)?.[field] ?? 0), 0);
      return describeCounts(
        {
          storeCount: sumCounts('storeCount'),
          restockedStoreCount: sumCounts('restockedStoreCount'),
        },
        t,
      );
    }

    return { markers, markersById, describeCluster };
  }, [stores, clusters, selectedId, isZoomedIn, pinWidthKm, t]);
}
