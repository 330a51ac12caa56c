import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApprovalButtons } from './ApprovalCard';
import { TaskFacts } from './TaskFacts';
import { describeDueDate, isOverdue } from './descriptions';
import { reopenTask, startCompletion, submitPhoto } from './mutations';
import { canEditTask, canPerformTask, needsPhoto } from './permissions';
import type { Task } from './types';

import {
  Badge,
  Button,
  Card,
  IconButton,
  MissingRecordScreen,
  Notice,
  PendingBadge,
  Screen,
  Text,
  Touchable,
} from '@/components';
import { LinkedText } from '@/features/chat/public';
import { MediaImage, useImagePicker } from '@/features/media/public';
import { formatRelativeDay } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecord } from '@/store/records';
import { createStyles, radius, spacing } from '@/theme';

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  const task = useRecord('tasks', route.params.taskId);
  return task ? <TaskDetail task={task} /> : <MissingRecordScreen />;
}

function TaskDetail({ task }: { task: Task }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { photo_key } = task;
  return (
    <Screen
      title={t('tasks.task')}
      actions={
        canEditTask(member, task) && (
          <IconButton
            icon="create-outline"
            label={t('tasks.editTask')}
            onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          />
        )
      }
      footer={
        canPerformTask(member, task) ? (
          <View style={styles.footer}>
            <TaskActions task={task} />
          </View>
        ) : undefined
      }
    >
      <Card isPadded>
        <Text role="heading" variant="title">
          {task.title}
        </Text>
        {task.notes !== '' && <LinkedText text={task.notes} selectable color="secondaryText" />}
        <View style={styles.badges}>
          <StatusBadge task={task} />
          <PendingBadge recordId={task.id} />
        </View>
      </Card>
      {task.send_back_reason !== '' && (
        <Notice
          icon="arrow-undo-outline"
          color="rewards"
          message={t('tasks.sentBack', { reason: task.send_back_reason })}
        />
      )}
      {photo_key && (
        <Touchable
          aria-label={t('tasks.viewPhoto')}
          onPress={() => navigation.navigate('ImageViewer', { mediaKeys: [photo_key], index: 0 })}
        >
          <MediaImage mediaKey={photo_key} label={t('tasks.photoProof')} style={styles.photo} />
        </Touchable>
      )}
      <TaskFacts task={task} />
    </Screen>
  );
}

function StatusBadge({ task }: { task: Task }) {
  const { t } = useTranslation();
  const clock = useFamilyClock();
  if (task.status === 'done') {
    return <Badge icon="hourglass-outline" color="rewards" label={t('tasks.waitingForParent')} />;
  }
  if (task.completed_at !== null) {
    const day = formatRelativeDay(new Date(task.completed_at), clock.now);
    return <Badge icon="checkmark-circle" color="tasks" label={`${t('common.done')} · ${day}`} />;
  }
  return (
    <Badge
      icon="time-outline"
      color={isOverdue(task, clock) ? 'error' : 'tasks'}
      label={describeDueDate(task, clock, t) ?? t('tasks.groups.undated')}
    />
  );
}

function TaskActions({ task }: { task: Task }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const member = useCurrentMember();
  const picker = useImagePicker((photo) => submitPhoto(task.id, photo));
  if (task.status === 'done' && isParent(member)) return <ApprovalButtons task={task} />;
  if (task.status !== 'open') {
    return (
      <Button
        variant="tinted"
        icon="arrow-undo-outline"
        label={t('tasks.reopen')}
        onPress={() => reopenTask(task.id)}
        style={styles.action}
      />
    );
  }
  const asksForPhoto = needsPhoto(member, task);
  return (
    <>
      <Button
        icon={asksForPhoto ? 'camera' : 'checkmark'}
        label={t(asksForPhoto ? 'tasks.finishWithPhoto' : 'tasks.markDone')}
        onPress={() => startCompletion(task.id, picker.open)}
        style={styles.action}
      />
      {picker.sheet}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
