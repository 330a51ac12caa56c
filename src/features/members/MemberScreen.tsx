import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChildLoginSection } from './ChildLoginSection';
import { PermissionsSection } from './PermissionsSection';
import { RoleSection } from './RoleSection';
import { sendFamilyWrite } from './requests';
import { canEditProfile } from './roles';

import {
  Avatar,
  Badge,
  Card,
  Icon,
  IconButton,
  MissingRecordScreen,
  PendingBadge,
  Row,
  Screen,
  Text,
} from '@/components';
import { DirectMessageSettings } from '@/features/chat/public';
import type { Member } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation';
import { hasRole, isOwner, isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { useOnlineAction } from '@/store/onlineAction';
import { useCurrentMember, useFamily, useRecord } from '@/store/records';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const viewer = useCurrentMember();
  const member = useRecord('members', route.params.memberId);
  if (member?.status !== 'active') return <MissingRecordScreen />;

  const canManage = isParent(viewer);
  const isSelf = member.id === viewer.id;
  const hasContactList = member.user_id !== null && hasRole(member, 'child', 'service_worker');
  return (
    <Screen
      title={member.display_name}
      actions={
        canEditProfile(member, viewer) && (
          <IconButton
            icon="create-outline"
            label={t('members.editProfile')}
            onPress={() => navigation.navigate('MemberEditor', { memberId: member.id })}
          />
        )
      }
    >
      <View style={styles.profile}>
        <Avatar member={member} size={96} />
        <View style={styles.badges}>
          {isSelf && <Badge label={t('members.you')} />}
          {isOwner(member, family) && (
            <Badge icon="key" color="rewards" label={t('members.owner')} />
          )}
          <PendingBadge recordId={member.id} />
        </View>
        {member.birth_year !== null && (
          <Text variant="detail" color="secondaryText">
            {t('members.born', { year: member.birth_year })}
          </Text>
        )}
      </View>
      <RoleSection member={member} />
      <PermissionsSection member={member} isEditable={canManage} />
      {canManage && hasContactList && <DirectMessageSettings member={member} />}
      {canManage && member.role === 'child' && <ChildLoginSection child={member} />}
      {canManage && !isSelf && !isOwner(member, family) && <RemovalSection member={member} />}
    </Screen>
  );
}

function RemovalSection({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = member.display_name;
  const hasLogin = member.user_id !== null;

  const deleteLabel = t(
    hasLogin ? 'members.deleteChild.title' : 'members.deleteChild.profileTitle',
  );

  function describeRemoval(): string {
    const message = t(hasLogin ? 'members.removeMessage' : 'members.removeProfileMessage', {
      name,
    });
    if (member.role === 'pet') return `${message} ${t('members.removePetNote')}`;
    if (member.role !== 'child') return message;
    return `${message} ${t('members.removeChildNote', { action: deleteLabel })}`;
  }

  const removal = useOnlineAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('members.removeTitle', { name }),
      message: describeRemoval(),
      confirmLabel: t('members.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendFamilyWrite('delete', 'members/{id}', { id: member.id });
    showToast(t('members.removed', { name }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Card style={styles.removal}>
      <Row
        title={t('members.remove')}
        titleColor="error"
        leading={<Icon name="person-remove-outline" color="error" />}
        onPress={removal.run}
      />
      {member.role === 'child' && (
        <Row
          title={deleteLabel}
          titleColor="error"
          leading={<Icon name="trash-outline" color="error" />}
          onPress={() => navigation.navigate('DeleteChild', { memberId: member.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  removal: { marginTop: spacing.md },
});
