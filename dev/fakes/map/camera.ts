import type { Bounds, Position } from '@/lib/geo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view: the world is the unit square, drawn `scale` points wide around (x, y). */
export interface Camera extends Point, Size {
  scale: number;
}

const TILE_SIZE = 256;
const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
const EQUATOR_KM = 40_075;

export function convertToWorld({ lat, lng }: Position): Point {
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lng / 360 + 0.5, y: 0.5 - y / (2 * Math.PI) };
}

function convertToPosition({ x, y }: Point): Position {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}

export function projectWorldPoint(camera: Camera, { x, y }: Point): Point {
  return {
    x: (x - camera.x) * camera.scale + camera.width / 2,
    y: (y - camera.y) * camera.scale + camera.height / 2,
  };
}

export function projectPosition(camera: Camera, position: Position): Point {
  return projectWorldPoint(camera, convertToWorld(position));
}

export function getZoom(camera: Camera): number {
  return Math.log2(camera.scale / TILE_SIZE);
}

export function getPointsPerKm(camera: Camera, { lat }: Position): number {
  return camera.scale / (EQUATOR_KM * Math.cos((lat * Math.PI) / 180));
}

export function getVisibleBounds({ x, y, width, height, scale }: Camera): Bounds {
  const topLeft = convertToPosition({ x: x - width / 2 / scale, y: y - height / 2 / scale });
  const bottomRight = convertToPosition({ x: x + width / 2 / scale, y: y + height / 2 / scale });
  return { south: bottomRight.lat, west: topLeft.lng, north: topLeft.lat, east: bottomRight.lng };
}

function clampScale(scale: number): number {
  return Math.min(Math.max(scale, TILE_SIZE * 2 ** MIN_ZOOM), TILE_SIZE * 2 ** MAX_ZOOM);
}

export function fitCamera({ width, height }: Size, bounds: Bounds): Camera {
  const topLeft = convertToWorld({ lat: bounds.north, lng: bounds.west });
  const bottomRight = convertToWorld({ lat: bounds.south, lng: bounds.east });
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    width,
    height,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    scale: clampScale(scale),
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    x: camera.x - offset.x / camera.scale,
    y: camera.y - offset.y / camera.scale,
  };
}

/** Keeps the screen point `focus` over the same position. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  const offset = { x: focus.x - camera.width / 2, y: focus.y - camera.height / 2 };
  const focused = panCamera(camera, { x: -offset.x, y: -offset.y });
  return panCamera({ ...focused, scale: clampScale(camera.scale * factor) }, offset);
}
