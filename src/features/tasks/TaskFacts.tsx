import { useTranslation } from 'react-i18next';

import { describePhoneTime } from './descriptions';
import type { Task } from './types';

import { Avatar, Card, Icon, Row } from '@/components';
import { PointsBadge } from '@/features/rewards/public';
import { getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatDate } from '@/lib/dates';
import { useFamily, useRecord, useTable } from '@/store/records';

/** Who, when and how often, for the Task screen. */
export function TaskFacts({ task }: { task: Task }) {
  const { t } = useTranslation();
  const members = useTable('members');
  const assignee = useRecord('members', task.assignee_id);
  const pet = useRecord('members', task.subject_id);
  const rotationNames = task.rotation_ids.flatMap((id) => members.get(id)?.display_name ?? []);
  return (
    <Card>
      <Row
        title={t('tasks.assignee')}
        leading={<Icon name="person-outline" />}
        value={assignee?.display_name ?? t('tasks.nobody')}
        trailing={assignee && <Avatar member={assignee} />}
      />
      {task.due_at !== null && <DueRow task={task} dueAt={new Date(task.due_at)} />}
      {task.repeat !== 'none' && (
        <Row
          title={t(`tasks.repeats.${task.repeat}`)}
          detail={rotationNames.length > 1 ? rotationNames.join(' → ') : undefined}
          leading={<Icon name="repeat" />}
        />
      )}
      {task.points > 0 && (
        <Row
          title={t('rewards.pointsLabel')}
          leading={<Icon name="star-outline" />}
          trailing={<PointsBadge points={task.points} />}
        />
      )}
      {task.requires_photo && task.photo_key === null && (
        <Row
          title={t('tasks.photoProof')}
          detail={t('tasks.photoProofDetail')}
          leading={<Icon name="camera-outline" />}
        />
      )}
      {pet && (
        <Row
          title={t('tasks.pet')}
          leading={<Icon name="paw-outline" />}
          value={pet.display_name}
          trailing={<Avatar member={pet} />}
        />
      )}
    </Card>
  );
}

/** In the family's time zone. A traveller also sees the phone's time. */
function DueRow({ task, dueAt }: { task: Task; dueAt: Date }) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const due = getWallClock(dueAt, timeZone);
  return (
    <Row
      title={formatDate(toLocalDate(due.date), 'long')}
      detail={describePhoneTime(task, timeZone, t) ?? undefined}
      value={task.has_due_time ? formatClockTime(due.time) : undefined}
      leading={<Icon name="calendar-outline" />}
    />
  );
}
