import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge } from './descriptions';
import { getOpenPickups } from './selectors';
import type { SafetyAlert } from './types';

import { Avatar, Button, Card, Row } from '@/components';
import { playHaptic } from '@/lib/haptics';
import { openDestination } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { updateEffect } from '@/lib/sync/mutation';
import { useNow } from '@/lib/useNow';
import { useConnection } from '@/store/connection';
import { enqueueMutation } from '@/store/mutations';
import { useCurrentMember, useRecord, useRecords, useReplica } from '@/store/records';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

/** Unanswered pickup requests. Null when there are none, and for all but parents. */
export function PickupRequestsCard() {
  const member = useCurrentMember();
  const now = useNow();
  const pickups = getOpenPickups(useRecords('safety-alerts'), now);
  if (!isParent(member) || pickups.length === 0) return null;
  return (
    <Card>
      {pickups.map((pickup) => (
        <PickupRow key={pickup.id} pickup={pickup} now={now} />
      ))}
    </Card>
  );
}

function PickupRow({ pickup, now }: { pickup: SafetyAlert; now: Date }) {
  const { t } = useTranslation();
  const { memberId } = useReplica();
  const child = useRecord('members', pickup.child_id);
  if (!child) return null;
  const name = child.display_name;

  function handleAnswer(): void {
    const answer = { answered_by_id: memberId, answered_at: new Date().toISOString() };
    enqueueMutation({
      route: 'safety-alerts/{id}/answer',
      id: pickup.id,
      label: t('safety.onMyWayTo', { name }),
      effects: [updateEffect('safety-alerts', pickup.id, answer)],
      ignoresNotFound: true,
    });
    void playHaptic('success');
    const { isConnected, isServerReachable } = useConnection.getState();
    const isOnline = isConnected && isServerReachable;
    showToast(t(isOnline ? 'safety.answerSent' : 'safety.answerQueued', { name }));
  }

  return (
    <View>
      <Row
        leading={<Avatar member={child} size={40} />}
        title={t('safety.wantsPickup', { name })}
        detail={formatAge(pickup.occurred_at, now)}
        onPress={() => openDestination({ name: 'Safety', params: undefined })}
      />
      <Button
        isCompact
        color="safety"
        icon="car"
        label={t('safety.onMyWay')}
        accessibilityLabel={t('safety.onMyWayTo', { name })}
        onPress={handleAnswer}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
