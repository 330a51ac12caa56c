import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRoleOption, RoleTile } from './RoleTile';
import { sendFamilyWrite } from './requests';
import { getSelectableRoles } from './roles';

import { Card, Icon, OptionSheet, Row } from '@/components';
import type { Member, Role } from '@/lib/api/types';
import { isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { useOnlineAction } from '@/store/onlineAction';
import { useCurrentMember, useFamily } from '@/store/records';

export function RoleSection({ member }: { member: Member }) {
  const { t } = useTranslation();
  const roles = getSelectableRoles(member, useFamily());
  const canChange = isParent(useCurrentMember()) && roles.length > 1;
  const [isChoosing, setIsChoosing] = useState(false);

  const change = useOnlineAction(async (role: Role) => {
    if (role === member.role) return;
    const isConfirmed = await askConfirmation({
      title: `${member.display_name}: ${t(`members.roles.${role}`)}`,
      message: `${t(`members.roleDetails.${role}`)} ${t('members.changeRoleMessage')}`,
      confirmLabel: t('members.changeRole'),
    });
    if (!isConfirmed) return;
    await sendFamilyWrite('post', 'members/{id}/change-role', { id: member.id, body: { role } });
  });

  return (
    <>
      <Card>
        <Row
          title={t(`members.roles.${member.role}`)}
          detail={t(`members.roleDetails.${member.role}`)}
          leading={<RoleTile role={member.role} />}
        />
        {canChange && (
          <Row
            title={t('members.changeRole')}
            leading={<Icon name="swap-horizontal-outline" />}
            hasChevron
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Card>
      {isChoosing && (
        <OptionSheet
          title={t('members.changeRole')}
          options={roles.map((role) => buildRoleOption(role, t))}
          value={member.role}
          onSelect={change.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
