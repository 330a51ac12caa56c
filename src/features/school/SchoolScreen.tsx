import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactsTab } from './ContactsTab';
import { GradesTab } from './GradesTab';
import { NotesTab } from './NotesTab';
import { TimetableTab } from './TimetableTab';
import { canSeeSchool, getSchoolChildren } from './permissions';
import { SCHOOL_TABS, type SchoolTab } from './types';

import { EmptyState, IconButton, MemberSelector, Screen, Tabs } from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useActiveMembers, useCurrentMember, useRecords } from '@/store/records';

const TABS = {
  timetable: { Content: TimetableTab, editor: 'PeriodEditor' },
  grades: { Content: GradesTab, editor: 'GradeEditor' },
  contacts: { Content: ContactsTab, editor: 'SchoolContactEditor' },
  notes: { Content: NotesTab, editor: 'SchoolNoteEditor' },
} as const;

export function useSchoolSummary(): string {
  const { t } = useTranslation();
  const { weekday } = useFamilyClock();
  const periods = useRecords('school-periods');
  const count = periods.filter((period) => period.weekday === weekday).length;
  if (count > 0) return t('school.lessonsToday', { count });
  return t(periods.length > 0 ? 'school.noLessonsToday' : 'school.tileEmpty');
}

export function SchoolScreen({ route }: ScreenProps<'School'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentMember();
  const children = getSchoolChildren(viewer, useActiveMembers());
  const [selectedId, setSelectedId] = useState(route.params?.childId);
  const [tab, setTab] = useState<SchoolTab>(route.params?.tab ?? 'timetable');
  const child = children.find(({ id }) => id === selectedId) ?? children[0];

  if (!child) {
    return (
      <Screen title={t('school.title')}>
        {canSeeSchool(viewer) ? <NoChildrenState /> : <NotAllowedState />}
      </Screen>
    );
  }

  const canEdit = isParent(viewer);
  const { Content, editor } = TABS[tab];
  const openEditor = () => navigation.navigate(editor, { childId: child.id });
  return (
    <Screen
      title={t('school.title')}
      isScrollable={false}
      actions={
        canEdit && <IconButton icon="add" label={t(`school.${tab}.add`)} onPress={openEditor} />
      }
      header={
        <>
          {canEdit && (
            <MemberSelector members={children} value={child.id} onChange={setSelectedId} />
          )}
          <Tabs<SchoolTab>
            options={SCHOOL_TABS.map((value) => ({ value, label: t(`school.${value}.tab`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      <Content childId={child.id} canEdit={canEdit} onAdd={openEditor} />
    </Screen>
  );
}

function NoChildrenState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="school-outline"
      color="school"
      title={t('school.noChildren')}
      message={t('school.noChildrenMessage')}
      action={{ label: t('school.openMembers'), onPress: () => navigation.navigate('Members') }}
    />
  );
}

function NotAllowedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      color="school"
      title={t('school.notAllowed')}
      message={t('school.notAllowedMessage')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
