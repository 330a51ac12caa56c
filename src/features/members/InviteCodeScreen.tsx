import { StackActions, useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { RoleTile } from './RoleTile';
import { sendFamilyWrite } from './requests';
import type { Invite } from './roles';
import { formatInviteCode, isInviteOpen } from './selectors';

import {
  Button,
  Card,
  EmptyState,
  HeroCard,
  MissingRecordScreen,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components';
import { formatDate } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { useNow } from '@/lib/useNow';
import { askConfirmation } from '@/store/confirmation';
import { reportRequestError, useOnlineAction } from '@/store/onlineAction';
import { useFamily, useRecord } from '@/store/records';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

export function InviteCodeScreen({ route }: ScreenProps<'InviteCode'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const invite = useRecord('invites', route.params.inviteId);
  const joinedMember = useRecord('members', invite?.used_by_member_id);
  if (!invite) return <MissingRecordScreen />;

  return (
    <Screen title={t('onboarding.inviteCode')}>
      {isInviteOpen(invite, now) ? (
        <OpenInvite invite={invite} />
      ) : joinedMember ? (
        <EmptyState
          icon="checkmark-circle-outline"
          color="lists"
          title={t('members.joined', { name: joinedMember.display_name })}
          action={{
            label: t('members.reviewPermissions'),
            onPress: () =>
              navigation.dispatch(StackActions.replace('Member', { memberId: joinedMember.id })),
          }}
        />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title={t('members.invite.expired')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function OpenInvite({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const child = useRecord('members', invite.member_id);
  const code = formatInviteCode(invite.code);
  const date = formatDate(new Date(invite.expires_at), 'dayAndMonth');

  function handleShare(): void {
    const message = t('members.invite.shareMessage', { family: family.name, code, date });
    Share.share({ message }).catch(reportRequestError);
  }

  function handleCopy(): void {
    setStringAsync(invite.code).then(
      () => showToast(t('members.invite.copied')),
      reportRequestError,
    );
  }

  const revocation = useOnlineAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('members.invite.revokeTitle'),
      message: t('members.invite.revokeMessage'),
      confirmLabel: t('members.invite.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendFamilyWrite('delete', 'invites/{id}', { id: invite.id });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <HeroCard>
        <View style={styles.code}>
          <Text variant="label" color="onBrand" isCentered>
            {child ? t('members.invite.loginFor', { name: child.display_name }) : family.name}
          </Text>
          <Text variant="display" color="onBrand" isCentered selectable style={styles.characters}>
            {code}
          </Text>
          <Text variant="detail" color="onBrand" isCentered>
            {t('members.invite.validity', { date })}
          </Text>
        </View>
      </HeroCard>
      <View style={styles.buttons}>
        <Button
          icon="share-outline"
          label={t('members.invite.share')}
          onPress={handleShare}
          style={styles.button}
        />
        <Button
          variant="tinted"
          icon="copy-outline"
          label={t('members.invite.copy')}
          onPress={handleCopy}
          style={styles.button}
        />
      </View>
      <Card>
        <Row
          title={t(`members.roles.${invite.role}`)}
          detail={t(`members.roleDetails.${invite.role}`)}
          leading={<RoleTile role={invite.role} />}
        />
      </Card>
      <Notice
        message={t(invite.role === 'child' ? 'members.invite.childSteps' : 'members.invite.steps')}
      />
      <Button
        variant="plain"
        color="error"
        label={t('members.invite.revoke')}
        isLoading={revocation.isRunning}
        onPress={revocation.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm, paddingVertical: spacing.lg },
  characters: { letterSpacing: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexBasis: 130 },
});
