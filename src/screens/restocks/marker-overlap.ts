import type { MapMarker } from '@/adapters/map';
import { computeDistanceKm } from '@/lib/distance';

/** Prominent markers join no cluster, so the others under them are omitted until a closer zoom. */
export function omitCoveredMarkers(
  markers: MapMarker[],
  markerWidthKm: number,
  selectedId: string | undefined,
): MapMarker[] {
  const prominentMarkers = markers.filter(({ isProminent }) => isProminent);
  const isCovered = ({ position }: MapMarker) =>
    prominentMarkers.some((other) => computeDistanceKm(position, other.position) < markerWidthKm);
  return markers.filter(
    (marker) => marker.isProminent || marker.id === selectedId || !isCovered(marker),
  );
}
