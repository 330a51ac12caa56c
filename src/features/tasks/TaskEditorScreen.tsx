import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScheduleFields } from './ScheduleFields';
import { buildNewTask, taskSchema, type TaskValues, getFormValues, getTaskFields } from './form';
import { deleteTask } from './mutations';
import { isAssignable } from './permissions';
import type { Task } from './types';

import {
  Card,
  EditorScreen,
  FieldGroup,
  MemberPicker,
  MissingRecordScreen,
  Notice,
  SwitchRow,
  TextField,
  useZodForm,
} from '@/components';
import { canEarnPoints, PointsField } from '@/features/rewards/public';
import type { Member } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { createRecord, updateRecord } from '@/store/mutations';
import { useActiveMembers, useCurrentMember, useFamily, useRecord } from '@/store/records';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  const { taskId, assigneeId } = route.params;
  const { id: memberId } = useCurrentMember();
  const storedTask = useRecord('tasks', taskId);
  const [task] = useState(() =>
    taskId
      ? storedTask
      : buildNewTask({
          id: randomUUID(),
          created_by_id: memberId,
          assignee_id: assigneeId ?? memberId,
        }),
  );
  return task ? <TaskEditor task={task} isNew={!taskId} /> : <MissingRecordScreen />;
}

function TaskEditor({ task, isNew }: { task: Task; isNew: boolean }) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const member = useCurrentMember();
  const members = useActiveMembers();
  const assignableMembers = members.filter(isAssignable);
  const pets = members.filter(({ role }) => role === 'pet');
  const form = useZodForm(taskSchema, getFormValues(task, timeZone));
  const { control } = form;
  const isOpen = task.status === 'open';
  const assignee = useRecord('members', useWatch({ control, name: 'assignee_id' }));
  const pointsHint =
    assignee && !canEarnPoints(assignee)
      ? t('tasks.earnsNoPoints', { name: assignee.display_name })
      : undefined;

  function handleSave(values: TaskValues): void {
    const fields = getTaskFields(values, task, timeZone);
    const [firstInRotationId] = fields.rotation_ids;
    if (isNew && firstInRotationId && !fields.rotation_ids.includes(fields.assignee_id ?? '')) {
      fields.assignee_id = firstInRotationId;
    }
    if (isNew) createRecord('tasks', { ...task, ...fields }, { label: fields.title });
    else updateRecord('tasks', task, fields, { label: fields.title });
  }

  return (
    <EditorScreen
      title={t(isNew ? 'tasks.newTask' : 'tasks.editTask')}
      form={form}
      onSave={handleSave}
      deleteAction={
        isNew
          ? undefined
          : {
              label: t('tasks.deleteTask'),
              onDelete: () => deleteTask(task),
              closesRecordScreen: true,
            }
      }
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('tasks.taskTitle')}
          isTitle
          autoFocus={isNew}
        />
        {isOpen && (
          <OptionalMemberField
            control={control}
            name="assignee_id"
            label={t('tasks.assignee')}
            members={assignableMembers}
          />
        )}
      </Card>
      {isOpen ? (
        <>
          <ScheduleFields form={form} members={assignableMembers} />
          <Card>
            {isParent(member) && (
              <PointsField
                control={control}
                name="points"
                label={t('rewards.pointsLabel')}
                hint={pointsHint}
              />
            )}
            <Controller
              control={control}
              name="requires_photo"
              render={({ field }) => (
                <SwitchRow
                  icon="camera-outline"
                  label={t('tasks.photoProof')}
                  detail={t('tasks.photoProofDetail')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        </>
      ) : (
        <Notice message={t('tasks.reopenToEdit')} />
      )}
      <Card>
        {pets.length > 0 && (
          <OptionalMemberField
            control={control}
            name="subject_id"
            label={t('tasks.pet')}
            members={pets}
          />
        )}
        <TextField control={control} name="notes" label={t('tasks.notes')} multiline />
      </Card>
    </EditorScreen>
  );
}

/** Chooses one member. Tapping the chosen one again clears the choice. */
function OptionalMemberField(props: {
  control: Control<TaskValues>;
  name: 'assignee_id' | 'subject_id';
  label: string;
  members: readonly Member[];
}) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <FieldGroup label={props.label}>
      <MemberPicker
        members={props.members}
        value={field.value === null ? [] : [field.value]}
        onChange={(memberIds) => field.onChange(memberIds.at(-1) ?? null)}
      />
    </FieldGroup>
  );
}
