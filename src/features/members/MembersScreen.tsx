import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTile } from './RoleTile';
import type { Invite } from './roles';
import {
  formatInviteCode,
  groupMembers,
  selectErasableChildren,
  selectOpenInvites,
} from './selectors';

import {
  Avatar,
  Badge,
  Card,
  EmptyState,
  Fab,
  IconTile,
  OptionSheet,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import type { Member } from '@/lib/api/types';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { isOwner, isParent } from '@/lib/roles';
import { ensureCapacity, getEffectiveTier } from '@/lib/tiers';
import { useNow } from '@/lib/useNow';
import {
  useActiveMembers,
  useCurrentMember,
  useFamily,
  useRecord,
  useRecords,
} from '@/store/records';

/** Parents see the plan's limit too. */
export function useMembersSummary(): string {
  const { t } = useTranslation();
  const family = useFamily();
  const viewer = useCurrentMember();
  const count = useActiveMembers().length;
  const maxCount = family.tier_limits[getEffectiveTier(family)].members;
  return isParent(viewer) && maxCount !== null && count <= maxCount
    ? t('members.countOfLimit', { number: count, maxCount })
    : t('members.count', { count });
}

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const members = useActiveMembers();
  const canManage = isParent(useCurrentMember());
  const invites = selectOpenInvites(useRecords('invites'), useNow());
  const summary = useMembersSummary();
  const [isAdding, setIsAdding] = useState(false);

  function handleAdd(choice: 'invite' | 'child' | 'pet'): void {
    if (!ensureCapacity(family, 'members', members.length)) return;
    if (choice === 'invite') navigation.navigate('Invite');
    else navigation.navigate('MemberEditor', { role: choice });
  }

  return (
    <Screen
      title={t('members.title')}
      fab={canManage && <Fab label={t('members.addMember')} onPress={() => setIsAdding(true)} />}
    >
      <Card>
        <Row
          title={family.name}
          detail={summary}
          leading={<IconTile name="home" size={48} />}
          hasChevron
          onPress={() => navigation.navigate('FamilySettings')}
        />
      </Card>
      {groupMembers(members).map(([group, groupedMembers]) => (
        <Fragment key={group}>
          <SectionTitle isQuiet title={t(`members.groups.${group}`)} />
          <Card>
            {groupedMembers.map((member) => (
              <MemberListRow key={member.id} member={member} />
            ))}
          </Card>
        </Fragment>
      ))}
      {invites.length > 0 && (
        <>
          <SectionTitle isQuiet title={t('members.openInvites')} />
          <Card>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </Card>
        </>
      )}
      {canManage && <RemovedChildrenSection />}
      {members.length === 1 && invites.length === 0 && (
        <EmptyState
          icon="people-outline"
          color="members"
          title={t('members.emptyTitle')}
          message={t('members.emptyMessage')}
          action={{ label: t('members.invite.title'), onPress: () => handleAdd('invite') }}
        />
      )}
      {isAdding && (
        <OptionSheet
          title={t('members.addMember')}
          onSelect={handleAdd}
          onClose={() => setIsAdding(false)}
          options={[
            {
              value: 'invite',
              label: t('members.invite.title'),
              detail: t('members.inviteDetail'),
              leading: <IconTile name="person-add" color="members" />,
            },
            {
              value: 'child',
              label: t('members.addChild'),
              detail: t('members.addChildDetail'),
              leading: <RoleTile role="child" />,
            },
            {
              value: 'pet',
              label: t('members.addPet'),
              detail: t('members.roleDetails.pet'),
              leading: <RoleTile role="pet" />,
            },
          ]}
        />
      )}
    </Screen>
  );
}

function MemberListRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const viewer = useCurrentMember();
  const detail = joinDetails(
    t(`members.roles.${member.role}`),
    isOwner(member, family) && t('members.owner'),
    member.role === 'child' && member.user_id === null && t('members.noLogin'),
  );
  return (
    <Row
      title={member.display_name}
      detail={detail}
      recordId={member.id}
      leading={<Avatar member={member} size={40} />}
      trailing={member.id === viewer.id && <Badge label={t('members.you')} />}
      hasChevron
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
    />
  );
}

function RemovedChildrenSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = selectErasableChildren(useRecords('members'));
  if (children.length === 0) return null;
  return (
    <>
      <SectionTitle isQuiet title={t('members.removedChildren')} />
      <Card>
        {children.map((child) => (
          <Row
            key={child.id}
            title={child.display_name}
            detail={t('members.deleteChild.recordsTitle')}
            leading={<Avatar member={child} size={40} />}
            hasChevron
            onPress={() => navigation.navigate('DeleteChild', { memberId: child.id })}
          />
        ))}
      </Card>
    </>
  );
}

function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useRecord('members', invite.member_id);
  const date = formatDate(new Date(invite.expires_at), 'short');
  return (
    <Row
      title={formatInviteCode(invite.code)}
      detail={t('members.invite.summary', {
        name: child?.display_name ?? t(`members.roles.${invite.role}`),
        date,
      })}
      leading={<RoleTile role={invite.role} />}
      hasChevron
      onPress={() => navigation.navigate('InviteCode', { inviteId: invite.id })}
    />
  );
}
