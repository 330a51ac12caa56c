import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isInAudience } from './permissions';
import type { List } from './types';

import { AvatarStack, IconTile, Row } from '@/components';
import { useActiveMembers, useRecords } from '@/store/records';

export function ListRow({ list }: { list: List }) {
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
