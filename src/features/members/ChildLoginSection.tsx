import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createInvite } from './requests';
import { hasEmailLogin } from './roles';
import { selectOpenInvites } from './selectors';

import { Card, Icon, Row, SectionTitle } from '@/components';
import type { Member } from '@/lib/api/types';
import { useOnlineAction } from '@/store/onlineAction';
import { useRecords } from '@/store/records';

export function ChildLoginSection({ child }: { child: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invites = useRecords('invites');

  const attachment = useOnlineAction(async () => {
    const existing = selectOpenInvites(invites, new Date()).find(
      ({ member_id }) => member_id === child.id,
    );
    const inviteId = existing?.id ?? (await createInvite('child', child.id));
    navigation.navigate('InviteCode', { inviteId });
  });

  return (
    <>
      <SectionTitle isQuiet title={t('members.login')} />
      <Card>
        {child.user_id === null && (
          <Row
            title={t('members.addLogin')}
            detail={t('members.addLoginDetail')}
            leading={<Icon name="phone-portrait-outline" />}
            hasChevron
            onPress={attachment.run}
          />
        )}
        {hasEmailLogin(child) && (
          <Row
            title={t('members.emailLogin')}
            detail={t('members.emailLoginDetail')}
            leading={<Icon name="mail-outline" />}
          />
        )}
        {child.username !== null && (
          <Row
            title={t('members.password.title')}
            detail={t('members.username', { username: child.username })}
            leading={<Icon name="key-outline" />}
            hasChevron
            onPress={() => navigation.navigate('ChildPassword', { memberId: child.id })}
          />
        )}
      </Card>
    </>
  );
}
