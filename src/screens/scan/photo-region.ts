import type { PhotoPoint } from '@/api';

/** Fractions of the photo's width and height. */
export interface PhotoRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MARGIN_RATIO = 0.04;
const FOOTER_HEIGHT_RATIO = 0.12;
const WHOLE_PHOTO: PhotoRegion = { left: 0, top: 0, width: 1, height: 1 };

function getSpan(values: number[]): [start: number, length: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = (max - min) * MARGIN_RATIO;
  const start = Math.max(min - margin, 0);
  return [start, Math.min(max + margin, 1) - start];
}

/** Returns the part of the photo around `points`, or the whole photo when it shows none of them. */
export function getEnclosingRegion(points: PhotoPoint[]): PhotoRegion {
  if (points.length === 0) return WHOLE_PHOTO;
  const [left, width] = getSpan(points.map(({ x }) => x));
  const [top, height] = getSpan(points.map(({ y }) => y));
  return width > 0 && height > 0 ? { left, top, width, height } : WHOLE_PHOTO;
}

/** Returns the corners of the strip where the collector number is printed. */
export function getCardFooter(outline: PhotoPoint[]): PhotoPoint[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = outline;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return outline;
  const moveUp = (bottom: PhotoPoint, top: PhotoPoint) => ({
    x: bottom.x + (top.x - bottom.x) * FOOTER_HEIGHT_RATIO,
    y: bottom.y + (top.y - bottom.y) * FOOTER_HEIGHT_RATIO,
  });
  return [moveUp(bottomLeft, topLeft), moveUp(bottomRight, topRight), bottomRight, bottomLeft];
}
