import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

import { countUserMutations } from '@/lib/sync/mutation';
import { useIsOffline } from '@/store/connection';
import { useReplicaState } from '@/store/records';

export function OfflineNotice() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = useReplicaState(({ unsentMutations }) =>
    isOffline ? countUserMutations(unsentMutations) : 0,
  );
  if (!isOffline) return null;
  const message = count > 0 ? t('sync.offlineWithChanges', { count }) : t('sync.offline');
  return <Notice icon="cloud-offline-outline" message={message} />;
}

export function FailedWritesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReplicaState(({ failedWrites }) => failedWrites.length);
  if (count === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      color="error"
      message={t('sync.failedCount', { count })}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('FailedWrites') }}
    />
  );
}
