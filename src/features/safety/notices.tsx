import { useTranslation } from 'react-i18next';

import type { SendFailure } from './useSender';

import { EmptyState, Notice, Screen } from '@/components';

export function EmergencyNote() {
  const { t } = useTranslation();
  return <Notice message={t('safety.emergencyNote')} />;
}

export function NotSentNotice({ failure }: { failure: SendFailure | null }) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Notice
      color="error"
      icon="alert-circle-outline"
      message={t('safety.notSent', { reason: failure.message })}
      action={{ label: t('common.retry'), onPress: failure.retry }}
    />
  );
}

/** For a member whose role changed while a safety screen was open. */
export function NotAllowedScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.title')}>
      <EmergencyNote />
      <EmptyState icon="lock-closed-outline" color="safety" title={t('safety.notAllowed')} />
    </Screen>
  );
}
