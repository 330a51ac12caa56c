import { View } from 'react-native';

import { Emoji } from '../Text';
import { Touchable } from '../Touchable';

import { createStyles, radius, size } from '@/theme';

interface EmojiGridProps {
  emojis: readonly string[];
  value: string;
  onChange(emoji: string): void;
}

export function EmojiGrid({ emojis, value, onChange }: EmojiGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {(emojis.includes(value) ? emojis : [value, ...emojis]).map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === value}
          onPress={() => onChange(emoji)}
          style={[styles.cell, emoji === value && styles.selected]}
        >
          <Emoji size={24}>{emoji}</Emoji>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  cell: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: tints.primary },
}));
