import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Screen, Text, Touchable } from '@/components';
import { PlanCard } from '@/features/billing/PlanCard';
import type { TileDefinition } from '@/lib/feature';
import { openDestination } from '@/lib/navigation';
import { useCurrentMember } from '@/store/records';
import { blendColors, radius, spacing, useHasLargeText, useTheme } from '@/theme';

export function MoreScreen({ tiles }: { tiles: readonly TileDefinition[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  return (
    <Screen
      title={t('more.title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('more.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <View style={styles.grid}>
        {tiles
          .filter((tile) => tile.isVisible?.(member) ?? true)
          .map((tile) => (
            <Tile key={tile.labelKey} tile={tile} />
          ))}
      </View>
      <PlanCard />
    </Screen>
  );
}

function Tile({ tile }: { tile: TileDefinition }) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const hasLargeText = useHasLargeText();
  const { accent, useSummary } = tile;
  const summary = useSummary();
  const tileColors = {
    backgroundColor: tints[accent],
    borderColor: blendColors(colors[accent], tints[accent], 0.08),
  };
  return (
    <Touchable
      onPress={() => openDestination(tile.destination)}
      style={[styles.tile, hasLargeText && styles.wideTile, tileColors]}
    >
      <Icon name={tile.icon} color={accent} size={32} />
      <Text variant="row" style={styles.label}>
        {t(tile.labelKey)}
      </Text>
      <Text variant="detail" color="secondaryText" numberOfLines={2}>
        {summary}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 118,
    padding: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  wideTile: { flexBasis: '100%' },
  label: { marginTop: spacing.md },
});
