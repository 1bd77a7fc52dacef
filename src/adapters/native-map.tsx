import Constants from 'expo-constants';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type NativeMapView from 'react-native-maps';
import {
  Circle,
  Marker,
  type LatLng,
  type MapMarker as NativeMarker,
  type MapPressEvent,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import type Supercluster from 'supercluster';

import { mapColors } from '@/constants/map-colors';
import { colors } from '@/constants/theme';
import type { Bounds, Position } from '@/lib/geo';

import { CLUSTER_RADIUS, type MapAdapter, type MapViewProps, type MarkerAppearance } from './map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [4, 6];
const CLUSTER_EDGE_PADDING = { top: 72, right: 56, bottom: 72, left: 56 };
const MAX_CLUSTER_ZOOM = 16;

/** For Google Maps on Android. Apple Maps takes `userInterfaceStyle` instead. */
const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.street }] },
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{ color: mapColors.mainRoad }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];

function convertToCoordinate({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // The delta is negative when the view crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
  };
}

interface PinProps {
  appearance: MarkerAppearance;
  /** The clustering library reads `coordinate` and `cluster` from its direct children. */
  coordinate: LatLng;
  /** Never true: the library copies it into its index, which then mistakes the pin for a cluster. */
  cluster?: false;
  identifier: string;
  onPress(): void;
}

function Pin({ appearance, cluster, ...markerProps }: PinProps) {
  const markerRef = useRef<NativeMarker>(null);
  const redrawMarker = useCallback(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, []);
  useEffect(redrawMarker, [redrawMarker, appearance.contentKey]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={appearance.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      zIndex={cluster === false ? 1 : 0}
      tracksViewChanges={false}
      stopPropagation
      {...markerProps}
    >
      <View collapsable={false} onLayout={redrawMarker}>
        {appearance.content}
      </View>
    </Marker>
  );
}

interface ClusterFeature {
  id: number;
  geometry: { coordinates: [number, number] };
  onPress(): void;
}

function NativeMap({ ref, markers, circles, onMarkerPress, ...props }: MapViewProps) {
  const mapRef = useRef<NativeMapView | null>(null);
  const clusterIndexRef = useRef<Supercluster<{ identifier: string }> | null>(null);
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(convertToRegion(bounds)),
  }));

  const children = useMemo(
    () => [
      ...circles.map((circle) => (
        <Circle
          key={circle.id}
          center={convertToCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
          lineDashPattern={circle.isDashed ? DASH_PATTERN : undefined}
        />
      )),
      ...markers.map((marker) => (
        <Pin
          key={marker.id}
          identifier={marker.id}
          appearance={marker}
          coordinate={convertToCoordinate(marker.position)}
          cluster={marker.isProminent ? false : undefined}
          onPress={() => onMarkerPress(marker.id)}
        />
      )),
    ],
    [circles, markers, onMarkerPress],
  );

  function renderCluster({ id, geometry, onPress }: ClusterFeature) {
    const leaves = clusterIndexRef.current?.getLeaves(id, Infinity) ?? [];
    const markerIds = leaves.map((leaf) => leaf.properties.identifier);
    const [longitude, latitude] = geometry.coordinates;
    const appearance = props.describeCluster(markerIds, { lat: latitude, lng: longitude });
    if (!appearance) return null;
    // The library's own id changes with every index, which would remount the marker.
    const identifier = `cluster:${markerIds[0]}`;
    return (
      <Pin
        key={identifier}
        identifier={identifier}
        appearance={appearance}
        coordinate={{ latitude, longitude }}
        onPress={onPress}
      />
    );
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') props.onBackgroundPress();
  }

  return (
    <ClusteredMapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      // The library's declaration types this argument as a ref, but it passes the map itself.
      mapRef={(map) => (mapRef.current = map as unknown as NativeMapView | null)}
      superClusterRef={clusterIndexRef}
      initialRegion={convertToRegion(props.initialBounds)}
      radius={CLUSTER_RADIUS}
      maxZoom={MAX_CLUSTER_ZOOM}
      edgePadding={CLUSTER_EDGE_PADDING}
      renderCluster={renderCluster}
      // Inserting markers during a layout animation crashes on iOS.
      animationEnabled={false}
      spiralEnabled={false}
      userInterfaceStyle="dark"
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={DARK_STYLE}
      loadingEnabled
      loadingBackgroundColor={mapColors.land}
      loadingIndicatorColor={colors.accent}
      showsPointsOfInterests={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onRegionChangeComplete={(region) => props.onBoundsChange(convertToBounds(region))}
    >
      {children}
    </ClusteredMapView>
  );
}

export const nativeMap: MapAdapter = {
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true,
  View: NativeMap,
};
