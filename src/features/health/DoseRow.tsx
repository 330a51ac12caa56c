import { useTranslation } from 'react-i18next';

import { describeLog, formatPhoneTime } from './format';
import { markDose, unmarkDose } from './mutations';
import type { Dose, WallClock } from './types';

import { Button, Checkbox, IconTile, Row, Text } from '@/components';
import { getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatRelativeDay } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { playHaptic } from '@/lib/haptics';
import { openDestination } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useCurrentMember, useFamily, useRecord, useTable } from '@/store/records';

function openDose({ item, date, time }: Dose): void {
  openDestination({ name: 'Dose', params: { itemId: item.id, date, time } });
}

/** "Yesterday" or "Tomorrow" for a dose across midnight, and null for one of today. */
function formatOtherDay({ date }: Dose, today: string): string | null {
  return date === today ? null : formatRelativeDay(toLocalDate(date), toLocalDate(today));
}

function MarkTakenButton({ dose }: { dose: Dose }) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const label = t('health.markTaken');

  function handlePress(): void {
    void playHaptic('check');
    void markDose(dose, timeZone);
  }

  return (
    <Button
      isCompact
      label={label}
      accessibilityLabel={`${label}, ${dose.item.name}, ${formatClockTime(dose.time)}`}
      onPress={handlePress}
    />
  );
}

interface DoseRowProps {
  dose: Dose;
  /** The family's current date and time. */
  clock: WallClock;
  hasMarkButton?: boolean;
  /** Under a heading that already names the medication and the day. */
  isInHistory?: boolean;
}

export function DoseRow({ dose, clock, hasMarkButton, isInHistory }: DoseRowProps) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const member = useCurrentMember();
  const members = useTable('members');
  const { item, date, time, logs } = dose;
  const ownLog = logs.find((log) => log.marked_by_id === member.id);
  const removableLog = ownLog ?? (isParent(member) ? logs[0] : undefined);
  const fullTitle = `${formatClockTime(time)} · ${item.name}`;
  const isPast = `${date} ${time}` < `${clock.date} ${clock.time}`;

  function describeState(): string {
    if (logs.length === 0) {
      return isPast && !hasMarkButton ? t('health.notRecorded') : item.details;
    }
    return logs
      .map((log) => describeLog(log, { item, members, timeZone, shownDate: date }))
      .join('\n');
  }

  function handleToggle(): void {
    if (removableLog) void unmarkDose(dose, removableLog, timeZone);
    else void markDose(dose, timeZone);
  }

  return (
    <Row
      title={isInHistory ? formatClockTime(time) : fullTitle}
      detail={joinDetails(
        !isInHistory && formatOtherDay(dose, clock.date),
        formatPhoneTime(dose, timeZone),
        describeState(),
      )}
      recordId={ownLog?.id}
      leadingControl={
        <Checkbox
          label={fullTitle}
          color="health"
          isChecked={logs.length > 0}
          isDisabled={logs.length > 0 && !removableLog}
          onChange={handleToggle}
        />
      }
      trailingControl={hasMarkButton && <MarkTakenButton dose={dose} />}
      onPress={() => openDose(dose)}
    >
      {logs.length > 1 && (
        <Text variant="label" color="error">
          {t('health.markedTwice')}
        </Text>
      )}
    </Row>
  );
}

/** An unrecorded dose with its member, for a Card outside the Health screen. */
export function NextDoseRow({ dose, hasMarkButton }: Pick<DoseRowProps, 'dose' | 'hasMarkButton'>) {
  const timeZone = useFamily().time_zone;
  const member = useRecord('members', dose.item.member_id);
  return (
    <Row
      title={`${dose.item.name} · ${formatClockTime(dose.time)}`}
      detail={joinDetails(
        member?.display_name,
        formatOtherDay(dose, getWallClock(new Date(), timeZone).date),
        formatPhoneTime(dose, timeZone),
        dose.item.details,
      )}
      leading={<IconTile name="medkit" color="health" />}
      hasChevron={!hasMarkButton}
      trailingControl={hasMarkButton && <MarkTakenButton dose={dose} />}
      onPress={() => openDose(dose)}
    />
  );
}
