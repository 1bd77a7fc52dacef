import type { Position } from '@/api';

const COORDINATE = String.raw`(-?\d{1,2}[.,]\d+)`;
const POSITION_PATTERN = new RegExp(String.raw`^${COORDINATE}[\s,;]+${COORDINATE}$`);

/** Reads `45.7578, 4.8320` as maps apps copy it, with either decimal separator. */
export function parsePosition(text: string): Position | null {
  const [, lat, lng] = POSITION_PATTERN.exec(text.trim()) ?? [];
  if (!lat || !lng) return null;
  return { lat: Number(lat.replace(',', '.')), lng: Number(lng.replace(',', '.')) };
}
