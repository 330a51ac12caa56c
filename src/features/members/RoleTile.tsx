import type { TFunction } from 'i18next';

import { ROLE_STYLES } from './roles';

import { IconTile, type Option } from '@/components';
import type { Role } from '@/lib/api/types';

export function RoleTile({ role }: { role: Role }) {
  return <IconTile name={ROLE_STYLES[role].icon} color={ROLE_STYLES[role].accent} />;
}

export function buildRoleOption<Value extends Role>(role: Value, t: TFunction): Option<Value> {
  const key: Role = role;
  return {
    value: role,
    label: t(`members.roles.${key}`),
    detail: t(`members.roleDetails.${key}`),
    leading: <RoleTile role={role} />,
  };
}
