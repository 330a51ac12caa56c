import { useTranslation } from 'react-i18next';

import { ThreadRow } from './ThreadRow';
import { getThreadTitle, groupDirectThreads } from './selectors';
import type { Thread } from './types';

import { EmptyState, getRecordId, GroupedList, Screen } from '@/components';
import { getRecords, getTable } from '@/lib/sync/records';
import { useNow } from '@/lib/useNow';
import { useReplica, useReplicaState } from '@/store/records';

export function ThreadsScreen() {
  const { t } = useTranslation();
  const { memberId } = useReplica();
  const now = useNow();
  const tables = useReplicaState((state) => state.tables);
  const getTitle = (thread: Thread) =>
    getThreadTitle(thread, getTable(tables, 'members'), memberId, t);
  const { started, available } = groupDirectThreads(tables);
  available.sort((first, second) => getTitle(first).localeCompare(getTitle(second)));
  const sections = [
    { key: 'family', items: getRecords(tables, 'threads').filter(({ is_family }) => is_family) },
    { key: 'started', header: { title: t('chat.directThreads') }, items: started },
    { key: 'available', header: { title: t('chat.startThread') }, items: available },
  ];

  return (
    <Screen title={t('chat.title')} isScrollable={false}>
      <GroupedList
        sections={sections}
        getKey={getRecordId}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        footer={
          started.length + available.length === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.aloneTitle')}
              message={t('chat.aloneMessage')}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
