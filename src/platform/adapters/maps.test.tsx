import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Circle } from 'react-native-maps';

import type { MapViewProps } from '../interfaces/maps';

import { createMaps } from './maps';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: () => null,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const BOUNDS = { minLat: 48, maxLat: 50, minLng: 10, maxLng: 14 };

function createMapView(hasMapsKey: Record<string, boolean>) {
  Constants.expoConfig!.extra = { hasMapsKey };
  return createMaps().MapView;
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createMapView({ [Platform.OS]: true })!;
  const defaults = { label: 'Map', bounds: BOUNDS, circles: [], markers: [], ...props };
  render(<MapView {...defaults} />);
  return (changes: Partial<MapViewProps>) =>
    screen.rerender(<MapView {...defaults} {...changes} />);
}

test('there is no map view without this platform’s key', () => {
  expect(createMapView({ ios: true, android: true, [Platform.OS]: false })).toBeNull();
});

test('the map is Google’s, and starts at the bounds', () => {
  renderMap();

  expect(screen.getByLabelText('Map').props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 49, longitude: 12, latitudeDelta: 2, longitudeDelta: 4 },
  });
});

test.each([
  ['equal', { ...BOUNDS }, 0],
  ['different', { ...BOUNDS, maxLat: 51 }, 1],
])('the map moves only when the bounds differ: %s', (_description, bounds, expectedCount) => {
  const updateProps = renderMap();
  mockAnimateToRegion.mockClear();

  updateProps({ bounds });

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(expectedCount);
});

test('a circle gets its centre and radius', () => {
  renderMap({ circles: [{ id: 'school', lat: 48.15, lng: 11.56, radius_m: 200 }] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 48.15, longitude: 11.56 },
    radius: 200,
  });
});

test.each(['press', 'poiClick'])('a %s event reports its coordinates', (eventName) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: { latitude: 48.15, longitude: 11.56 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 48.15, lng: 11.56 });
});
