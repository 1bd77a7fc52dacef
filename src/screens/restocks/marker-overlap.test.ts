import fc from 'fast-check';

import { computeDistanceKm } from '@/lib/distance';

import { groupOverlappingStores } from './marker-overlap';

const PIN_WIDTH_KM = 0.5;

const storesArbitrary = fc
  .array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 40, size: 'max' })
  .map((offsets) =>
    offsets.map(([north, east], index) => ({
      id: String(index),
      lat: 45 + north / 10_000,
      lng: 5 + east / 10_000,
    })),
  );

test('no two pins overlap', () => {
  fc.assert(
    fc.property(storesArbitrary, (stores) => {
      const anchors = groupOverlappingStores(stores, PIN_WIDTH_KM).map(([anchor]) => anchor);

      const distancesKm = anchors.flatMap((anchor, index) =>
        anchors.slice(index + 1).map((other) => computeDistanceKm(anchor, other)),
      );
      expect(Math.min(...distancesKm)).toBeGreaterThanOrEqual(PIN_WIDTH_KM);
    }),
  );
});

test('every store is in exactly one group', () => {
  fc.assert(
    fc.property(storesArbitrary, (stores) => {
      const groupedStores = groupOverlappingStores(stores, PIN_WIDTH_KM).flat();

      expect(groupedStores.map(({ id }) => id).sort()).toEqual(stores.map(({ id }) => id).sort());
    }),
  );
});

test('the order of a response does not move the pins', () => {
  fc.assert(
    fc.property(storesArbitrary, (stores) => {
      expect(groupOverlappingStores([...stores].reverse(), PIN_WIDTH_KM)).toEqual(
        groupOverlappingStores(stores, PIN_WIDTH_KM),
      );
    }),
  );
});
