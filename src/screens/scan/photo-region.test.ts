import fc from 'fast-check';

import { getEnclosingRegion } from './photo-region';

const coordinate = fc.double({ min: -0.5, max: 1.5, noNaN: true });

test('a region is never empty and stays inside the photo, even for a cropped card', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ x: coordinate, y: coordinate })), (points) => {
      const { left, top, width, height } = getEnclosingRegion(points);

      expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
