import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SendBackSheet } from './SendBackSheet';
import { approveTask } from './mutations';
import type { Task } from './types';

import { Card, IconTile, Row } from '@/components';
import { MediaImage } from '@/features/media/public';
import { DecisionButtons, PointsBadge } from '@/features/rewards/public';
import { openDestination } from '@/lib/navigation';
import { useRecord } from '@/store/records';
import { radius, size } from '@/theme';

/** A task that waits for a parent, with its photo and both answers. */
export function ApprovalCard({ task }: { task: Task }) {
  const { t } = useTranslation();
  const assignee = useRecord('members', task.assignee_id);
  const thumbnail = task.photo_key ? (
    <MediaImage
      isThumbnail
      mediaKey={task.photo_key}
      label={t('tasks.photoProof')}
      style={styles.thumbnail}
    />
  ) : (
    <IconTile name="camera" color="tasks" size={size.touchTarget} />
  );
  return (
    <Card>
      <View>
        <Row
          title={task.title}
          detail={assignee && t('tasks.sentPhoto', { name: assignee.display_name })}
          leading={thumbnail}
          trailing={task.points > 0 && <PointsBadge points={task.points} />}
          onPress={() => openDestination({ name: 'Task', params: { taskId: task.id } })}
        />
        <ApprovalButtons task={task} />
      </View>
    </Card>
  );
}

export function ApprovalButtons({ task }: { task: Task }) {
  const { t } = useTranslation();
  const [isSendingBack, setIsSendingBack] = useState(false);
  return (
    <>
      <DecisionButtons
        subject={task.title}
        declineLabel={t('tasks.sendBack')}
        onApprove={() => approveTask(task.id)}
        onDecline={() => setIsSendingBack(true)}
      />
      {isSendingBack && <SendBackSheet task={task} onClose={() => setIsSendingBack(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.control },
});
