import type { ComponentType, ReactNode, Ref } from 'react';

import type { Bounds, Position } from '@/lib/geo';

/** Markers closer than this many points merge into a cluster. */
export const CLUSTER_RADIUS = 46;

export interface MarkerAppearance {
  content: ReactNode;
  /** Changes whenever `content` does, because Android draws a marker once, as a bitmap. */
  contentKey: string;
  accessibilityLabel: string;
}

export interface MapMarker extends MarkerAppearance {
  id: string;
  position: Position;
  /** Drawn above the others, and never merged into a cluster. */
  isProminent: boolean;
}

export interface MapCircle {
  id: string;
  center: Position;
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
  isDashed: boolean;
}

export interface MapHandle {
  fitBounds(bounds: Bounds): void;
}

/** `markers`, `circles` and the callbacks must be memoised: a change rebuilds the clusters. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  markers: readonly MapMarker[];
  circles: readonly MapCircle[];
  /** Returns null to hide the cluster. */
  describeCluster(markerIds: string[], position: Position): MarkerAppearance | null;
  onMarkerPress(id: string): void;
  onBackgroundPress(): void;
  /** Called when the map comes to rest. */
  onBoundsChange(bounds: Bounds): void;
}

export interface MapAdapter {
  /** False on Android without a Google Maps key, where mounting the map would crash the app. */
  isAvailable: boolean;
  View: ComponentType<MapViewProps>;
}
