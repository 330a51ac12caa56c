import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SAMPLE_POSITIONS } from './location';

import type { Coordinates } from '@/platform/interfaces/location';
import type { MapBounds, Maps, MapViewProps } from '@/platform/interfaces/maps';
import { blendColors, useTheme } from '@/theme';

/** The drawing is one tile, measured in metres, that repeats in both directions. */
const TILE = { width: 1600, height: 1200 };
const SCHOOL_POINT = { x: 500, y: 450 };
const ROADS = [
  'M0 350L1300 510L1600 350',
  'M0 680L1200 610L1600 680',
  'M560 0L680 1000L560 1200',
  'M1170 0L1000 1000L1170 1200',
];
const PARK = 'M1080 640L1560 620L1540 1060L1020 1060Z';
const LAKE = 'M20 900C120 770 290 780 400 870S620 980 560 1040S-40 1120 20 900Z';

const METERS_PER_DEGREE_LAT = 111_320;
const METERS_PER_DEGREE_LNG = 74_270;
const MAX_METERS_PER_PIXEL = 40;
const MARKER_BOX_SIZE = 64;
const DEFAULT_BOUNDS: MapBounds = {
  minLat: 48.145,
  maxLat: 48.153,
  minLng: 11.555,
  maxLng: 11.573,
};

function convertToPoint({ lat, lng }: Coordinates) {
  const { school } = SAMPLE_POSITIONS;
  return {
    x: SCHOOL_POINT.x + (lng - school.lng) * METERS_PER_DEGREE_LNG,
    y: SCHOOL_POINT.y - (lat - school.lat) * METERS_PER_DEGREE_LAT,
  };
}

function convertToCoordinates(x: number, y: number): Coordinates {
  const { school } = SAMPLE_POSITIONS;
  return {
    lat: school.lat - (y - SCHOOL_POINT.y) / METERS_PER_DEGREE_LAT,
    lng: school.lng + (x - SCHOOL_POINT.x) / METERS_PER_DEGREE_LNG,
  };
}

/** The visible rectangle in metres, and its scale in metres per pixel. */
function getViewport(bounds: MapBounds, size: { width: number; height: number }) {
  const topLeft = convertToPoint({ lat: bounds.maxLat, lng: bounds.minLng });
  const bottomRight = convertToPoint({ lat: bounds.minLat, lng: bounds.maxLng });
  const scale = Math.min(
    Math.max((bottomRight.x - topLeft.x) / size.width, (bottomRight.y - topLeft.y) / size.height),
    MAX_METERS_PER_PIXEL,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  const left = (topLeft.x + bottomRight.x - width) / 2;
  const top = (topLeft.y + bottomRight.y - height) / 2;
  return { left, top, width, height, scale };
}

function listTileOffsets(start: number, length: number, tileLength: number): number[] {
  const firstIndex = Math.floor(start / tileLength);
  const tileCount = Math.ceil((start + length) / tileLength) - firstIndex;
  return Array.from({ length: tileCount }, (_, index) => (firstIndex + index) * tileLength);
}

function DrawnMapView({ label, bounds, circles, markers, onPress }: MapViewProps) {
  const { colors, isDark } = useTheme();
  const viewRef = useRef<View>(null);
  const [size, setSize] = useState({ width: 358, height: 230 });
  const { left, top, width, height, scale } = getViewport(bounds ?? DEFAULT_BOUNDS, size);
  const blend = (color: string, opacity: number) => blendColors(color, colors.surface, opacity);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    viewRef.current?.measureInWindow((x, y) =>
      onPress?.(convertToCoordinates(left + (pageX - x) * scale, top + (pageY - y) * scale)),
    );
  }

  return (
    <Pressable
      ref={viewRef}
      role="img"
      aria-label={label}
      onPress={handlePress}
      // A screen under the top one has no size in the browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${width} ${height}`}>
        <Rect x={left} y={top} width={width} height={height} fill={blend('#5E8A50', 0.15)} />
        {listTileOffsets(left, width, TILE.width).flatMap((x) =>
          listTileOffsets(top, height, TILE.height).map((y) => (
            <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
              <Path d={PARK} fill={blend('#5FAE3C', 0.3)} />
              <Path d={LAKE} fill={blend('#2E8FD0', 0.32)} />
              <Path
                d={ROADS.join('')}
                fill="none"
                stroke={isDark ? blend(colors.text, 0.2) : colors.surface}
                strokeWidth={36}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          )),
        )}
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            cx={convertToPoint(circle).x}
            cy={convertToPoint(circle).y}
            r={circle.radius_m}
            fill={colors.safety}
            fillOpacity={0.14}
            stroke={colors.safety}
            strokeWidth={1.2 * scale}
          />
        ))}
      </Svg>
      {markers.map((marker) => {
        const { x, y } = convertToPoint(marker);
        const offset = { left: (x - left) / scale, top: (y - top) / scale };
        return (
          <View key={marker.id} style={[styles.marker, offset]}>
            {marker.content}
          </View>
        );
      })}
    </Pressable>
  );
}

export const fakeMaps: Maps = { MapView: DrawnMapView };

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
