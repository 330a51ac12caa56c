import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components';
import {
  type Consequence,
  DeletionForm,
  requiresTransfer,
  TransferOwnershipSheet,
  useMemberships,
} from '@/features/members/public';
import { callApi } from '@/lib/api/client';
import type { Family } from '@/lib/api/types';
import { isOwner } from '@/lib/roles';
import { endSession, switchFamily } from '@/lib/session';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const openFamilyId = useSession((state) => state.activeFamilyId);
  const memberships = useMemberships();
  const sharedFamilies = memberships.filter(requiresTransfer).map(({ family }) => family);
  const blockingFamily = sharedFamilies.find(({ id }) => id === openFamilyId) ?? sharedFamilies[0];

  const familyConsequences = memberships
    .filter(({ member, family }) => isOwner(member, family))
    .map(({ family }): Consequence => ({
      icon: 'home-outline',
      text: t('settings.deleteAccount.family', { name: family.name }),
    }));

  async function handleDelete(body: { confirmation: string }): Promise<void> {
    await callApi('post', '/api/v1/me/delete', { body });
    await endSession({ keepsUnsent: false });
    showToast(t('settings.deleteAccount.done'));
  }

  return (
    <Screen title={t('settings.deleteAccount.title')}>
      {blockingFamily ? (
        <TransferPrompt family={blockingFamily} isOpen={blockingFamily.id === openFamilyId} />
      ) : (
        <DeletionForm
          consequences={[
            { icon: 'lock-closed-outline', text: t('settings.deleteAccount.access') },
            { icon: 'trash-outline', text: t('settings.deleteAccount.erased') },
            { icon: 'people-outline', text: t('members.deletion.shared') },
            ...familyConsequences,
          ]}
          warnsAboutBilling
          submitLabel={t('settings.deleteAccount.submit')}
          onDelete={handleDelete}
        />
      )}
    </Screen>
  );
}

function TransferPrompt({ family, isOpen }: { family: Family; isOpen: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTransferring, setIsTransferring] = useState(false);
  const { name } = family;
  return (
    <>
      <EmptyState
        icon="key-outline"
        color="rewards"
        title={t('settings.deleteAccount.transferTitle')}
        message={t('settings.deleteAccount.transferMessage', { name })}
      />
      {isOpen ? (
        <>
          <Button label={t('members.transfer.title')} onPress={() => setIsTransferring(true)} />
          <Button
            variant="tinted"
            color="error"
            label={t('members.deleteFamily.title')}
            onPress={() => navigation.navigate('DeleteFamily')}
          />
        </>
      ) : (
        <Button
          label={t('settings.deleteAccount.switchTo', { name })}
          onPress={() => switchFamily(family.id)}
        />
      )}
      {isTransferring && <TransferOwnershipSheet onClose={() => setIsTransferring(false)} />}
    </>
  );
}
