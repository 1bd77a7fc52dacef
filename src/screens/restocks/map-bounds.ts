import type { Restock } from '@/api';
import { getBoundsAround, getBoundsWidthKm } from '@/lib/distance';
import { expandBoundsToGrid, isWithinBounds, type Bounds, type Position } from '@/lib/geo';

export const NEIGHBOURHOOD_RADIUS_KM = 3;

const FRAMED_RESTOCK_COUNT = 4;
const FRAME_MARGIN_RATIO = 1.15;
const CARD_HEIGHT_RATIO = 0.25;
const PREFETCH_MARGIN_RATIO = 0.15;
const WIDTH_STEPS_PER_ZOOM_LEVEL = 4;

/** What the pins depend on. Both fields are coarser than the view, so a short pan changes neither. */
export interface MapArea {
  requestBounds: Bounds;
  widthKm: number;
}

/** Frames the nearest restocks, or the whole radius when there is none. */
export function getInitialBounds(home: Position, radiusKm: number, restocks: Restock[]): Bounds {
  const distancesKm = restocks
    .flatMap(({ store, soldOut }) => (store.distanceKm === null || soldOut ? [] : store.distanceKm))
    .sort((first, second) => first - second);
  const farthestKm = distancesKm.slice(0, FRAMED_RESTOCK_COUNT).pop() ?? radiusKm;
  const framedKm = Math.min(radiusKm, Math.max(NEIGHBOURHOOD_RADIUS_KM, farthestKm));
  return getBoundsAround(home, framedKm * FRAME_MARGIN_RATIO);
}

function clamp(degrees: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, degrees));
}

/** Adds a margin, so that a short pan already has its pins, and rounds outward to the grid. */
function getRequestBounds({ south, west, north, east }: Bounds): Bounds {
  const latMargin = (north - south) * PREFETCH_MARGIN_RATIO;
  const lngMargin = (east - west) * PREFETCH_MARGIN_RATIO;
  return expandBoundsToGrid({
    south: clamp(south - latMargin, 89),
    west: clamp(west - lngMargin, 179),
    north: clamp(north + latMargin, 89),
    east: clamp(east + lngMargin, 179),
  });
}

/** Returns `previous` itself while it still covers `view` at the same zoom. */
export function getMapArea(view: Bounds, previous?: MapArea): MapArea {
  const step = Math.ceil(Math.log2(getBoundsWidthKm(view)) * WIDTH_STEPS_PER_ZOOM_LEVEL);
  const widthKm = 2 ** (step / WIDTH_STEPS_PER_ZOOM_LEVEL);
  const isCovered =
    previous?.widthKm === widthKm &&
    isWithinBounds({ lat: view.south, lng: view.west }, previous.requestBounds) &&
    isWithinBounds({ lat: view.north, lng: view.east }, previous.requestBounds);
  return isCovered ? previous : { requestBounds: getRequestBounds(view), widthKm };
}

/** Among the stores of `view` that their own card would not cover. `restocks` are newest first. */
export function getNewestStoreId(restocks: Restock[], view: Bounds): string | undefined {
  const bounds = { ...view, south: view.south + (view.north - view.south) * CARD_HEIGHT_RATIO };
  return restocks.find(
    ({ soldOut, store: { lat, lng } }) =>
      !soldOut && lat !== null && lng !== null && isWithinBounds({ lat, lng }, bounds),
  )?.store.id;
}
