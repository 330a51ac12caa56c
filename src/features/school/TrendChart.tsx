import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { type AccentName, useTheme } from '@/theme';

const WIDTH = 72;
const HEIGHT = 28;
const DOT_RADIUS = 2.5;

interface TrendChartProps {
  /** At least two, oldest first. */
  values: readonly number[];
  label: string;
  color: AccentName;
}

/** Draws larger numbers higher. It uses no colour or arrow for better or worse: scales differ. */
export function TrendChart({ values, label, color }: TrendChartProps) {
  const { colors } = useTheme();
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (WIDTH - 2 * DOT_RADIUS),
    y: DOT_RADIUS + (range === 0 ? 0.5 : 1 - (value - min) / range) * (HEIGHT - 2 * DOT_RADIUS),
  }));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}
