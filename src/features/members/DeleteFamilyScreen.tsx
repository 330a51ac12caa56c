import { useTranslation } from 'react-i18next';

import { DeletionForm } from './DeletionForm';
import { sendFamilyWrite } from './requests';

import { Screen } from '@/components';
import { useFamily } from '@/store/records';

export function DeleteFamilyScreen() {
  const { t } = useTranslation();
  const { name } = useFamily();
  return (
    <Screen title={t('members.deleteFamily.title')}>
      <DeletionForm
        consequences={[
          { icon: 'lock-closed-outline', text: t('members.deleteFamily.access', { name }) },
          { icon: 'trash-outline', text: t('members.deleteFamily.erased') },
          { icon: 'people-outline', text: t('members.deleteFamily.accounts') },
        ]}
        warnsAboutBilling
        submitLabel={t('members.deleteFamily.submit')}
        onDelete={(body) => sendFamilyWrite('post', 'delete', { body })}
      />
    </Screen>
  );
}
