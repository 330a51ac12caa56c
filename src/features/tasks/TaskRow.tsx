import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { describeTask, isOverdue } from './descriptions';
import { deleteTask, reopenTask, startCompletion, submitPhoto } from './mutations';
import { canCreateTasks, canEditTask, canPerformTask } from './permissions';
import type { Task } from './types';

import { Avatar, Checkbox, Row, SwipeToDelete } from '@/components';
import { useImagePicker } from '@/features/media/public';
import { PointsBadge } from '@/features/rewards/public';
import { openDestination } from '@/lib/navigation';
import { getTable } from '@/lib/sync/records';
import { useFamilyClock } from '@/store/familyClock';
import { useReplica, useReplicaState } from '@/store/records';

// The two hooks below select no balance, so that earning points renders no other row.

function useTaskAccess(task: Task) {
  const { memberId } = useReplica();
  return useReplicaState(
    useShallow(({ tables }) => {
      const member = getTable(tables, 'members').get(memberId);
      return {
        canEdit: member !== undefined && canEditTask(member, task),
        canPerform: member !== undefined && canPerformTask(member, task),
        seesOthers: member !== undefined && canCreateTasks(member),
      };
    }),
  );
}

function useAvatarFields(memberId: string | null) {
  return useReplicaState(
    useShallow(({ tables }) => {
      const member = getTable(tables, 'members').get(memberId ?? '');
      if (!member) return undefined;
      return { display_name: member.display_name, emoji: member.emoji, color: member.color };
    }),
  );
}

interface TaskRowProps {
  task: Task;
  /** For a list that holds one member's tasks only. */
  hidesAssignee?: boolean;
}

/** A checkable task, for a Card or a GroupedList. */
export const TaskRow = memo(function TaskRow({ task, hidesAssignee }: TaskRowProps) {
  const { t } = useTranslation();
  const clock = useFamilyClock();
  const { canEdit, canPerform, seesOthers } = useTaskAccess(task);
  const assignee = useAvatarFields(seesOthers && !hidesAssignee ? task.assignee_id : null);
  const needsAttention = task.send_back_reason !== '' || isOverdue(task, clock);
  return (
    <SwipeToDelete recordId={task.id} onDelete={canEdit ? () => deleteTask(task) : undefined}>
      <Row
        title={task.title}
        detail={describeTask(task, clock, t)}
        detailColor={needsAttention ? 'error' : undefined}
        isDone={task.status === 'approved'}
        recordId={task.id}
        // The key keeps a recycled row from giving an open picker's photo to another task.
        leadingControl={<TaskCheckbox key={task.id} task={task} isDisabled={!canPerform} />}
        trailing={
          <>
            {task.points > 0 && <PointsBadge points={task.points} />}
            {assignee && <Avatar member={assignee} />}
          </>
        }
        onPress={() => openDestination({ name: 'Task', params: { taskId: task.id } })}
      />
    </SwipeToDelete>
  );
});

function TaskCheckbox({ task, isDisabled }: { task: Task; isDisabled: boolean }) {
  const picker = useImagePicker((photo) => submitPhoto(task.id, photo));
  return (
    <>
      <Checkbox
        label={task.title}
        color={task.status === 'done' ? 'rewards' : 'tasks'}
        isChecked={task.status !== 'open'}
        isDisabled={isDisabled}
        onChange={(isChecked) =>
          isChecked ? startCompletion(task.id, picker.open) : reopenTask(task.id)
        }
      />
      {picker.sheet}
    </>
  );
}
