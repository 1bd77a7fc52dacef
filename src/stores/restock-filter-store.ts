import { create } from 'zustand';

import type { Channel, ProductType, PurchaseMode, StoreKind } from '@/api';

export interface RestockFilters {
  productTypes: ProductType[];
  channel: Channel | null;
  storeKinds: StoreKind[];
  purchaseModes: PurchaseMode[];
  followedOnly: boolean;
  /** Null for the alert radius. */
  radiusKm: number | null;
}

export type RestockView = 'list' | 'map';

interface RestockFilterState {
  view: RestockView;
  filters: RestockFilters;
  /** Changes whenever the list must start again from its top. */
  listKey: number;
}

export const DEFAULT_FILTERS: RestockFilters = {
  productTypes: [],
  channel: null,
  storeKinds: [],
  purchaseModes: [],
  followedOnly: false,
  radiusKm: null,
};

export const useRestockFilterStore = create<RestockFilterState>(() => ({
  view: 'list',
  filters: DEFAULT_FILTERS,
  listKey: 0,
}));

/** A kind implies "in store" and a purchase mode "online", so no two filters exclude each other. */
function mergeFilters(filters: RestockFilters, changes: Partial<RestockFilters>): RestockFilters {
  const merged = { ...filters, ...changes };
  if (changes.storeKinds?.length) merged.channel = 'in_store';
  if (changes.purchaseModes?.length) merged.channel = 'online';
  if (merged.channel !== 'in_store') merged.storeKinds = [];
  if (merged.channel !== 'online') merged.purchaseModes = [];
  return merged;
}

export function updateFilters(changes: Partial<RestockFilters>): void {
  useRestockFilterStore.setState(({ filters, listKey }) => ({
    filters: mergeFilters(filters, changes),
    listKey: listKey + 1,
  }));
}

/** Keeps the radius, which widens or narrows the area but hides no kind of restock. */
export function clearFilters(): void {
  const { radiusKm, ...defaults } = DEFAULT_FILTERS;
  updateFilters(defaults);
}

export function setRestockView(view: RestockView): void {
  useRestockFilterStore.setState({ view });
}

export function countActiveFilters(filters: RestockFilters): number {
  const { productTypes, channel, storeKinds, purchaseModes, followedOnly } = filters;
  const placeCount = storeKinds.length + purchaseModes.length || Number(channel !== null);
  return productTypes.length + placeCount + Number(followedOnly);
}
