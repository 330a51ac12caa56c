import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { formatCountdown } from './descriptions';
import { EmergencyNote, NotSentNotice } from './notices';
import { acceptRequest, declineRequest, type ShareOutcome } from './requests';
import { getRemainingMs } from './selectors';
import type { LocationRequest } from './types';
import { useLatestRequest } from './useLatestRequest';
import { useSender } from './useSender';

import { Avatar, Badge, Button, Notice, Sheet, Text } from '@/components';
import { useRecord, useReplica } from '@/store/records';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

/** The request whose sheet the child closed without answering. */
const useDismissal = create<{ requestId: string | null }>(() => ({ requestId: null }));

export function IncomingRequest() {
  const { request, now } = useLatestRequest(useReplica().memberId);
  const dismissedId = useDismissal(({ requestId }) => requestId);
  if (request?.status !== 'pending' || request.id === dismissedId) return null;
  return <RequestSheet key={request.id} request={request} now={now} />;
}

/** Reopens the sheet of a request that still waits for an answer. */
export function DismissedRequestNotice() {
  const { t } = useTranslation();
  const { request } = useLatestRequest(useReplica().memberId);
  const requester = useRecord('members', request?.requester_id);
  const dismissedId = useDismissal(({ requestId }) => requestId);
  if (request?.status !== 'pending' || request.id !== dismissedId) return null;
  return (
    <Notice
      color="safety"
      icon="locate"
      message={t('safety.incomingTitle', { name: requester?.display_name })}
      action={{
        label: t('safety.answer'),
        onPress: () => useDismissal.setState({ requestId: null }),
      }}
    />
  );
}

function RequestSheet({ request, now }: { request: LocationRequest; now: Date }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const requester = useRecord('members', request.requester_id);
  const { send, activeName, failure } = useSender<'share' | 'decline'>();
  const time = formatCountdown(getRemainingMs(request, now));

  async function shareLocation(): Promise<ShareOutcome | void> {
    const outcome = await acceptRequest(replica, request);
    if (outcome !== 'noPosition') return outcome;
    // The request has ended as unavailable, so there is nothing to retry.
    showToast(t('safety.noPosition'));
  }

  return (
    <Sheet
      title={t('safety.incomingSheet')}
      onClose={() => useDismissal.setState({ requestId: request.id })}
    >
      <View style={styles.question}>
        {requester && <Avatar member={requester} size={72} />}
        <Text variant="title" isCentered>
          {t('safety.incomingTitle', { name: requester?.display_name })}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('safety.incomingMessage')}
        </Text>
        <Badge color="safety" icon="time-outline" label={t('safety.timeLeft', { time })} />
      </View>
      <NotSentNotice failure={failure} />
      <Button
        color="safety"
        icon="navigate"
        label={t('safety.shareLocation')}
        isLoading={activeName === 'share'}
        onPress={() => send('share', shareLocation)}
      />
      <Button
        variant="tinted"
        color="safety"
        label={t('safety.decline')}
        isLoading={activeName === 'decline'}
        isDisabled={activeName === 'share'}
        onPress={() => send('decline', () => declineRequest(replica, request))}
      />
      <EmergencyNote />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
