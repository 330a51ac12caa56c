import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendFamilyWrite } from './requests';
import { getAdjustablePermissions, type PermissionName } from './roles';

import { Card, type IconName, SectionTitle, SwitchRow } from '@/components';
import type { Member } from '@/lib/api/types';
import { useOnlineAction } from '@/store/onlineAction';

const ICONS: Record<PermissionName, IconName> = {
  chat_enabled: 'chatbubbles-outline',
  school_visible: 'school-outline',
  health_visible: 'medkit-outline',
  safety_enabled: 'shield-checkmark-outline',
};

interface PermissionsSectionProps {
  member: Member;
  isEditable: boolean;
}

/** Members see their own permissions, and only parents change them. */
export function PermissionsSection({ member, isEditable }: PermissionsSectionProps) {
  const { t } = useTranslation();
  const names = getAdjustablePermissions(member);
  if (!member.permissions || names.length === 0) return null;
  return (
    <>
      <SectionTitle isQuiet title={t('members.permissionsTitle')} />
      <Card>
        {names.map((name) => (
          <PermissionSwitch key={name} member={member} name={name} isEditable={isEditable} />
        ))}
      </Card>
    </>
  );
}

function PermissionSwitch(props: PermissionsSectionProps & { name: PermissionName }) {
  const { member, name } = props;
  const { t } = useTranslation();
  const [requestedValue, setRequestedValue] = useState(false);
  const update = useOnlineAction((value: boolean) => {
    setRequestedValue(value);
    const body = { [name]: value };
    return sendFamilyWrite('post', 'members/{id}/set-permissions', { id: member.id, body });
  });
  const detailKey = member.role === 'adult' ? 'family_health' : name;
  return (
    <SwitchRow
      icon={ICONS[name]}
      label={t(`members.permissions.${name}`)}
      detail={t(`members.permissionDetails.${detailKey}`)}
      value={update.isRunning ? requestedValue : !!member.permissions?.[name]}
      isDisabled={!props.isEditable}
      onChange={update.run}
    />
  );
}
