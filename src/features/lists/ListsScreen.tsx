import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditItems, isInAudience } from './permissions';
import type { List } from './types';

import {
  AvatarStack,
  EmptyState,
  Fab,
  getRecordId,
  GroupedList,
  IconTile,
  Row,
  Screen,
} from '@/components';
import { compareStrings } from '@/lib/text';
import { ensureCapacity } from '@/lib/tiers';
import {
  useActiveMembers,
  useCurrentMember,
  useFamily,
  useRecords,
  useTable,
} from '@/store/records';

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
        items: lists
          .filter((list) => list.kind === kind)
          .sort((first, second) => compareStrings(first.created_at, second.created_at)),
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

function ListRow({ list }: { list: List }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const audience = useActiveMembers().filter((member) => isInAudience(member, list));
  const items = useRecords('list-items').filter((item) => item.list_id === list.id);
  const openCount = items.filter((item) => !item.checked).length;
  const isShopping = list.kind === 'shopping';

  function describeProgress(): string {
    if (items.length === 0) return t('lists.noItems');
    if (openCount === 0) return t('lists.allDone');
    if (isShopping) return t('lists.toBuy', { count: openCount });
    return t('common.progress', { done: items.length - openCount, total: items.length });
  }

  return (
    <Row
      title={list.title}
      detail={describeProgress()}
      recordId={list.id}
      leading={
        <IconTile name={isShopping ? 'cart' : 'checkbox'} color={isShopping ? 'lists' : 'school'} />
      }
      trailing={<AvatarStack members={audience} />}
      onPress={() => navigation.navigate('List', { listId: list.id })}
    />
  );
}
