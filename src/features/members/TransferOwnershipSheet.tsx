import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sendFamilyWrite } from './requests';

import { Avatar, EmptyState, OptionList, Sheet, Text } from '@/components';
import { isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { reportRequestError } from '@/store/onlineAction';
import { useActiveMembers, useCurrentMember } from '@/store/records';
import { showToast } from '@/store/toast';

export function TransferOwnershipSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentMember();
  const candidates = useActiveMembers().filter(
    (member) => isParent(member) && member.id !== viewer.id,
  );

  async function transferOwnership(memberId: string): Promise<void> {
    const name = candidates.find(({ id }) => id === memberId)?.display_name;
    onClose();
    const isConfirmed = await askConfirmation({
      title: t('members.transfer.confirmTitle', { name }),
      message: t('members.transfer.confirmMessage'),
      confirmLabel: t('members.transfer.title'),
    });
    if (!isConfirmed) return;
    await sendFamilyWrite('post', 'transfer', { body: { member_id: memberId } });
    showToast(t('members.transfer.done', { name }));
  }

  function handleOpenMembers(): void {
    onClose();
    navigation.navigate('Members', undefined, { pop: true });
  }

  return (
    <Sheet title={t('members.transfer.title')} onClose={onClose}>
      {candidates.length === 0 ? (
        <EmptyState
          icon="people-outline"
          color="members"
          title={t('members.transfer.emptyTitle')}
          message={t('members.transfer.emptyMessage')}
          action={{ label: t('members.title'), onPress: handleOpenMembers }}
        />
      ) : (
        <>
          <Text color="secondaryText">{t('members.transfer.introduction')}</Text>
          <OptionList
            options={candidates.map((member) => ({
              value: member.id,
              label: member.display_name,
              detail: t(`members.roles.${member.role}`),
              leading: <Avatar member={member} size={40} />,
            }))}
            onSelect={(memberId) => transferOwnership(memberId).catch(reportRequestError)}
          />
        </>
      )}
    </Sheet>
  );
}
