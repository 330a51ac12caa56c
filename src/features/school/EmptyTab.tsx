import { useTranslation } from 'react-i18next';

import type { SchoolTab, SchoolTabProps } from './types';

import { EmptyState, type IconName } from '@/components';

const TAB_ICONS: Record<SchoolTab, IconName> = {
  timetable: 'grid-outline',
  grades: 'ribbon-outline',
  contacts: 'call-outline',
  notes: 'document-text-outline',
};

export function EmptyTab({ tab, canEdit, onAdd }: SchoolTabProps & { tab: SchoolTab }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      color="school"
      title={t(`school.${tab}.empty`)}
      message={t(canEdit ? `school.${tab}.emptyMessage` : 'school.parentsAdd')}
      action={canEdit ? { label: t(`school.${tab}.add`), onPress: onAdd } : undefined}
    />
  );
}
