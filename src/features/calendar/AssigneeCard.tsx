import { useMemo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAssignees } from './assignees';
import { findConflicts } from './conflicts';
import { type EditorValues, findTimingError } from './eventSchema';
import { buildSchedule } from './eventValues';
import { formatShortDate, formatTimesOnDate } from './format';
import { useCalendarTables } from './hooks';
import type { CalendarEvent } from './types';

import { Card, FieldGroup, MemberPicker, Notice } from '@/components';
import { getPhoneTimeZone } from '@/lib/dates';
import { useActiveMembers, useTable } from '@/store/records';

/** Chooses who goes, and warns about those who are busy at that time. */
export function AssigneeCard(props: { control: Control<EditorValues>; event: CalendarEvent }) {
  const { control, event } = props;
  const { t } = useTranslation();
  const tables = useCalendarTables();
  const members = useTable('members');
  const activeMembers = useActiveMembers();
  const { field } = useController({ control, name: 'assignee_ids' });
  const timing = useWatch({ control, name: 'timing' });
  const rule = useWatch({ control, name: 'rule' });
  const assignee_ids = field.value;
  // A former member stays in the picker of their events, so that they can be taken off.
  const formerAssignees = getAssignees(members, event.assignee_ids).filter(
    ({ status }) => status !== 'active',
  );

  const conflicts = useMemo(() => {
    if (findTimingError(timing)) return [];
    const draft = { ...event, ...buildSchedule({ rule, timing }), assignee_ids };
    return findConflicts(tables, draft, getPhoneTimeZone());
  }, [tables, event, rule, timing, assignee_ids]);

  return (
    <Card>
      <FieldGroup
        label={t('calendar.assignees')}
        hint={assignee_ids.length === 0 ? t('calendar.wholeFamilyHint') : undefined}
      >
        <MemberPicker
          members={[...activeMembers, ...formerAssignees]}
          value={assignee_ids}
          onChange={field.onChange}
        />
        {conflicts.map(({ memberId, occurrence }) => (
          <Notice
            key={memberId}
            icon="alert-circle-outline"
            color="rewards"
            message={t('calendar.busy', {
              name: members.get(memberId)?.display_name,
              title: occurrence.title,
              date: formatShortDate(occurrence.startDate),
              time: formatTimesOnDate(occurrence, occurrence.startDate),
            })}
          />
        ))}
      </FieldGroup>
    </Card>
  );
}
