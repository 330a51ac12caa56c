import { useTranslation } from 'react-i18next';

import type { Task } from './types';

import { Avatar, Card, Icon, Row } from '@/components';
import { PointsBadge } from '@/features/rewards/public';
import { getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatDate, formatTime } from '@/lib/dates';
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
      {task.due_at !== null && <DueRow dueAt={new Date(task.due_at)} hasTime={task.has_due_time} />}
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
function DueRow({ dueAt, hasTime }: { dueAt: Date; hasTime: boolean }) {
  const { t } = useTranslation();
  const due = getWallClock(dueAt, useFamily().time_zone);
  const familyTime = formatClockTime(due.time);
  const phoneTime = formatTime(dueAt);
  const isTravelling = hasTime && phoneTime !== familyTime;
  return (
    <Row
      title={formatDate(toLocalDate(due.date), 'long')}
      detail={isTravelling ? t('tasks.localTime', { time: phoneTime }) : undefined}
      value={hasTime ? familyTime : undefined}
      leading={<Icon name="calendar-outline" />}
    />
  );
}
