import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { brand, radius, spacing, useTheme } from '@/theme';

/** The gradient card with the lamp's glow. Its text uses the onBrand colour. */
export function HeroCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <LinearGradient
      colors={brand.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Svg aria-hidden width={130} height={90} style={styles.glow}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.highlight} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.highlight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={126} cy={-16} r={100} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile, padding: spacing.lg + 4, gap: spacing.md, overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, right: 0 },
});
