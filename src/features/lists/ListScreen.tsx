import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemComposer } from './ItemComposer';
import { ItemRow } from './ItemRow';
import { AISLE_EMOJIS } from './aisles';
import { clearCheckedItems, resetList } from './mutations';
import { canAddAndCheck, canEditItems, canManageList, isInAudience } from './permissions';
import { getListItems, groupItems, type ItemGroup } from './selectors';
import type { List } from './types';

import {
  AvatarStack,
  EmptyState,
  getRecordId,
  GroupedList,
  IconButton,
  MissingRecordScreen,
  Notice,
  Screen,
  type SectionTitleProps,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { useActiveMembers, useCurrentMember, useRecord, useRecords } from '@/store/records';
import { useIsNarrow } from '@/theme';

export function ListScreen({ route }: ScreenProps<'List'>) {
  const list = useRecord('lists', route.params.listId);
  return list ? <ListContent list={list} /> : <MissingRecordScreen />;
}

function ListContent({ list }: { list: List }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const member = useCurrentMember();
  const audience = useActiveMembers().filter((candidate) => isInAudience(candidate, list));
  const allItems = useRecords('list-items');
  const items = useMemo(() => getListItems(allItems, list.id), [allItems, list.id]);
  const isShopping = list.kind === 'shopping';
  const canAdd = canAddAndCheck(member);

  function getCheckedAction({ items: checkedItems }: ItemGroup): SectionTitleProps['action'] {
    if (isShopping && canEditItems(member)) {
      return {
        label: t('lists.clearChecked'),
        onPress: () => clearCheckedItems(list, checkedItems),
      };
    }
    if (!isShopping && canAdd) {
      return { label: t('lists.reset'), onPress: () => resetList(list, checkedItems) };
    }
    return undefined;
  }

  function getHeader(group: ItemGroup): SectionTitleProps | undefined {
    const { key } = group;
    if (key === 'open') return undefined;
    if (key !== 'checked') {
      return { isQuiet: true, title: t(`lists.aisles.${key}`), emoji: AISLE_EMOJIS[key] };
    }
    const title = `${t(isShopping ? 'lists.inBasket' : 'common.done')} · ${group.items.length}`;
    return { isQuiet: true, title, action: getCheckedAction(group) };
  }

  return (
    <Screen
      title={list.title}
      isScrollable={false}
      actions={
        <>
          {!isNarrow && <AvatarStack members={audience} />}
          {canManageList(member, list) && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('lists.editList')}
              onPress={() => navigation.navigate('ListEditor', { listId: list.id })}
            />
          )}
        </>
      }
      header={!canAdd && <Notice icon="eye-outline" message={t('lists.readOnly')} />}
      footer={canAdd ? <ItemComposer list={list} items={items} /> : undefined}
    >
      <GroupedList
        sections={groupItems(list, items).map((group) => ({ ...group, header: getHeader(group) }))}
        getKey={getRecordId}
        renderItem={(item) => <ItemRow item={item} />}
        empty={
          <EmptyState
            icon={isShopping ? 'basket-outline' : 'checkbox-outline'}
            color="lists"
            title={t('lists.noItems')}
            message={canAdd ? t('lists.noItemsMessage') : undefined}
          />
        }
      />
    </Screen>
  );
}
