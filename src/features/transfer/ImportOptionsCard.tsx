import { useTranslation } from 'react-i18next';

import type { ImportOptions } from './api';

import { Card, Chip, ChipGroup, FieldGroup, MemberPicker, SwitchRow } from '@/components';
import { useActiveMembers } from '@/store/records';

const CATEGORY_COLORS = { general: 'calendar', school: 'school', health: 'health' } as const;

interface ImportOptionsCardProps {
  options: ImportOptions;
  /** Whether the file has events that the family already has. */
  hasExisting: boolean;
  onChange(changes: Partial<ImportOptions>): void;
}

export function ImportOptionsCard({ options, hasExisting, onChange }: ImportOptionsCardProps) {
  const { t } = useTranslation();
  const members = useActiveMembers();
  return (
    <Card>
      <FieldGroup label={t('transfer.import.who')} hint={t('transfer.import.whoHint')}>
        <MemberPicker
          members={members}
          value={options.assignee_ids}
          onChange={(assignee_ids) => onChange({ assignee_ids })}
        />
      </FieldGroup>
      <FieldGroup label={t('transfer.import.category')}>
        <ChipGroup>
          {(['general', 'school', 'health'] as const).map((category) => (
            <Chip
              key={category}
              label={t(`transfer.import.categories.${category}`)}
              color={CATEGORY_COLORS[category]}
              isSelected={options.category === category}
              onPress={() => onChange({ category })}
            />
          ))}
        </ChipGroup>
      </FieldGroup>
      {hasExisting && (
        <SwitchRow
          label={t('transfer.import.appliesToExisting')}
          detail={t('transfer.import.appliesToExistingDetail')}
          value={options.applies_to_existing}
          onChange={(applies_to_existing) => onChange({ applies_to_existing })}
        />
      )}
    </Card>
  );
}
