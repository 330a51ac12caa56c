import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, Notice, Screen, Text } from '@/components';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { MUTATION_EXPIRED_CODE } from '@/lib/sync/QueueSender';
import type { FailedWrite } from '@/lib/sync/mutation';
import { useNow } from '@/lib/useNow';
import { askConfirmation } from '@/store/confirmation';
import { useReplica, useReplicaState } from '@/store/records';
import { spacing } from '@/theme';

export function FailedWritesScreen() {
  const { t } = useTranslation();
  const failedWrites = useReplicaState((state) => state.failedWrites);
  return (
    <Screen title={t('sync.failedTitle')} hidesFailedWrites>
      {failedWrites.length > 0 && <Notice message={t('sync.failedMessage')} />}
      {failedWrites.map((write) => (
        <FailedWriteCard key={write.mutations[0].key} write={write} />
      ))}
      {failedWrites.length === 0 && (
        <EmptyState icon="checkmark-done-outline" title={t('sync.allSaved')} />
      )}
    </Screen>
  );
}

function FailedWriteCard({ write: { mutations, error } }: { write: FailedWrite }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const [refused, ...dependents] = mutations;
  const now = useNow();
  const createdAt = new Date(refused.createdAt);
  const dependentLabels = [...new Set(dependents.map(({ label }) => label))];

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.discardTitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) replica.discardFailed(refused.key);
  }

  return (
    <Card isPadded>
      <Text variant="badge" color="secondaryText">
        {joinDetails(formatRelativeDay(createdAt, now), formatTime(createdAt))}
      </Text>
      <Text variant="row" selectable>
        {refused.label}
      </Text>
      {dependentLabels.length > 0 && (
        <Text variant="detail" color="secondaryText" selectable>
          {dependentLabels.join('\n')}
        </Text>
      )}
      <Notice
        icon="alert-circle-outline"
        color="error"
        message={error.code === MUTATION_EXPIRED_CODE ? t('sync.expired') : error.message}
      />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="tinted"
          label={t('common.discard')}
          onPress={handleDiscard}
          style={styles.button}
        />
        <Button
          isCompact
          label={t('common.retry')}
          onPress={() => replica.retryFailed(refused.key)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
