import fc from 'fast-check';

import { computeDistanceKm, getBoundsAround, getBoundsWidthKm } from '@/lib/distance';
import { CELL_LATITUDE_DEGREES, isWithinBounds } from '@/lib/geo';
import { buildRestock, buildStore, HOME } from '@/testing/restocks';

import { getInitialBounds, getMapArea } from './map-bounds';

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
const positionArbitrary = fc.record({ lat: createDouble(42, 51), lng: createDouble(-5, 10) });

test('requested bounds contain the view and lie on the grid', () => {
  fc.assert(
    fc.property(positionArbitrary, createDouble(0.01, 900), (center, radiusKm) => {
      const view = getBoundsAround(center, radiusKm);

      const bounds = getMapArea(view).requestBounds;

      const rowIndex = bounds.south / CELL_LATITUDE_DEGREES;
      expect(rowIndex).toBeCloseTo(Math.round(rowIndex));
      expect(isWithinBounds({ lat: view.south, lng: view.west }, bounds)).toBe(true);
      expect(isWithinBounds({ lat: view.north, lng: view.east }, bounds)).toBe(true);
    }),
  );
});

test.each([
  ['a short pan keeps', { ...HOME, lng: HOME.lng + 0.005 }, 3, true],
  ['a long pan replaces', { ...HOME, lng: HOME.lng + 0.05 }, 3, false],
  ['a zoom replaces', HOME, 1.5, false],
])('%s the area', (_, center, radiusKm, isKept) => {
  const area = getMapArea(getBoundsAround(HOME, 3));

  expect(getMapArea(getBoundsAround(center, radiusKm), area) === area).toBe(isKept);
});

test('the edge of the bounds around a position is one radius away', () => {
  fc.assert(
    fc.property(positionArbitrary, createDouble(1, 50), (center, radiusKm) => {
      const { east } = getBoundsAround(center, radiusKm);

      expect(computeDistanceKm(center, { lat: center.lat, lng: east })).toBeCloseTo(radiusKm);
    }),
  );
});

test.each([
  [[], 23],
  [[1], 6.9],
  [[1, 2, 3, 5, 9], 11.5],
  [[80], 23],
])('restocks at %j km open a map %d km wide', (distancesKm, expectedWidthKm) => {
  const restocks = distancesKm.map((distanceKm) =>
    buildRestock(0, { store: buildStore({ distanceKm }) }),
  );

  expect(getBoundsWidthKm(getInitialBounds(HOME, 10, restocks))).toBeCloseTo(expectedWidthKm);
});
