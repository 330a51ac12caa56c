import { StyleSheet, View } from 'react-native';

import { StepChecklist } from './StepChecklist';
import type { Routine } from './types';

import { Icon, Text, Touchable } from '@/components';
import { PointsBadge } from '@/features/rewards/public';
import { openDestination } from '@/lib/navigation';
import { useFamilyClock } from '@/store/familyClock';
import { size, spacing } from '@/theme';

/** Today's checkable steps, under a heading that opens the routine. */
export function RoutineCard({ routine }: { routine: Routine }) {
  const { today } = useFamilyClock();
  return (
    <View>
      <Touchable
        onPress={() => openDestination({ name: 'Routine', params: { routineId: routine.id } })}
        style={styles.heading}
      >
        <View style={styles.nameLine}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {routine.name}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </View>
        {routine.points > 0 && <PointsBadge points={routine.points} isChange />}
      </Touchable>
      <StepChecklist routine={routine} date={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  nameLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
