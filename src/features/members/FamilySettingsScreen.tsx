import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferOwnershipSheet } from './TransferOwnershipSheet';
import { sendFamilyWrite } from './requests';
import { describeTimeZone } from './timeZones';

import { Card, Icon, Notice, Row, Screen } from '@/components';
import { isOwner, isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { useOnlineAction } from '@/store/onlineAction';
import { useActiveMembers, useCurrentMember, useFamily } from '@/store/records';

export function FamilySettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const viewer = useCurrentMember();
  const owner = useActiveMembers().find((member) => isOwner(member, family));
  const canManage = isParent(viewer);
  const [isTransferring, setIsTransferring] = useState(false);

  const departure = useOnlineAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('members.family.leaveTitle', { name: family.name }),
      message: t('members.family.leaveMessage'),
      confirmLabel: t('members.family.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await sendFamilyWrite('post', 'leave');
  });

  return (
    <Screen title={t('members.family.title')}>
      <Card>
        <Row
          title={t('members.name')}
          value={family.name}
          leading={<Icon name="home-outline" />}
          hasChevron={canManage}
          onPress={canManage ? () => navigation.navigate('FamilyNameEditor') : undefined}
        />
        <Row
          title={t('members.family.timeZone')}
          value={describeTimeZone(family.time_zone).city}
          leading={<Icon name="time-outline" />}
          hasChevron={canManage}
          onPress={canManage ? () => navigation.navigate('FamilyTimeZone') : undefined}
        />
        <Row
          title={t('members.owner')}
          value={owner?.display_name}
          leading={<Icon name="key-outline" />}
        />
      </Card>
      {isOwner(viewer, family) ? (
        <>
          <Notice message={t('members.family.ownerNote')} />
          <Card>
            <Row
              title={t('members.transfer.title')}
              leading={<Icon name="swap-horizontal-outline" />}
              hasChevron
              onPress={() => setIsTransferring(true)}
            />
            <Row
              title={t('members.deleteFamily.title')}
              titleColor="error"
              leading={<Icon name="trash-outline" color="error" />}
              onPress={() => navigation.navigate('DeleteFamily')}
            />
          </Card>
        </>
      ) : (
        viewer.role !== 'child' && (
          <Card>
            <Row
              title={t('members.family.leave')}
              titleColor="error"
              leading={<Icon name="exit-outline" color="error" />}
              onPress={departure.run}
            />
          </Card>
        )
      )}
      {isTransferring && <TransferOwnershipSheet onClose={() => setIsTransferring(false)} />}
    </Screen>
  );
}
