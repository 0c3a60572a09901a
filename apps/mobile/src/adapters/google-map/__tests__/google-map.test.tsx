import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { MAP_COLORS } from '@virage/theme';
import { createRef } from 'react';

import { googleMapComponents } from '../index.ts';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'NativeMarker',
  Polyline: 'NativePolyline',
  PROVIDER_GOOGLE: 'google',
}));

const { MapView, MapMarker, MapPolyline } = googleMapComponents;
const CAMERA = { center: { lat: 48, lng: 2 }, zoom: 16, headingDeg: 90, pitchDeg: 40 };
const GOOGLE_CAMERA = { center: { latitude: 48, longitude: 2 }, zoom: 16, heading: 90, pitch: 40 };
const nativeMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: async () => GOOGLE_CAMERA,
};

function getNativeProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function renderMap(overrides) {
  const props = {
    ref: createRef(),
    initialCamera: { ...CAMERA, zoom: 3 },
    padding: { top: 0, right: 0, bottom: 100, left: 0 },
    theme: 'night',
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onGestureStart: jest.fn(),
    onViewportChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />, { createNodeMock: () => nativeMap });
  return { props, nativeProps: getNativeProps('NativeMapView') };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test("draws a Google map with the theme's style and the padding", () => {
  const { props, nativeProps } = renderMap();
  expect(nativeProps).toMatchObject({ provider: 'google', mapPadding: props.padding });
  expect(nativeProps.customMapStyle[0].stylers).toEqual([{ color: MAP_COLORS.night.land }]);
});

test('defers a camera move until the map is ready', () => {
  const { props, nativeProps } = renderMap();
  props.ref.current.moveCamera(CAMERA, 300);
  expect(nativeMap.animateCamera).not.toHaveBeenCalled();

  act(nativeProps.onMapReady);
  expect(nativeMap.setCamera.mock.calls).toEqual([[GOOGLE_CAMERA]]);

  props.ref.current.moveCamera(CAMERA, 300);
  expect(nativeMap.animateCamera.mock.calls).toEqual([[GOOGLE_CAMERA, { duration: 300 }]]);
});

test("repeats the last camera move when Android reloads the map, but keeps the user's pan", () => {
  const { props, nativeProps } = renderMap();
  act(nativeProps.onMapReady);
  props.ref.current.moveCamera(CAMERA, 300);
  nativeMap.setCamera.mockClear();

  act(nativeProps.onMapReady);
  expect(nativeMap.setCamera.mock.calls).toEqual([[GOOGLE_CAMERA]]);

  nativeProps.onPanDrag();
  act(nativeProps.onMapReady);
  expect(nativeMap.setCamera).toHaveBeenCalledTimes(1);
});

test('mounts new native polylines when Android reloads the map', () => {
  const { nativeProps } = renderMap({ children: <MapPolyline polyline={[]} /> });
  act(nativeProps.onMapReady);
  const firstPolyline = screen.UNSAFE_getByType('NativePolyline');
  act(nativeProps.onMapReady);
  expect(screen.UNSAFE_getByType('NativePolyline') === firstPolyline).toBe(false);
});

test('mounts a new native polyline for a new zIndex, and not for new coordinates', () => {
  render(<MapPolyline polyline={[]} zIndex={1} />);
  const firstPolyline = screen.UNSAFE_getByType('NativePolyline');
  screen.rerender(<MapPolyline polyline={[[48, 2]]} zIndex={1} />);
  expect(screen.UNSAFE_getByType('NativePolyline') === firstPolyline).toBe(true);
  screen.rerender(<MapPolyline polyline={[[48, 2]]} zIndex={2} />);
  expect(screen.UNSAFE_getByType('NativePolyline') === firstPolyline).toBe(false);
});

test("reports the user's gestures, and not the app's camera moves", () => {
  const { props, nativeProps } = renderMap();
  nativeProps.onRegionChangeStart({}, { isGesture: false });
  expect(props.onGestureStart).not.toHaveBeenCalled();
  nativeProps.onRegionChangeStart({}, { isGesture: true });
  expect(props.onGestureStart).toHaveBeenCalled();
});

test('reports presses, but not those that bubble from a marker or a polyline', () => {
  const { props, nativeProps } = renderMap();
  const coordinate = GOOGLE_CAMERA.center;
  nativeProps.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  nativeProps.onPress({ nativeEvent: { action: 'polyline-press' } });
  nativeProps.onPress({ nativeEvent: { coordinate, action: 'press' } });
  nativeProps.onLongPress({ nativeEvent: { coordinate } });
  expect(props.onPress.mock.calls).toEqual([[CAMERA.center]]);
  expect(props.onLongPress.mock.calls).toEqual([[CAMERA.center]]);
});

test.each([
  [2, { west: 0, east: 4 }],
  [179, { west: 177, east: 180 }],
])('reports the viewport around longitude %i', async (longitude, expectedLongitudes) => {
  const { props, nativeProps } = renderMap();
  nativeProps.onRegionChangeComplete({
    latitude: 48,
    longitude,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });
  await waitFor(() =>
    expect(props.onViewportChange).toHaveBeenCalledWith({
      center: CAMERA.center,
      zoom: 16,
      bounds: { south: 47, north: 49, ...expectedLongitudes },
    }),
  );
});

test('extends the viewport over the road ahead, which lies under the top padding', async () => {
  const { props, nativeProps } = renderMap({ padding: { top: 400, right: 0, bottom: 0, left: 0 } });
  const region = { ...GOOGLE_CAMERA.center, latitudeDelta: 0.004, longitudeDelta: 0.004 };
  await act(async () => nativeProps.onRegionChangeComplete(region));

  const { west, east } = props.onViewportChange.mock.lastCall[0].bounds;
  expect(west).toBeCloseTo(1.998, 4);
  expect(east).toBeCloseTo(2.0132, 4);
});

test('a polyline without onPress lets presses through', () => {
  render(
    <MapPolyline
      polyline={[
        [48, 2],
        [49, 3],
      ]}
      color="#10B981"
      width={8}
      zIndex={2}
    />,
  );
  expect(getNativeProps('NativePolyline')).toMatchObject({
    coordinates: [
      { latitude: 48, longitude: 2 },
      { latitude: 49, longitude: 3 },
    ],
    strokeColor: '#10B981',
    strokeWidth: 8,
    tappable: false,
  });
});

test('a marker lies flat with a heading, and stops tracking its view once drawn', () => {
  jest.useFakeTimers();
  render(<MapMarker point={CAMERA.center} zIndex={1} headingDeg={0} accessibilityLabel="Car" />);
  expect(getNativeProps('NativeMarker')).toMatchObject({
    anchor: { x: 0.5, y: 0.5 },
    flat: true,
    rotation: 0,
    tracksViewChanges: true,
  });

  act(() => jest.runAllTimers());
  jest.useRealTimers();
  expect(getNativeProps('NativeMarker').tracksViewChanges).toBe(false);
});
