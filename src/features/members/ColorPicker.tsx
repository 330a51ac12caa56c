import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import type { Member } from '@/lib/api/types';
import { MEMBER_ACCENTS, radius, size, spacing, useTheme } from '@/theme';

type MemberColor = Member['color'];

export const MEMBER_COLORS = Object.keys(MEMBER_ACCENTS) as [MemberColor, ...MemberColor[]];

interface ColorPickerProps {
  value: MemberColor;
  onChange(color: MemberColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {MEMBER_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`members.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: colors[MEMBER_ACCENTS[color]] }]}>
            {color === value && <Icon name="checkmark" color="onPrimary" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '20%', height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
