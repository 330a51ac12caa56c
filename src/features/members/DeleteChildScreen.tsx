import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from './DeletionForm';
import { sendFamilyWrite } from './requests';

import { MissingRecordScreen, Screen } from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { useRecord } from '@/store/records';
import { showToast } from '@/store/toast';

export function DeleteChildScreen({ route }: ScreenProps<'DeleteChild'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId } = route.params;
  // The deletion renames the record, so the screen keeps the one that it opened with.
  const [child] = useState(useRecord('members', memberId));
  if (!child) return <MissingRecordScreen />;
  const name = child.display_name;
  const hasLogin = child.user_id !== null;

  async function handleDelete(body: { confirmation: string }): Promise<void> {
    await sendFamilyWrite('post', 'members/{id}/delete-account', { id: memberId, body });
    showToast(t('members.removed', { name }));
    // The member's page is below this screen.
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
  }

  return (
    <Screen title={t(hasLogin ? 'members.deleteChild.title' : 'members.deleteChild.profileTitle')}>
      <DeletionForm
        consequences={[
          {
            icon: 'lock-closed-outline',
            text: t(hasLogin ? 'members.deleteChild.access' : 'members.deleteChild.profile', {
              name,
            }),
          },
          { icon: 'trash-outline', text: t('members.deleteChild.erased') },
          { icon: 'people-outline', text: t('members.deletion.shared') },
        ]}
        submitLabel={t('members.deleteChild.submit')}
        onDelete={handleDelete}
      />
    </Screen>
  );
}
