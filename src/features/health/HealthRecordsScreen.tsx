import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from './Disclaimer';
import { describeItem } from './format';
import { useAddItem } from './hooks';
import { ITEM_ICONS } from './itemTypes';
import { deleteHealthItem } from './mutations';
import { getHealthMembers } from './permissions';
import { groupItems } from './selectors';
import type { HealthItem } from './types';

import {
  EmptyState,
  Fab,
  getRecordId,
  GroupedList,
  IconTile,
  MissingRecordScreen,
  Row,
  Screen,
  SwipeToDelete,
} from '@/components';
import { openDestination, type ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useActiveMembers, useCurrentMember, useFamily, useRecords } from '@/store/records';

export function HealthRecordsScreen({ route }: ScreenProps<'HealthRecords'>) {
  const { memberId, type } = route.params;
  const { t } = useTranslation();
  const viewer = useCurrentMember();
  const member = getHealthMembers(viewer, useActiveMembers()).find(({ id }) => id === memberId);
  const { today } = useFamilyClock();
  const { current, past } = groupItems(useRecords('health-items'), { memberId, type, today });
  const addItem = useAddItem(memberId);
  if (!member) return <MissingRecordScreen />;

  const canEdit = isParent(viewer);
  const addAction = { label: t(`health.${type}.add`), onPress: () => addItem(type) };
  const memberHeader = { title: member.display_name, emoji: member.emoji };
  const pastHeader = {
    isQuiet: true,
    title: t('health.pastOf', { name: member.display_name }),
  };
  return (
    <Screen
      title={t(`health.${type}.title`)}
      isScrollable={false}
      fab={canEdit && current.length + past.length > 0 && <Fab {...addAction} />}
    >
      <GroupedList
        header={<Disclaimer />}
        sections={[
          { key: 'current', header: memberHeader, items: current },
          { key: 'past', header: pastHeader, items: past },
        ]}
        getKey={getRecordId}
        renderItem={(item) => <HealthItemRow item={item} today={today} />}
        empty={
          <EmptyState
            icon="clipboard-outline"
            color="health"
            title={t('health.nothingFor', { name: member.display_name })}
            message={t(canEdit ? `health.${type}.emptyMessage` : 'health.parentsAdd')}
            action={canEdit ? addAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const HealthItemRow = memo(function HealthItemRow({
  item,
  today,
}: {
  item: HealthItem;
  today: string;
}) {
  const canEdit = isParent(useCurrentMember());
  const timeZone = useFamily().time_zone;
  return (
    <SwipeToDelete recordId={item.id} onDelete={canEdit ? () => deleteHealthItem(item) : undefined}>
      <Row
        title={item.name}
        detail={describeItem(item, today, timeZone)}
        recordId={item.id}
        leading={<IconTile {...ITEM_ICONS[item.type]} />}
        hasChevron
        onPress={() => openDestination({ name: 'HealthItem', params: { itemId: item.id } })}
      />
    </SwipeToDelete>
  );
});
