import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { canEditItems } from './permissions';

import { EmptyState, Fab, getRecordId, GroupedList, Screen } from '@/components';
import { ensureCapacity } from '@/lib/tiers';
import { compareByCreation } from '@/lib/timestamps';
import { useCurrentMember, useFamily, useRecords, useTable } from '@/store/records';

export function useListsSummary(): string {
  const { t } = useTranslation();
  const lists = useTable('lists');
  const count = useRecords('list-items').filter(
    (item) => !item.checked && lists.get(item.list_id)?.kind === 'shopping',
  ).length;
  if (count > 0) return t('lists.toBuy', { count });
  return lists.size > 0 ? t('lists.listCount', { count: lists.size }) : t('lists.emptyTitle');
}

export function ListsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const canCreate = canEditItems(useCurrentMember());
  const lists = useRecords('lists');
  const sections = useMemo(
    () =>
      (['shopping', 'household'] as const).map((kind) => ({
        key: kind,
        header: { title: t(`lists.sections.${kind}`) },
        items: lists.filter((list) => list.kind === kind).sort(compareByCreation),
      })),
    [lists, t],
  );

  function openEditor(): void {
    if (ensureCapacity(family, 'lists', lists.length)) navigation.navigate('ListEditor', {});
  }

  return (
    <Screen
      title={t('lists.title')}
      isScrollable={false}
      fab={canCreate && lists.length > 0 && <Fab label={t('lists.newList')} onPress={openEditor} />}
    >
      <GroupedList
        sections={sections}
        getKey={getRecordId}
        renderItem={(list) => <ListRow list={list} />}
        empty={
          <EmptyState
            icon="cart-outline"
            color="lists"
            title={t('lists.emptyTitle')}
            message={t(canCreate ? 'lists.emptyMessage' : 'lists.emptyMessageShared')}
            action={canCreate ? { label: t('lists.newList'), onPress: openEditor } : undefined}
          />
        }
      />
    </Screen>
  );
}
