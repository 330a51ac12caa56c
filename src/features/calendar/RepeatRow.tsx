import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeeksOfMonth } from './eventValues';
import { formatFrequency, formatRule, formatRuleEnd } from './format';
import { getDateInMonth, getDayOfMonth, getMonthIndex } from './recurrence';
import { NO_RECURRENCE, type RecurrenceRule } from './types';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  DateTimeRow,
  FieldGroup,
  Icon,
  IconButton,
  OptionList,
  Row,
  Sheet,
  SwitchRow,
  WeekdayPicker,
} from '@/components';
import { getIsoWeekday } from '@/lib/calendarDates';
import { joinDetails } from '@/lib/details';
import { WORKDAYS } from '@/lib/weekdays';

const FREQUENCIES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
const MAX_INTERVAL = 99;
const DEFAULT_LENGTH_MONTHS = { none: 0, daily: 1, weekly: 3, monthly: 12, yearly: 60 };

interface RuleProps {
  rule: RecurrenceRule;
  startDate: string;
  onChange(rule: RecurrenceRule): void;
}

export function RepeatRow({ error, ...props }: RuleProps & { error?: string }) {
  const { rule, startDate } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Row
        title={t('calendar.repeat')}
        detail={error}
        detailColor="error"
        leading={<Icon name="repeat" />}
        value={joinDetails(formatRule(rule, startDate), formatRuleEnd(rule))}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('calendar.repeat')} onClose={close}>
          <FrequencyChips {...props} />
          {rule.recurrence === 'weekly' && <WeekdayOptions {...props} />}
          {rule.recurrence === 'monthly' && <MonthlyOptions {...props} />}
          {rule.recurrence !== 'none' && <IntervalAndEnd {...props} />}
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

function FrequencyChips({ rule, onChange }: RuleProps) {
  const { t } = useTranslation();
  function handleSelect(recurrence: RecurrenceRule['recurrence']): void {
    const recurrence_end_date = recurrence === 'none' ? null : rule.recurrence_end_date;
    if (recurrence !== rule.recurrence) {
      onChange({ ...NO_RECURRENCE, recurrence, recurrence_end_date });
    }
  }
  return (
    <ChipGroup>
      {FREQUENCIES.map((frequency) => (
        <Chip
          key={frequency}
          label={t(`calendar.frequency.${frequency}`)}
          isSelected={rule.recurrence === frequency}
          onPress={() => handleSelect(frequency)}
        />
      ))}
    </ChipGroup>
  );
}

function WeekdayOptions({ rule, startDate, onChange }: RuleProps) {
  const { t } = useTranslation();
  const startWeekday = getIsoWeekday(startDate);
  const chosen = rule.recurrence_weekdays.length > 0 ? rule.recurrence_weekdays : [startWeekday];

  function chooseWeekdays(weekdays: number[]): void {
    // Without a list, the rule follows the start date when that moves.
    const followsStart = weekdays.every((weekday) => weekday === startWeekday);
    onChange({ ...rule, recurrence_weekdays: followsStart ? [] : weekdays });
  }

  return (
    <Card>
      <FieldGroup label={t('calendar.weekdays')}>
        <WeekdayPicker value={chosen} onChange={chooseWeekdays} />
        <ChipGroup>
          <Chip label={t('calendar.everyWeekday')} onPress={() => chooseWeekdays(WORKDAYS)} />
        </ChipGroup>
      </FieldGroup>
    </Card>
  );
}

function MonthlyOptions({ rule, startDate, onChange }: RuleProps) {
  const buildRule = (week: RecurrenceRule['recurrence_week_of_month']) => ({
    ...rule,
    recurrence_week_of_month: week,
  });
  return (
    <OptionList
      options={[null, ...getWeeksOfMonth(startDate)].map((week) => ({
        value: week,
        label: formatRule(buildRule(week), startDate),
      }))}
      value={rule.recurrence_week_of_month}
      onSelect={(week) => onChange(buildRule(week))}
    />
  );
}

function IntervalAndEnd({ rule, startDate, onChange }: RuleProps) {
  const { t } = useTranslation();
  const { recurrence_interval: interval, recurrence_end_date: endDate } = rule;
  const setInterval = (recurrence_interval: number) => onChange({ ...rule, recurrence_interval });
  const setEndDate = (date: string | null) => onChange({ ...rule, recurrence_end_date: date });
  const defaultEndDate = getDateInMonth(
    getMonthIndex(startDate) + DEFAULT_LENGTH_MONTHS[rule.recurrence],
    getDayOfMonth(startDate),
  );
  return (
    <Card>
      <Row
        title={formatFrequency(rule)}
        trailing={
          <>
            <IconButton
              variant="plain"
              icon="remove-circle-outline"
              label={t('calendar.shorterInterval')}
              isDisabled={interval <= 1}
              onPress={() => setInterval(interval - 1)}
            />
            <IconButton
              variant="plain"
              icon="add-circle-outline"
              label={t('calendar.longerInterval')}
              isDisabled={interval >= MAX_INTERVAL}
              onPress={() => setInterval(interval + 1)}
            />
          </>
        }
      />
      <SwitchRow
        label={t('calendar.hasEnd')}
        value={endDate !== null}
        onChange={(hasEnd) => setEndDate(hasEnd ? defaultEndDate : null)}
      />
      {endDate !== null && (
        <DateTimeRow
          mode="date"
          label={t('calendar.lastDay')}
          value={endDate}
          error={endDate < startDate ? t('calendar.errors.repeatEndBeforeStart') : undefined}
          onChange={setEndDate}
        />
      )}
    </Card>
  );
}
