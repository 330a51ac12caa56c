import { useTranslation } from 'react-i18next';

import { Card, Icon, IconTile, Row, SectionTitle, Text } from '@/components';
import { useOpenRoutineEditor } from '@/features/routines/public';
import { countDaysBetween } from '@/lib/calendarDates';
import { openDestination } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useFamily, useTable } from '@/store/records';

/** After this, a family that skips a step is no longer reminded of it. */
const FIRST_RUN_DAY_COUNT = 14;

const STEPS = [
  { name: 'invite', icon: 'person-add', color: 'members' },
  { name: 'event', icon: 'calendar', color: 'calendar' },
  { name: 'routine', icon: 'repeat', color: 'routines' },
] as const;

type DoneSteps = Record<(typeof STEPS)[number]['name'], boolean>;

/** Which steps are done. Null when the checklist is not shown. */
export function useFirstRunSteps(): DoneSteps | null {
  const member = useCurrentMember();
  const familyAgeDays = countDaysBetween(useFamily().created_at, useNow().toISOString());
  const steps = {
    invite: useTable('members').size + useTable('invites').size > 1,
    event: useTable('events').size > 0,
    routine: useTable('routines').size > 0,
  };
  const hasOpenStep = Object.values(steps).includes(false);
  return isParent(member) && hasOpenStep && familyAgeDays <= FIRST_RUN_DAY_COUNT ? steps : null;
}

export function FirstRunChecklist({ steps }: { steps: DoneSteps }) {
  const { t } = useTranslation();
  const actions = {
    invite: () => openDestination({ name: 'Invite', params: undefined }),
    event: () => openDestination({ name: 'EventEditor', params: {} }),
    routine: useOpenRoutineEditor(null),
  };
  const done = Object.values(steps).filter(Boolean).length;
  return (
    <>
      <SectionTitle
        title={t('home.getStarted')}
        trailing={
          <Text variant="label" color="primary">
            {t('common.progress', { done, total: STEPS.length })}
          </Text>
        }
      />
      {STEPS.map(({ name, icon, color }) => (
        <Card key={name}>
          <Row
            title={t(`home.steps.${name}`)}
            detail={steps[name] ? t('common.done') : t(`home.steps.${name}Detail`)}
            isDone={steps[name]}
            leading={<IconTile name={icon} color={color} size={48} />}
            trailing={steps[name] && <Icon name="checkmark-circle" color="lists" size={26} />}
            hasChevron={!steps[name]}
            onPress={actions[name]}
          />
        </Card>
      ))}
    </>
  );
}
