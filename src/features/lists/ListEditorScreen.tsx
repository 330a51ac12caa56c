import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { deleteList } from './mutations';
import { isInAudience } from './permissions';
import type { List } from './types';

import {
  Card,
  EditorScreen,
  FieldGroup,
  IconTile,
  MemberPicker,
  MissingRecordScreen,
  OptionList,
  SwitchRow,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { requiredText } from '@/lib/validation';
import { createRecord, updateRecord } from '@/store/mutations';
import { useActiveMembers, useCurrentMember, useRecord } from '@/store/records';

const schema = z.object({
  title: requiredText(),
  kind: z.enum(['shopping', 'household']),
  is_family_visible: z.boolean(),
  shared_with_ids: z.array(z.string()),
});

export function ListEditorScreen({ route }: ScreenProps<'ListEditor'>) {
  const { listId } = route.params;
  const member = useCurrentMember();
  const storedList = useRecord('lists', listId);
  const [list] = useState((): List | undefined =>
    listId
      ? storedList
      : {
          id: randomUUID(),
          title: '',
          kind: 'shopping',
          is_family_visible: true,
          shared_with_ids: [],
          created_by_id: member.id,
          created_at: new Date().toISOString(),
        },
  );
  return list ? <ListEditor list={list} isNew={!listId} /> : <MissingRecordScreen />;
}

function ListEditor({ list, isNew }: { list: List; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(schema, list);
  const is_family_visible = useWatch({ control: form.control, name: 'is_family_visible' });
  const optionalMembers = useActiveMembers().filter(
    (member) =>
      member.user_id !== null &&
      !isInAudience(member, { ...list, is_family_visible, shared_with_ids: [] }),
  );

  function handleSave(values: z.infer<typeof schema>): void {
    const options = { label: values.title };
    if (isNew) createRecord('lists', { ...list, ...values }, options);
    else updateRecord('lists', list, values, options);
  }

  function openList(): void {
    navigation.dispatch(StackActions.replace('List', { listId: list.id }));
  }

  return (
    <EditorScreen
      title={t(isNew ? 'lists.newList' : 'lists.editList')}
      form={form}
      onSave={handleSave}
      onFinished={isNew ? openList : undefined}
      deleteAction={
        isNew
          ? undefined
          : {
              label: t('lists.deleteList'),
              onDelete: () => deleteList(list),
              closesRecordScreen: true,
            }
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t('lists.listName')}
          isTitle
          autoFocus={isNew}
        />
      </Card>
      {isNew && (
        <Controller
          control={form.control}
          name="kind"
          render={({ field }) => (
            <OptionList
              value={field.value}
              onSelect={field.onChange}
              options={[
                {
                  value: 'shopping',
                  label: t('lists.shoppingKind'),
                  detail: t('lists.shoppingKindDetail'),
                  leading: <IconTile name="cart" color="lists" />,
                },
                {
                  value: 'household',
                  label: t('lists.householdKind'),
                  detail: t('lists.householdKindDetail'),
                  leading: <IconTile name="checkbox" color="school" />,
                },
              ]}
            />
          )}
        />
      )}
      <Card>
        <Controller
          control={form.control}
          name="is_family_visible"
          render={({ field }) => (
            <SwitchRow
              icon="people-outline"
              label={t('lists.familyVisible')}
              detail={t(field.value ? 'lists.familyVisibleOn' : 'lists.familyVisibleOff')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {optionalMembers.length > 0 && (
          <FieldGroup label={t('lists.shareWith')}>
            <Controller
              control={form.control}
              name="shared_with_ids"
              render={({ field }) => (
                <MemberPicker
                  members={optionalMembers}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldGroup>
        )}
      </Card>
    </EditorScreen>
  );
}
