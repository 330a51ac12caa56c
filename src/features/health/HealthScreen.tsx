import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from './Disclaimer';
import { DoseRow } from './DoseRow';
import { getCurrentDoses, getDoseKey, getPendingDoses } from './doses';
import { summarizeItems } from './format';
import { useAddItem, useHealthTables, useNextDose } from './hooks';
import { ITEM_ICONS, ITEM_TYPES } from './itemTypes';
import { getHealthMembers } from './permissions';
import { countLimitedItems, groupItems } from './selectors';
import type { HealthItemType } from './types';

import {
  Badge,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  MemberSelector,
  OptionSheet,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { NotificationPermissionNotice } from '@/features/notifications/public';
import type { Member } from '@/lib/api/types';
import { getWallClock } from '@/lib/calendarDates';
import { formatClockTime } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { hasCapacity, openSubscription } from '@/lib/tiers';
import { useFamilyClock } from '@/store/familyClock';
import { useActiveMembers, useCurrentMember, useFamily, useRecords } from '@/store/records';

export function useHealthSummary(): string {
  const { t } = useTranslation();
  const nextDose = useNextDose();
  const count = useRecords('health-items').length;
  if (nextDose) return t('health.nextDoseAt', { time: formatClockTime(nextDose.time) });
  return count > 0 ? t('health.recordCount', { count }) : t('health.tileEmpty');
}

export function HealthScreen({ route }: ScreenProps<'Health'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentMember();
  const nextDose = useNextDose();
  // Fixed on opening, so that marking a dose neither reorders the chips nor changes the member.
  const [firstMemberId] = useState(route.params?.memberId ?? nextDose?.item.member_id);
  const members = getHealthMembers(viewer, useActiveMembers(), firstMemberId);
  const member = members.find(({ id }) => id === route.params?.memberId) ?? members[0];

  if (!member) {
    return (
      <Screen title={t('health.title')}>
        <Disclaimer />
        <EmptyState
          icon="lock-closed-outline"
          color="health"
          title={t('health.notAllowed')}
          message={t('health.notAllowedMessage')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('health.title')}
      actions={isParent(viewer) && <AddItemButton member={member} />}
      header={
        members.length > 1 && (
          <MemberSelector
            members={members}
            value={member.id}
            onChange={(memberId) => navigation.navigate('Health', { memberId })}
          />
        )
      }
    >
      <Disclaimer />
      <TodaysDoses memberId={member.id} />
      <SectionTitle title={t('health.records')} />
      <Card>
        {ITEM_TYPES.map((type) => (
          <RecordsRow key={type} memberId={member.id} type={type} />
        ))}
      </Card>
    </Screen>
  );
}

function AddItemButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const addItem = useAddItem(member.id);
  const label = t('health.addFor', { name: member.display_name });
  return (
    <>
      <IconButton icon="add" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={ITEM_TYPES.map((type) => ({
            value: type,
            label: t(`health.${type}.name`),
            leading: <IconTile {...ITEM_ICONS[type]} />,
          }))}
          onSelect={addItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TodaysDoses({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const { now, timeZone } = useFamilyClock();
  const doses = getCurrentDoses(useHealthTables(), timeZone, now).filter(
    ({ item }) => item.member_id === memberId,
  );
  if (doses.length === 0) return null;
  const pendingDoses = getPendingDoses(doses);
  const clock = getWallClock(now, timeZone);
  return (
    <>
      <NotificationPermissionNotice />
      <SectionTitle title={t('health.todaysDoses')} />
      <Card>
        {doses.map((dose) => (
          <DoseRow
            key={getDoseKey(dose)}
            dose={dose}
            clock={clock}
            hasMarkButton={pendingDoses.includes(dose)}
          />
        ))}
      </Card>
    </>
  );
}

function RecordsRow({ memberId, type }: { memberId: string; type: HealthItemType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const { today } = useFamilyClock();
  const allItems = useRecords('health-items');
  const { current, past } = groupItems(allItems, { memberId, type, today });
  const isLocked =
    type !== 'allergy' &&
    current.length + past.length === 0 &&
    !hasCapacity(family, 'health_records', countLimitedItems(allItems));
  const emptySummary =
    past.length > 0 ? t('health.pastCount', { count: past.length }) : t('health.noneRecorded');

  function handlePress(): void {
    if (isLocked) openSubscription('health_records');
    else navigation.navigate('HealthRecords', { memberId, type });
  }

  return (
    <Row
      title={t(`health.${type}.title`)}
      detail={isLocked ? undefined : (summarizeItems(current, today) ?? emptySummary)}
      leading={<IconTile {...ITEM_ICONS[type]} />}
      trailing={
        isLocked && <Badge label={t('health.premium')} icon="lock-closed" color="rewards" />
      }
      hasChevron={!isLocked}
      onPress={handlePress}
    />
  );
}
