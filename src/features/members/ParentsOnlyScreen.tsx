import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

/** For a member who is not a parent, or stopped being one while the screen was open. */
export function ParentsOnlyScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        color="members"
        title={t('members.parentsOnly')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
