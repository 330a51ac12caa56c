import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssigneeCard } from './AssigneeCard';
import { OptionsCard } from './OptionsCard';
import { TimingCard } from './TimingCard';
import { copyToPhone } from './copyToPhone';
import { createEventSchema, type EditorValues } from './eventSchema';
import { applyValues, buildNewEvent, getEventValues } from './eventValues';
import { createEvent, editEvent } from './mutations';
import { canEditEvent } from './permissions';
import { getFirstSpan } from './recurrence';
import { getEventChanges, getEditScopes } from './seriesEdits';
import type { CalendarEvent } from './types';
import { useScopeQuestion } from './useScopeQuestion';

import { Card, EditorScreen, MissingRecordScreen, TextField, useZodForm } from '@/components';
import { getPhoneTimeZone } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { useCurrentMember, useRecord } from '@/store/records';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { eventId, date, assigneeId } = route.params;
  const member = useCurrentMember();
  const storedEvent = useRecord('events', eventId);
  const [event] = useState(() =>
    eventId
      ? storedEvent
      : buildNewEvent({
          id: randomUUID(),
          authorId: member.id,
          assigneeIds: assigneeId ? [assigneeId] : [],
          date,
          now: new Date(),
          timeZone: getPhoneTimeZone(),
        }),
  );
  if (!event || !canEditEvent(member, event)) return <MissingRecordScreen />;
  return (
    <EventEditor event={event} date={date ?? getFirstSpan(event).startDate} isNew={!eventId} />
  );
}

function EventEditor({
  event,
  date,
  isNew,
}: {
  event: CalendarEvent;
  date: string;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askScope, sheet } = useScopeQuestion('edit');
  const [schema] = useState(() => createEventSchema(event.recurrence_end_date));
  const form = useZodForm(schema, { ...getEventValues(event, date), copiesToPhone: false });
  const savedOccurrence = useRef({ eventId: event.id, date });

  /** Returns the saved event, or null when the user dismisses the question about the scope. */
  async function saveEvent(values: EditorValues): Promise<CalendarEvent | null> {
    if (isNew) {
      const newEvent = applyValues(event, values);
      createEvent(newEvent);
      return newEvent;
    }
    const edit = { event, date, values };
    if (Object.keys(getEventChanges(edit)).length === 0) return event;
    const scope = await askScope(getEditScopes(edit));
    return scope && editEvent(edit, scope);
  }

  async function handleSave(values: EditorValues): Promise<boolean> {
    const savedEvent = await saveEvent(values);
    if (!savedEvent) return false;
    savedOccurrence.current = { eventId: savedEvent.id, date: values.timing.start_date };
    if (values.copiesToPhone) void copyToPhone(savedEvent, values.timing.start_date);
    return true;
  }

  function handleFinished(): void {
    // The edited occurrence may now have another date, and belong to another event.
    if (isNew) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Event', savedOccurrence.current));
  }

  return (
    <EditorScreen
      title={t(isNew ? 'calendar.newEvent' : 'calendar.editEvent')}
      form={form}
      onSave={handleSave}
      onFinished={handleFinished}
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t('calendar.eventTitle')}
          isTitle
          autoFocus={isNew}
        />
        <TextField
          control={form.control}
          name="location"
          label={t('calendar.location')}
          icon="location-outline"
        />
      </Card>
      <TimingCard form={form} storedTimeZone={event.time_zone} canRepeat={!event.series_id} />
      <AssigneeCard control={form.control} event={event} />
      <OptionsCard control={form.control} />
      <Card>
        <TextField control={form.control} name="notes" label={t('calendar.notes')} multiline />
      </Card>
      {sheet}
    </EditorScreen>
  );
}
