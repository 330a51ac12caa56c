import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CALENDAR_TAB, TASKS_TAB } from './destinations';
import type { Agenda } from './useAgenda';

import { HeroCard, Icon, type IconName, Text, Touchable } from '@/components';
import { formatDate } from '@/lib/dates';
import { type Destination, openDestination } from '@/lib/navigation';
import { hasRole, isHouseholdMember, isParent } from '@/lib/roles';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useTable } from '@/store/records';
import { brand, radius, spacing } from '@/theme';

const REWARDS: Destination = { name: 'Rewards', params: undefined };

function getGreetingKey(hour: number) {
  if (hour >= 5 && hour < 12) return 'home.morning';
  return hour >= 12 && hour < 18 ? 'home.afternoon' : 'home.evening';
}

export function Greeting({ agenda, isFirstRun }: { agenda: Agenda; isFirstRun: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const name = useCurrentMember().display_name;
  const isWelcome = isFirstRun && agenda.isEmpty;
  return (
    <HeroCard>
      <View>
        <Text variant="detail" color="onBrand">
          {formatDate(now, 'long')}
        </Text>
        <Text role="heading" variant="title" color="onBrand">
          {t(isWelcome ? 'home.welcome' : getGreetingKey(now.getHours()), { name })}
        </Text>
      </View>
      {!isWelcome && <Counters agenda={agenda} />}
    </HeroCard>
  );
}

function Counters({
  agenda: { occurrences, tasks, submittedTasks, redemptions },
}: {
  agenda: Agenda;
}) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const listCount = useTable('lists').size;
  const hasOnlyRedemptions = submittedTasks.length === 0 && redemptions.length > 0;
  return (
    <View style={styles.counters}>
      <Counter
        icon="calendar"
        label={t('home.events')}
        count={occurrences.length}
        destination={CALENDAR_TAB}
      />
      {!hasRole(member, 'observer') && (
        <Counter
          icon="checkmark-circle"
          label={t('home.tasksCounter')}
          count={tasks.length}
          destination={TASKS_TAB}
        />
      )}
      {isParent(member) && (
        <Counter
          icon="hourglass"
          label={t('home.toApprove')}
          count={submittedTasks.length + redemptions.length}
          destination={hasOnlyRedemptions ? REWARDS : TASKS_TAB}
        />
      )}
      {hasRole(member, 'adult') && (
        <Counter
          icon="star"
          label={t('home.points')}
          count={member.points_balance ?? 0}
          destination={REWARDS}
        />
      )}
      {!isHouseholdMember(member) && (
        <Counter
          icon="cart"
          label={t('lists.title')}
          count={listCount}
          destination={{ name: 'Lists', params: undefined }}
        />
      )}
    </View>
  );
}

function Counter(props: {
  icon: IconName;
  label: string;
  count: number;
  destination: Destination;
}) {
  const { icon, label, count, destination } = props;
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => openDestination(destination)}
      style={styles.counter}
    >
      <View style={styles.countLine}>
        <Icon name={icon} color="onBrand" size={16} />
        <Text variant="title" color="onBrand">
          {count}
        </Text>
      </View>
      <Text variant="badge" color="onBrand">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  counter: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: brand.overlay,
  },
  countLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
