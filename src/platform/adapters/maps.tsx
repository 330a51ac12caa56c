import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { MapBounds, Maps, MapViewProps } from '../interfaces/maps';

import { useTheme } from '@/theme';

const WORLD_BOUNDS: MapBounds = { minLat: -20, maxLat: 65, minLng: -60, maxLng: 60 };
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_FILL_ALPHA = '24';

function convertToRegion({ minLat, maxLat, minLng, maxLng }: MapBounds): Region {
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLng - minLng,
  };
}

function GoogleMapView({ label, bounds, circles, markers, onPress }: MapViewProps) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const region = convertToRegion(bounds ?? WORLD_BOUNDS);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Not the controlled `region` prop, which would undo the user's own panning.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      // A tap on a labelled place, such as a school, does not reach onPress.
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {circles.map(({ id, lat, lng, radius_m }) => (
        <Circle
          key={id}
          center={{ latitude: lat, longitude: lng }}
          radius={radius_m}
          strokeColor={colors.safety}
          fillColor={colors.safety + CIRCLE_FILL_ALPHA}
        />
      ))}
      {markers.map(({ id, lat, lng, content }, index) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={MARKER_ANCHOR}
          zIndex={index}
        >
          {content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

export function createMaps(): Maps {
  // Google's map view crashes the app when its key is missing.
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  return { MapView: hasKey ? GoogleMapView : null };
}
