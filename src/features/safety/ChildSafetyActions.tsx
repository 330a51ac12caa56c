import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge } from './descriptions';
import { EmergencyNote, NotSentNotice } from './notices';
import { type ManualAlert, sendAlert } from './requests';
import { getCurrentPickups, sortPlaces } from './selectors';
import { PLACE_ICONS } from './types';
import { confirmSent, useSender } from './useSender';

import { Avatar, Button, Card, IconTile, OptionList, Row, Sheet } from '@/components';
import { joinDetails } from '@/lib/details';
import { useNow } from '@/lib/useNow';
import { askConfirmation } from '@/store/confirmation';
import { useCurrentMember, useRecord, useRecords, useReplica } from '@/store/records';
import { spacing } from '@/theme';

/** Ask to Be Picked Up and I Arrived, with the answer to a pickup. Null for all but a child. */
export function ChildSafetyActions() {
  const { t } = useTranslation();
  const replica = useReplica();
  const member = useCurrentMember();
  const places = useRecords('safe-places');
  const { send, activeName, failure } = useSender<ManualAlert['kind']>();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  if (member.role !== 'child') return null;

  function sendManualAlert(kind: 'pickup' | 'arrived', placeId: string | null): void {
    const alert = { id: randomUUID(), kind, safe_place_id: placeId };
    void send(kind, async () => {
      await sendAlert(replica, alert);
      confirmSent(t('safety.sentToast'));
    });
  }

  async function handlePickup(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('safety.pickupQuestion'),
      message: `${t('safety.pickupMessage')}\n\n${t('safety.emergencyNote')}`,
      confirmLabel: t('safety.pickupConfirm'),
    });
    if (isConfirmed) sendManualAlert('pickup', null);
  }

  function handleArrival(placeId: string | null): void {
    setIsChoosingPlace(false);
    sendManualAlert('arrived', placeId);
  }

  return (
    <View style={styles.column}>
      <PickupStatus />
      <NotSentNotice failure={failure} />
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          color="safety"
          icon="car"
          label={t('safety.askPickup')}
          isLoading={activeName === 'pickup'}
          onPress={handlePickup}
          style={styles.button}
        />
        <Button
          variant="tinted"
          color="safety"
          icon="flag"
          label={t('safety.arrived')}
          isLoading={activeName === 'arrived'}
          onPress={() => (places.length > 0 ? setIsChoosingPlace(true) : handleArrival(null))}
          style={styles.button}
        />
      </View>
      {isChoosingPlace && (
        <Sheet title={t('safety.arrivedQuestion')} onClose={() => setIsChoosingPlace(false)}>
          <OptionList
            onSelect={handleArrival}
            options={[
              ...sortPlaces(places).map((place) => ({
                value: place.id,
                label: place.name,
                leading: <IconTile name={PLACE_ICONS[place.kind]} color="safety" />,
              })),
              {
                value: null,
                label: t('safety.somewhereElse'),
                leading: <IconTile name="flag" color="safety" />,
              },
            ]}
          />
          <EmergencyNote />
        </Sheet>
      )}
    </View>
  );
}

function PickupStatus() {
  const { t } = useTranslation();
  const now = useNow();
  const [pickup] = getCurrentPickups(useRecords('safety-alerts'), now);
  const parent = useRecord('members', pickup?.answered_by_id);
  if (!pickup) return null;
  const age = formatAge(pickup.answered_at ?? pickup.occurred_at, now);
  return (
    <View aria-live="polite">
      <Card>
        {parent ? (
          <Row
            leading={<Avatar member={parent} size={40} />}
            title={t('safety.onTheWay', { name: parent.display_name })}
            detail={age}
          />
        ) : (
          <Row
            leading={<IconTile name="car" color="safety" />}
            title={t('safety.pickupSent')}
            detail={joinDetails(t('safety.status.pending'), age)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
