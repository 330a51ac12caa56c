import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAssignees, getOccurrenceColor } from './assignees';
import { copyToPhone } from './copyToPhone';
import { CATEGORY_ACCENTS, formatReminder, formatRule, formatRuleEnd, formatSpan } from './format';
import { useCalendarTables } from './hooks';
import { deleteEvent } from './mutations';
import { getOccurrence } from './occurrences';
import { formatOtherZoneTimes } from './otherZones';
import { canEditEvent } from './permissions';
import { findNearestOccurrenceDate } from './recurrence';
import { findCurrentEvent } from './selectors';
import { getDeleteScopes } from './seriesEdits';
import type { CalendarEvent } from './types';
import { useScopeQuestion } from './useScopeQuestion';

import {
  Avatar,
  Badge,
  Button,
  Card,
  Icon,
  IconButton,
  IconTile,
  MissingRecordScreen,
  PendingBadge,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { LinkedText } from '@/features/chat/public';
import { getLocalWallClock } from '@/lib/calendarDates';
import { getPhoneTimeZone } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { useCurrentMember, useFamily, useTable } from '@/store/records';
import { radius, spacing, useTheme } from '@/theme';

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const [today] = useState(() => getLocalWallClock(new Date()).date);
  const event = findCurrentEvent(useCalendarTables(), route.params.eventId, route.params.date);
  const date = event && findNearestOccurrenceDate(event, route.params.date ?? today);
  return event && date ? <EventDetail event={event} date={date} /> : <MissingRecordScreen />;
}

function EventDetail({ event, date }: { event: CalendarEvent; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useTable('members');
  const canEdit = canEditEvent(useCurrentMember(), event);
  const { askScope, sheet } = useScopeQuestion('delete');
  const [isCopying, setIsCopying] = useState(false);
  const assignees = getAssignees(members, event.assignee_ids);
  const author = members.get(event.created_by_id);

  async function handleDelete(): Promise<void> {
    const scope = await askScope(getDeleteScopes(event, date));
    if (!scope) return;
    navigation.goBack();
    deleteEvent(event, date, scope);
  }

  async function handleCopy(): Promise<void> {
    setIsCopying(true);
    await copyToPhone(event, date);
    setIsCopying(false);
  }

  return (
    <Screen
      title={t('calendar.event')}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t('calendar.editEvent')}
            onPress={() => navigation.navigate('EventEditor', { eventId: event.id, date })}
          />
        )
      }
    >
      <EventHeading event={event} date={date} />
      <EventFacts event={event} date={date} />
      <SectionTitle title={t('calendar.assignees')} />
      <Card>
        {assignees.map((member) => (
          <Row key={member.id} title={member.display_name} leading={<Avatar member={member} />} />
        ))}
        {assignees.length === 0 && (
          <Row title={t('calendar.wholeFamily')} leading={<IconTile name="people" size={32} />} />
        )}
      </Card>
      {event.notes !== '' && (
        <>
          <SectionTitle title={t('calendar.notes')} />
          <Card isPadded>
            <LinkedText text={event.notes} selectable />
          </Card>
        </>
      )}
      <Button
        variant="tinted"
        icon="phone-portrait-outline"
        label={t('calendar.copy.label')}
        isLoading={isCopying}
        onPress={handleCopy}
      />
      {canEdit && (
        <Button
          variant="tinted"
          color="error"
          icon="trash-outline"
          label={t('calendar.deleteEvent')}
          onPress={handleDelete}
        />
      )}
      {author && (
        <Text variant="detail" color="secondaryText" isCentered>
          {t('calendar.addedBy', { name: author.display_name })}
        </Text>
      )}
      {sheet}
    </Screen>
  );
}

function EventHeading({ event, date }: { event: CalendarEvent; date: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const occurrence = getOccurrence(event, date, getPhoneTimeZone());
  const color = getOccurrenceColor(useTable('members'), occurrence);
  const otherZoneTimes = formatOtherZoneTimes(occurrence, useFamily().time_zone);
  const [firstLine, secondLine] = formatSpan(occurrence);
  return (
    <Card isPadded style={styles.heading}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <View style={styles.headingTexts}>
        <Text role="heading" variant="title" selectable>
          {event.title}
        </Text>
        <Text variant="row">{firstLine}</Text>
        {[secondLine, ...otherZoneTimes].map((line) => (
          <Text key={line} color="secondaryText">
            {line}
          </Text>
        ))}
        <View style={styles.badges}>
          <Badge
            label={t(`calendar.categories.${event.category}`)}
            color={CATEGORY_ACCENTS[event.category]}
            icon={event.category === 'health' ? 'lock-closed' : undefined}
          />
          <PendingBadge recordId={event.id} />
        </View>
      </View>
    </Card>
  );
}

function EventFacts({ event, date }: { event: CalendarEvent; date: string }) {
  const { t } = useTranslation();
  const rows = [
    event.location !== '' && (
      <Row key="location" title={event.location} leading={<Icon name="location-outline" />} />
    ),
    event.recurrence !== 'none' && (
      <Row
        key="rule"
        title={formatRule(event, date)}
        detail={formatRuleEnd(event) ?? undefined}
        leading={<Icon name="repeat" />}
      />
    ),
    event.series_id !== null && (
      <Row key="exception" title={t('calendar.exception')} leading={<Icon name="repeat" />} />
    ),
    event.reminder_minutes !== null && (
      <Row
        key="reminder"
        title={formatReminder(event.reminder_minutes, event.all_day)}
        leading={<Icon name="notifications-outline" />}
      />
    ),
  ];
  return rows.some(Boolean) ? <Card>{rows}</Card> : null;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row' },
  bar: { width: 5, borderRadius: radius.round },
  headingTexts: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
