import {
  CLUSTER_RADIUS,
  type MapAdapter,
  type MapMarker,
  type MapViewProps,
  type MarkerAppearance,
} from '@/adapters/map';
import { isWithinBounds, type Position } from '@/lib/geo';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Supercluster from 'supercluster';

import { Backdrop } from './backdrop';
import {
  convertToWorld,
  fitCamera,
  getVisibleBounds,
  getZoom,
  MAX_ZOOM,
  projectPosition,
  type Camera,
} from './camera';
import { useCameraGestures } from './use-camera-gestures';

const REST_DELAY_MS = 150;

interface Pin extends MarkerAppearance {
  id: string;
  position: Position;
  onPress(): void;
}

function createClusterIndex(markers: readonly MapMarker[]) {
  const options = { radius: CLUSTER_RADIUS, extent: 256, maxZoom: MAX_ZOOM - 1 };
  return new Supercluster<{ marker: MapMarker }>(options).load(
    markers
      .filter((marker) => !marker.isProminent)
      .map((marker) => ({
        type: 'Feature',
        properties: { marker },
        geometry: { type: 'Point', coordinates: [marker.position.lng, marker.position.lat] },
      })),
  );
}

function PinButton({ pin, camera }: { pin: Pin; camera: Camera }) {
  const { x, y } = projectPosition(camera, pin.position);
  return (
    <button
      aria-label={pin.accessibilityLabel}
      onClick={(event) => {
        event.stopPropagation();
        pin.onPress();
      }}
      style={{
        all: 'unset',
        position: 'absolute',
        left: x,
        top: y,
        translate: '-50% -50%',
        borderRadius: '50%',
        cursor: 'pointer',
      }}
    >
      {pin.content}
    </button>
  );
}

function BrowserMap({ ref, markers, ...props }: MapViewProps) {
  const [camera, setCamera] = useState<Camera | null>(null);
  const moveCamera = (move: (camera: Camera) => Camera) =>
    setCamera((current) => current && move(current));
  const gestureHandlers = useCameraGestures(moveCamera);
  const clusterIndex = useMemo(() => createClusterIndex(markers), [markers]);
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => moveCamera((current) => fitCamera(current, bounds)),
  }));

  const reportBounds = useEffectEvent(props.onBoundsChange);
  useEffect(() => {
    if (!camera) return;
    const timer = setTimeout(() => reportBounds(getVisibleBounds(camera)), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const size = { width: layout.width, height: layout.height };
    // A screen under another one has no size.
    if (size.width === 0) return;
    setCamera((current) =>
      current ? { ...current, ...size } : fitCamera(size, props.initialBounds),
    );
  }

  function createMarkerPin(marker: MapMarker): Pin {
    return { ...marker, onPress: () => props.onMarkerPress(marker.id) };
  }

  function createClusterPin(clusterId: number, position: Position): Pin | [] {
    const leaves = clusterIndex.getLeaves(clusterId, Infinity);
    const markerIds = leaves.map((leaf) => leaf.properties.marker.id);
    const appearance = props.describeCluster(markerIds, position);
    if (!appearance) return [];
    const scale = 256 * 2 ** clusterIndex.getClusterExpansionZoom(clusterId);
    return {
      ...appearance,
      id: `cluster:${markerIds[0]}`,
      position,
      onPress: () => moveCamera((current) => ({ ...current, ...convertToWorld(position), scale })),
    };
  }

  function listPins(current: Camera): Pin[] {
    const bounds = getVisibleBounds(current);
    const features = clusterIndex.getClusters(
      [bounds.west, bounds.south, bounds.east, bounds.north],
      Math.floor(getZoom(current)),
    );
    const prominentMarkers = markers.filter(
      ({ isProminent, position }) => isProminent && isWithinBounds(position, bounds),
    );
    const clusteredPins = features.flatMap(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return 'cluster_id' in properties
        ? createClusterPin(properties.cluster_id, { lat, lng })
        : createMarkerPin(properties.marker);
    });
    return [...clusteredPins, ...prominentMarkers.map(createMarkerPin)];
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        role="application"
        aria-label={props.accessibilityLabel}
        tabIndex={0}
        onClick={props.onBackgroundPress}
        {...gestureHandlers}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          outline: 'none',
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
      >
        {camera && <Backdrop camera={camera} circles={props.circles} />}
        {camera &&
          listPins(camera).map((pin) => <PinButton key={pin.id} pin={pin} camera={camera} />)}
      </div>
    </View>
  );
}

export const browserMap: MapAdapter = {
  isAvailable: localStorage.getItem('dev.mapAvailability') !== 'unavailable',
  View: BrowserMap,
};
