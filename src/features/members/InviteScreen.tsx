import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentsOnlyScreen } from './ParentsOnlyScreen';
import { buildRoleOption } from './RoleTile';
import { createInvite } from './requests';
import { INVITE_ROLES, type InviteRole } from './roles';

import { Button, OptionList, Screen, Text } from '@/components';
import { isParent } from '@/lib/roles';
import { ensureCapacity } from '@/lib/tiers';
import { useOnlineAction } from '@/store/onlineAction';
import { useActiveMembers, useCurrentMember, useFamily } from '@/store/records';
import { createStyles, spacing } from '@/theme';

export function InviteScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const family = useFamily();
  const viewer = useCurrentMember();
  const memberCount = useActiveMembers().length;
  // No default: a hurried tap must not hand out a parent's access.
  const [role, setRole] = useState<InviteRole | null>(null);

  const creation = useOnlineAction(async () => {
    if (!role || !ensureCapacity(family, 'members', memberCount)) return;
    const inviteId = await createInvite(role);
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('InviteCode', { inviteId }));
  });

  if (!isParent(viewer)) return <ParentsOnlyScreen title={t('members.invite.title')} />;
  return (
    <Screen
      title={t('members.invite.title')}
      footer={
        <View style={styles.footer}>
          <Button
            label={t('members.invite.create')}
            isDisabled={role === null}
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
        </View>
      }
    >
      <Text color="secondaryText">{t('members.invite.introduction')}</Text>
      <OptionList<InviteRole | null>
        options={INVITE_ROLES.map((option) => buildRoleOption(option, t))}
        value={role}
        onSelect={setRole}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
