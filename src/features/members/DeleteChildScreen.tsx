import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from './DeletionForm';
import { sendFamilyWrite } from './requests';

import { MissingRecordScreen, Screen } from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { useRecord } from '@/store/records';
import { showToast } from '@/store/toast';

const TEXT_KEYS = {
  account: { title: 'members.deleteChild.title', access: 'members.deleteChild.access' },
  profile: { title: 'members.deleteChild.profileTitle', access: 'members.deleteChild.profile' },
  records: { title: 'members.deleteChild.recordsTitle', access: 'members.deleteChild.records' },
} as const;

export function DeleteChildScreen({ route }: ScreenProps<'DeleteChild'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId } = route.params;
  // The deletion renames the record, so the screen keeps the one that it opened with.
  const [child] = useState(useRecord('members', memberId));
  if (!child) return <MissingRecordScreen />;
  const name = child.display_name;
  const isRemoved = child.status === 'removed';
  const texts = TEXT_KEYS[isRemoved ? 'records' : child.user_id === null ? 'profile' : 'account'];

  async function handleDelete(body: { confirmation: string }): Promise<void> {
    await sendFamilyWrite('post', 'members/{id}/delete-account', { id: memberId, body });
    showToast(t(isRemoved ? 'members.deleteChild.recordsDone' : 'members.removed', { name }));
    // An active child's page is below this screen.
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(isRemoved ? 1 : 2));
  }

  return (
    <Screen title={t(texts.title)}>
      <DeletionForm
        consequences={[
          { icon: 'lock-closed-outline', text: t(texts.access, { name }) },
          { icon: 'trash-outline', text: t('members.deleteChild.erased') },
          { icon: 'people-outline', text: t('members.deletion.shared') },
        ]}
        submitLabel={t('members.deleteChild.submit')}
        onDelete={handleDelete}
      />
    </Screen>
  );
}
