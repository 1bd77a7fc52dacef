import type { Bounds, Position } from './geo';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance, by the same formula as the server. */
export function computeDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns null for an online retailer, which has no position. */
export function getStoreDistanceKm(
  { lat, lng }: { lat: number | null; lng: number | null },
  origin: Position,
): number | null {
  return lat === null || lng === null ? null : computeDistanceKm(origin, { lat, lng });
}

export function getBoundsAround({ lat, lng }: Position, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return { south: lat - latSpan, west: lng - lngSpan, north: lat + latSpan, east: lng + lngSpan };
}

export function getBoundsWidthKm({ south, west, north, east }: Bounds): number {
  const latitude = ((south + north) / 2) * RADIANS_PER_DEGREE;
  return (east - west) * KM_PER_LATITUDE_DEGREE * Math.cos(latitude);
}
