import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen, Skeleton } from '@/components';
import { signOut } from '@/features/onboarding/signOut';
import { switchFamily } from '@/lib/session';
import { useReplica, useReplicaState } from '@/store/records';
import { useSession } from '@/store/session';

/** Shown until the open family's first snapshot has arrived. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const replica = useReplica();
  const pullError = useReplicaState((state) => state.pullError);
  const memberships = useSession(({ me }) => me?.memberships) ?? [];
  const current = memberships.find(({ family_id }) => family_id === replica.familyId);
  return (
    <Screen title={current?.family_name ?? ''} backIcon="none">
      {pullError ? (
        <>
          <ErrorState error={pullError} onRetry={() => replica.pull()} />
          {memberships
            .filter((membership) => membership !== current)
            .map(({ family_id, family_name }) => (
              <Button
                key={family_id}
                variant="tinted"
                label={family_name}
                onPress={() => switchFamily(family_id)}
              />
            ))}
          <Button variant="plain" label={t('onboarding.signOut')} onPress={signOut} />
        </>
      ) : (
        <Skeleton rowCount={6} />
      )}
    </Screen>
  );
}
