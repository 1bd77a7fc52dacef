import fc from 'fast-check';

import {
  CELL_LATITUDE_DEGREES,
  CELL_LONGITUDE_DEGREES,
  COVERAGE_BOUNDS,
  expandBoundsToGrid,
  isWithinBounds,
  snapToGrid,
} from './geo';

const METRES_PER_DEGREE = 111_195;
const EPSILON = 1e-9;

const positions = fc.record({
  lat: fc.integer({ min: 41_300_000, max: 51_600_000 }).map((value) => value / 1e6),
  lng: fc.integer({ min: -5_200_000, max: 10_500_000 }).map((value) => value / 1e6),
});

test('a cell is at least 500 m on each side at the northern limit', () => {
  const longitudeScale = Math.cos((COVERAGE_BOUNDS.north * Math.PI) / 180);

  expect(CELL_LATITUDE_DEGREES * METRES_PER_DEGREE).toBeGreaterThan(500);
  expect(CELL_LONGITUDE_DEGREES * METRES_PER_DEGREE * longitudeScale).toBeGreaterThan(500);
});

test('snapping moves a position by at most half a cell', () => {
  fc.assert(
    fc.property(positions, (position) => {
      const { lat, lng } = snapToGrid(position);

      expect(Math.abs(lat - position.lat)).toBeLessThan(CELL_LATITUDE_DEGREES / 2 + EPSILON);
      expect(Math.abs(lng - position.lng)).toBeLessThan(CELL_LONGITUDE_DEGREES / 2 + EPSILON);
    }),
  );
});

test('every position in a cell snaps to the same centre', () => {
  const fractions = fc.double({ min: -0.49, max: 0.49, noNaN: true });
  fc.assert(
    fc.property(positions, fractions, fractions, (position, latFraction, lngFraction) => {
      const centre = snapToGrid(position);
      const neighbour = {
        lat: centre.lat + latFraction * CELL_LATITUDE_DEGREES,
        lng: centre.lng + lngFraction * CELL_LONGITUDE_DEGREES,
      };

      expect(snapToGrid(neighbour)).toEqual(centre);
    }),
  );
});

test('expanded bounds contain the original bounds', () => {
  fc.assert(
    fc.property(positions, ({ lat, lng }) => {
      const bounds = expandBoundsToGrid({ south: lat, north: lat, west: lng, east: lng });

      expect(isWithinBounds({ lat, lng }, bounds)).toBe(true);
    }),
  );
});
