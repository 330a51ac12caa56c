import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

import { createStyles, size, spacing } from '@/theme';

interface TabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Underline tabs inside a screen. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="row"
              color={isSelected ? 'primary' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingBottom: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selected: { paddingBottom: 0, borderBottomWidth: 2, borderBottomColor: colors.primary },
}));
