import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

import { useIsOffline } from '@/store/connection';
import { useReplicaState } from '@/store/records';

const ONLINE_DELAY_MS = 1000;

/** "Pending sync" for a record with an unsent write: at once offline, otherwise after a second. */
export function PendingBadge({ recordId }: { recordId: string }) {
  const isPending = useReplicaState(({ pendingIds }) => pendingIds.has(recordId));
  return isPending ? <DelayedBadge key={recordId} /> : null;
}

function DelayedBadge() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [hasDelayPassed, setHasDelayPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayPassed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isOffline && !hasDelayPassed) return null;
  return <Badge label={t('sync.pending')} icon="cloud-upload-outline" color="rewards" />;
}
