import { memo } from 'react';

import { deleteItem, toggleItem } from './mutations';
import { canAddAndCheck, canEditItems } from './permissions';
import type { ListItem } from './types';

import { Avatar, Checkbox, Row, SwipeToDelete } from '@/components';
import { openDestination } from '@/lib/navigation';
import { useCurrentMember, useRecord } from '@/store/records';

export const ItemRow = memo(function ItemRow({ item }: { item: ListItem }) {
  const member = useCurrentMember();
  const checkedBy = useRecord('members', item.checked_by_id);
  const canEdit = canEditItems(member);
  const canCheck = canAddAndCheck(member);

  function handlePress(): void {
    if (canEdit) openDestination({ name: 'ItemEditor', params: { itemId: item.id } });
    else toggleItem(item);
  }

  return (
    <SwipeToDelete recordId={item.id} onDelete={canEdit ? () => deleteItem(item) : undefined}>
      <Row
        title={item.name}
        value={item.quantity}
        isDone={item.checked}
        recordId={item.id}
        leadingControl={
          <Checkbox
            label={item.name}
            color="lists"
            isChecked={item.checked}
            isDisabled={!canCheck}
            onChange={() => toggleItem(item)}
          />
        }
        trailing={
          checkedBy && checkedBy.id !== member.id && <Avatar member={checkedBy} size={28} />
        }
        onPress={canCheck ? handlePress : undefined}
      />
    </SwipeToDelete>
  );
});
