import { computeDistanceKm } from '@/lib/distance';
import type { Position } from '@/lib/geo';

/** Stores that share one pin, which is drawn at the position of the first. */
export type PinGroup<Store> = [Store, ...Store[]];

export function findCoveringGroup<Store extends Position>(
  groups: PinGroup<Store>[],
  position: Position,
  pinWidthKm: number,
): PinGroup<Store> | undefined {
  return groups.find(([anchor]) => computeDistanceKm(anchor, position) < pinWidthKm);
}

/** Groups `stores` so that no two pins overlap. The result does not depend on their order. */
export function groupOverlappingStores<Store extends Position & { id: string }>(
  stores: Store[],
  pinWidthKm: number,
): PinGroup<Store>[] {
  const groups: PinGroup<Store>[] = [];
  for (const store of [...stores].sort((first, second) => (first.id < second.id ? -1 : 1))) {
    const group = findCoveringGroup(groups, store, pinWidthKm);
    if (group) group.push(store);
    else groups.push([store]);
  }
  return groups;
}
