import { useTranslation } from 'react-i18next';

import { requestExport, shareExport } from './api';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { formatDate, formatRelativeDay, formatTime } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useOnlineAction } from '@/store/onlineAction';
import { useFamily, useRecords, useReplica } from '@/store/records';

const CONTENTS = [
  { name: 'records', icon: 'documents-outline', color: 'tasks' },
  { name: 'calendar', icon: 'calendar-outline', color: 'calendar' },
  { name: 'images', icon: 'images-outline', color: 'notes' },
] as const;

function formatMegabytes(sizeBytes: number, language: string): string {
  return `${(Math.ceil(sizeBytes / 100_000) / 10).toLocaleString(language)} MB`;
}

export function ExportDataScreen() {
  const { t, i18n } = useTranslation();
  const replica = useReplica();
  const family = useFamily();
  const now = useNow();
  const latest = useRecords('exports').at(0);
  const creation = useOnlineAction(() => requestExport(replica));
  const sharing = useOnlineAction((exportId: string) => shareExport(family.id, exportId));

  const expiresAt = new Date(latest?.expires_at ?? 0);
  const status = latest?.status === 'ready' && expiresAt <= now ? 'expired' : latest?.status;
  const isReady = latest !== undefined && status === 'ready';

  return (
    <Screen title={t('transfer.export.title')}>
      <EmptyState
        icon={isReady ? 'checkmark-circle-outline' : 'archive-outline'}
        color={isReady ? 'lists' : 'primary'}
        title={t(isReady ? 'transfer.export.readyTitle' : 'transfer.export.heading')}
        message={
          isReady
            ? t('transfer.export.readyMessage', {
                size: formatMegabytes(latest.size_bytes ?? 0, i18n.language),
                expiry: `${formatRelativeDay(expiresAt, now)}, ${formatTime(expiresAt)}`,
              })
            : t('transfer.export.intro', { family: family.name })
        }
      />
      {status === 'pending' && (
        <Notice icon="time-outline" message={t('transfer.export.pending')} />
      )}
      {status === 'failed' && (
        <Notice icon="alert-circle-outline" color="error" message={t('transfer.export.failed')} />
      )}
      {isReady && (
        <Button
          icon="share-outline"
          label={t('transfer.export.share')}
          isLoading={sharing.isRunning}
          onPress={() => sharing.run(latest.id)}
        />
      )}
      <Button
        variant={isReady ? 'plain' : 'filled'}
        label={t(
          status === 'pending'
            ? 'transfer.export.preparing'
            : isReady
              ? 'transfer.export.createAgain'
              : 'transfer.export.create',
        )}
        isLoading={creation.isRunning || status === 'pending'}
        onPress={creation.run}
      />
      <SectionTitle title={t('transfer.export.contentsTitle')} />
      <Card>
        {CONTENTS.map(({ name, icon, color }) => (
          <Row
            key={name}
            title={t(`transfer.export.contents.${name}`)}
            detail={t(`transfer.export.contentDetails.${name}`)}
            leading={<IconTile name={icon} color={color} />}
          />
        ))}
      </Card>
      <Notice
        icon="lock-closed-outline"
        message={
          latest && status === 'expired'
            ? t('transfer.export.expired', {
                date: formatDate(new Date(latest.created_at), 'withYear'),
              })
            : t('transfer.export.privacy')
        }
      />
    </Screen>
  );
}
