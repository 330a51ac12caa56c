import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaView } from './AgendaView';
import { MonthView } from './MonthView';
import { PeriodSwipe } from './PeriodSwipe';
import { PeriodTitle } from './PeriodTitle';
import { WeekView } from './WeekView';
import { type CalendarMode, getAdjacentDate } from './periods';
import { canCreateEvents } from './permissions';
import type { ViewProps } from './views';

import { Fab, IconButton, MemberSelector, Screen, Tabs } from '@/components';
import { getLocalWallClock } from '@/lib/calendarDates';
import { useNow } from '@/lib/useNow';
import { useActiveMembers, useCurrentMember } from '@/store/records';

const VIEWS: CalendarMode[] = ['month', 'week', 'agenda'];

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useActiveMembers();
  const canCreate = canCreateEvents(useCurrentMember());
  const today = getLocalWallClock(useNow()).date;
  const [view, setView] = useState<CalendarMode>('month');
  // Null follows today, across midnight too.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [memberId, setMemberId] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const member = members.find(({ id }) => id === memberId);

  const selectDate = useCallback(
    (nextDate: string) => setChosenDate(nextDate === today ? null : nextDate),
    [today],
  );
  const addEvent = useCallback(
    (eventDate: string) =>
      navigation.navigate('EventEditor', { date: eventDate, assigneeId: member?.id }),
    [navigation, member?.id],
  );
  const movePeriod = (direction: -1 | 1) =>
    selectDate(getAdjacentDate(view, date, direction, today));

  const period = view === 'week' ? 'Week' : 'Month';
  const viewProps: ViewProps = {
    date,
    today,
    member,
    onAddEvent: canCreate ? addEvent : undefined,
  };
  return (
    <Screen
      isScrollable={false}
      title={<PeriodTitle date={date} today={today} onSelectDate={selectDate} />}
      actions={
        <>
          {date !== today && (
            <IconButton
              icon="today-outline"
              label={t('calendar.goToToday')}
              onPress={() => selectDate(today)}
            />
          )}
          <IconButton
            icon="chevron-back"
            label={t(`calendar.previous${period}`)}
            onPress={() => movePeriod(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t(`calendar.next${period}`)}
            onPress={() => movePeriod(1)}
          />
        </>
      }
      header={
        <>
          <Tabs<CalendarMode>
            options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {members.length > 1 && (
            <MemberSelector
              members={members}
              value={member?.id ?? null}
              onChange={setMemberId}
              onClear={() => setMemberId(null)}
            />
          )}
        </>
      }
      fab={canCreate && <Fab label={t('calendar.newEvent')} onPress={() => addEvent(date)} />}
    >
      <PeriodSwipe onSwipe={movePeriod}>
        {view === 'month' && <MonthView {...viewProps} onSelectDate={selectDate} />}
        {view === 'week' && <WeekView {...viewProps} />}
        {view === 'agenda' && <AgendaView key={date} {...viewProps} />}
      </PeriodSwipe>
    </Screen>
  );
}
