import type { GetMapViewportData, ListRestocksData } from '@/api';
import type { Position } from '@/lib/geo';

export type FeedQuery = Omit<NonNullable<ListRestocksData['query']>, 'cursor' | 'limit'>;
export type ViewportQuery = GetMapViewportData['query'];

/** What a cached list contains. The home is in the key because the server measures from it. */
export type ListScope =
  { storeId: string } | { query: FeedQuery & { radiusKm: number }; home: Position };

export const restockKeys = {
  all: ['restocks'],
  lists: ['restocks', 'list'],
  list: (scope: ListScope) => ['restocks', 'list', scope] as const,
  detail: (id: string) => ['restocks', 'detail', id] as const,
  viewports: ['restocks', 'viewport'],
  viewport: (query: ViewportQuery) => ['restocks', 'viewport', query] as const,
} as const;
