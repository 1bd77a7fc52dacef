import type { PhotoPoint } from '@/api';

/** Fractions of the photo's width and height. */
export interface PhotoRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MARGIN_RATIO = 0.04;

function getSpan(values: number[]): [start: number, length: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = (max - min) * MARGIN_RATIO;
  const start = Math.max(min - margin, 0);
  return [start, Math.min(max + margin, 1) - start];
}

/** Returns the part of the photo around `points`, or the whole photo when there are none. */
export function getEnclosingRegion(points: PhotoPoint[]): PhotoRegion {
  if (points.length === 0) return { left: 0, top: 0, width: 1, height: 1 };
  const [left, width] = getSpan(points.map(({ x }) => x));
  const [top, height] = getSpan(points.map(({ y }) => y));
  return { left, top, width, height };
}
