import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from './Disclaimer';
import { AppointmentFields, MedicationFields, VaccinationFields } from './ItemFields';
import {
  getItemValues,
  getNewItemValues,
  itemSchema,
  type ItemValues,
  normalizeValues,
} from './itemForm';
import { deleteHealthItem } from './mutations';
import type { HealthItem, HealthItemType } from './types';

import {
  Avatar,
  Card,
  EditorScreen,
  MissingRecordScreen,
  Notice,
  Row,
  TextField,
  useZodForm,
} from '@/components';
import { ensureNotificationPermission } from '@/features/notifications/public';
import { getPhoneTimeZone } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { createRecord, updateRecord } from '@/store/mutations';
import { useCurrentMember, useRecord } from '@/store/records';

export function HealthItemEditorScreen({ route: { params } }: ScreenProps<'HealthItemEditor'>) {
  const canEdit = isParent(useCurrentMember());
  // Kept as it was on opening, so that a sync neither resets the form nor counts as an edit.
  const [item] = useState(useRecord('health-items', 'itemId' in params ? params.itemId : null));
  if (canEdit && 'memberId' in params) return <ItemEditor {...params} />;
  if (canEdit && item) return <ItemEditor item={item} memberId={item.member_id} type={item.type} />;
  return <MissingRecordScreen />;
}

function ItemEditor(props: { item?: HealthItem; memberId: string; type: HealthItemType }) {
  const { item, memberId, type } = props;
  const { t } = useTranslation();
  const { today, timeZone } = useFamilyClock();
  const member = useRecord('members', memberId);
  const form = useZodForm(itemSchema, item ? getItemValues(item) : getNewItemValues(type, today));
  const { control } = form;
  const hasTimes = type === 'medication' || type === 'appointment';

  function saveItem(values: ItemValues): void {
    const fields = normalizeValues(values);
    const options = { label: fields.name };
    if (item) {
      updateRecord('health-items', item, fields, options);
    } else {
      const identity = { id: randomUUID(), member_id: memberId, type };
      const created_at = new Date().toISOString();
      createRecord('health-items', { ...identity, ...fields, created_at }, options);
    }
    if (fields.schedule_times.length > 0 || fields.reminder_minutes !== null) {
      void ensureNotificationPermission();
    }
  }

  return (
    <EditorScreen
      title={t(item ? `health.${type}.name` : `health.${type}.add`)}
      form={form}
      onSave={saveItem}
      deleteAction={
        item && {
          label: t('common.delete'),
          onDelete: () => deleteHealthItem(item),
          closesRecordScreen: true,
        }
      }
    >
      <Disclaimer />
      <Card>
        <TextField
          control={control}
          name="name"
          label={t(`health.${type}.nameLabel`)}
          isTitle
          autoFocus={!item}
        />
        <TextField
          control={control}
          name="details"
          label={t(`health.${type}.detailsLabel`)}
          placeholder={t(`health.${type}.detailsPlaceholder`)}
          multiline
        />
        {member && (
          <Row
            title={t('health.editor.forMember', { name: member.display_name })}
            leading={<Avatar member={member} />}
          />
        )}
      </Card>
      {type === 'medication' && <MedicationFields control={control} today={today} />}
      {type === 'vaccination' && <VaccinationFields control={control} today={today} />}
      {type === 'appointment' && <AppointmentFields control={control} today={today} />}
      {hasTimes && getPhoneTimeZone() !== timeZone && (
        <Notice
          icon="globe-outline"
          message={t('health.editor.timeZone', { timeZone: timeZone.replace(/_/g, ' ') })}
        />
      )}
    </EditorScreen>
  );
}
