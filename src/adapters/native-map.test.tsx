import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { nativeMap } from './native-map';

const mockMapMethods = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };

// The clustering library is the real one; only the native views are replaced.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMapMethods);
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View };
});

const CITY_BOUNDS = { south: 45.5, west: 4.5, north: 46, east: 5 };

function buildMarker(id, lat, isProminent = false) {
  const appearance = { content: <Text>{id}</Text>, contentKey: id, accessibilityLabel: id };
  return { id, position: { lat, lng: 4.75 }, isProminent, ...appearance };
}

function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    accessibilityLabel: 'map',
    initialBounds: CITY_BOUNDS,
    markers: [buildMarker('a', 45.75), buildMarker('b', 45.752), buildMarker('c', 45.751, true)],
    circles: [],
    describeCluster: (ids) => buildMarker(ids.sort().join('+'), 0),
    onMarkerPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    onBoundsChange: jest.fn(),
    ...overrides,
  };
  render(<nativeMap.View {...props} />);
  return props;
}

function moveMap(delta) {
  const region = { latitude: 45.75, longitude: 4.75, latitudeDelta: delta, longitudeDelta: delta };
  fireEvent(screen.getByLabelText('map'), 'regionChangeComplete', region);
}

const listPinTexts = () =>
  screen
    .getAllByText(/./)
    .map((text) => text.props.children)
    .sort();

test('nearby markers merge into a cluster, except a prominent one', () => {
  renderMap();

  expect(listPinTexts()).toEqual(['a+b', 'c']);
});

test('a cluster without an appearance is hidden', () => {
  renderMap({ describeCluster: () => null });

  expect(listPinTexts()).toEqual(['c']);
});

test('zooming in splits a cluster', () => {
  renderMap();

  moveMap(0.005);

  expect(listPinTexts()).toEqual(['a', 'b', 'c']);
});

test('a pin that leaves its cluster to become prominent is drawn once', () => {
  const props = renderMap();

  const markers = [buildMarker('a', 45.75, true), buildMarker('b', 45.752)];
  screen.rerender(<nativeMap.View {...props} markers={markers} />);

  expect(listPinTexts()).toEqual(['a', 'b']);
});

test('a map without markers reports its bounds', () => {
  const { onBoundsChange } = renderMap({ markers: [] });

  moveMap(0.5);

  expect(onBoundsChange).toHaveBeenCalledWith(CITY_BOUNDS);
});

test('a move reports the bounds of the region', () => {
  const { onBoundsChange } = renderMap();

  moveMap(0.5);

  expect(onBoundsChange).toHaveBeenCalledWith(CITY_BOUNDS);
});

test('pressing a marker reports its id', () => {
  const { onMarkerPress } = renderMap();

  fireEvent.press(screen.getByLabelText('c'));

  expect(onMarkerPress).toHaveBeenCalledWith('c');
});

test('pressing a cluster fits the map to its markers', () => {
  renderMap();

  fireEvent.press(screen.getByLabelText('a+b'));

  expect(mockMapMethods.fitToCoordinates.mock.lastCall[0]).toHaveLength(2);
});

test('the map event of a marker press is not a background press', () => {
  const { onBackgroundPress } = renderMap();

  fireEvent.press(screen.getByLabelText('map'), { nativeEvent: { action: 'marker-press' } });

  expect(onBackgroundPress).not.toHaveBeenCalled();
});

test('fitBounds animates to the matching region', () => {
  renderMap().ref.current.fitBounds(CITY_BOUNDS);

  expect(mockMapMethods.animateToRegion).toHaveBeenCalledWith({
    latitude: 45.75,
    longitude: 4.75,
    latitudeDelta: 0.5,
    longitudeDelta: 0.5,
  });
});
