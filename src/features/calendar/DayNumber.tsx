import { View } from 'react-native';

import { getDayOfMonth } from './recurrence';

import { Text } from '@/components';
import { createStyles, radius } from '@/theme';

export const DAY_NUMBER_SIZE = 34;

interface DayNumberProps {
  date: string;
  isFilled?: boolean;
  isOutlined?: boolean;
  isMuted?: boolean;
}

export function DayNumber({ date, isFilled, isOutlined, isMuted }: DayNumberProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isOutlined && styles.outlined, isFilled && styles.filled]}>
      <Text
        variant={isMuted ? 'detail' : 'row'}
        color={isFilled ? 'onPrimary' : isMuted ? 'secondaryText' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    borderRadius: radius.round,
    // Android drops the radius of a view whose background arrives after its first layout.
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
