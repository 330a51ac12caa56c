import { useTranslation } from 'react-i18next';

import { getMemberAccent } from '../Avatar';
import { Chip, ChipGroup, ChipScroller } from '../Chip';

import type { Member } from '@/lib/api/types';

function getChipProps(member: Member) {
  return { label: member.display_name, emoji: member.emoji, color: getMemberAccent(member) };
}

/** Chooses any number of members, in the order tapped. Put it in a FieldGroup. */
export function MemberPicker({
  members,
  value,
  onChange,
}: {
  members: readonly Member[];
  value: readonly string[];
  onChange(memberIds: string[]): void;
}) {
  return (
    <ChipGroup>
      {members.map((member) => {
        const isSelected = value.includes(member.id);
        const otherIds = value.filter((id) => id !== member.id);
        return (
          <Chip
            key={member.id}
            role="checkbox"
            {...getChipProps(member)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, member.id])}
          />
        );
      })}
    </ChipGroup>
  );
}

/** Chooses one member in a scrolling line. With onClear, "Everyone" comes first. */
export function MemberSelector({
  members,
  value,
  onChange,
  onClear,
}: {
  members: readonly Member[];
  value: string | null;
  onChange(memberId: string): void;
  onClear?(): void;
}) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {onClear && (
        <Chip label={t('common.everyone')} isSelected={value === null} onPress={onClear} />
      )}
      {members.map((member) => (
        <Chip
          key={member.id}
          {...getChipProps(member)}
          isSelected={member.id === value}
          onPress={() => onChange(member.id)}
        />
      ))}
    </ChipScroller>
  );
}
