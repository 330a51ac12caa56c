import { useTranslation } from 'react-i18next';

import { isRestricted } from './permissions';

import { Card, FieldGroup, MemberPicker } from '@/components';
import type { Member } from '@/lib/api/types';
import { isParent } from '@/lib/roles';
import { updateRecord } from '@/store/mutations';
import { useActiveMembers, useCurrentMember, useRecords } from '@/store/records';

/** A parent's choice of whom member may message. Renders nothing where there is no such choice. */
export function DirectMessageSettings({ member }: { member: Member }) {
  const { t } = useTranslation();
  const permissions = useRecords('direct-message-permissions');
  const choices = useActiveMembers().flatMap((partner) => {
    const permission = permissions.find(
      ({ member_ids }) => member_ids.includes(member.id) && member_ids.includes(partner.id),
    );
    return permission && partner.id !== member.id ? [{ partner, permission }] : [];
  });
  if (!isParent(useCurrentMember()) || !isRestricted(member) || member.user_id === null)
    return null;

  function handleChange(allowedIds: string[]): void {
    for (const { partner, permission } of choices) {
      updateRecord(
        'direct-message-permissions',
        permission,
        { is_allowed: allowedIds.includes(partner.id) },
        { label: `${t('chat.directThreads')}: ${member.display_name}, ${partner.display_name}` },
      );
    }
  }

  const hintKey = choices.length > 0 ? 'chat.permissionsHint' : 'chat.permissionsParentsOnly';
  return (
    <Card>
      <FieldGroup label={t('chat.directThreads')} hint={t(hintKey, { name: member.display_name })}>
        <MemberPicker
          members={choices.map(({ partner }) => partner)}
          value={choices.flatMap(({ partner, permission }) =>
            permission.is_allowed ? partner.id : [],
          )}
          onChange={handleChange}
        />
      </FieldGroup>
    </Card>
  );
}
