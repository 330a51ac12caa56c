import { randomUUID } from 'expo-crypto';

import {
  countMinutesBetween,
  EARLY_WINDOW_MINUTES,
  findDose,
  getDosesOn,
  getScheduleTimes,
} from './doses';
import { describeLog, formatFamilyTime } from './format';
import type { Dose, DoseLog, HealthItem } from './types';

import { i18n } from '@/i18n';
import { getInstant, getWallClock } from '@/lib/calendarDates';
import { formatClockTime } from '@/lib/dates';
import type { Replica } from '@/lib/sync/Replica';
import { getTable } from '@/lib/sync/records';
import { askConfirmation } from '@/store/confirmation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { createRecord, deleteRecord } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';
import { showToast } from '@/store/toast';

function getDoseLabel({ item, time }: Dose): string {
  return `${item.name} · ${formatClockTime(time)}`;
}

function describeDoseLog(log: DoseLog, { item, date }: Dose, timeZone: string): string {
  const members = getTable(getActiveReplica().store.getState().tables, 'members');
  return describeLog(log, { item, members, timeZone, shownDate: date });
}

/** Queues this member's report of dose, unless they have already made one. */
export function reportDose(
  dose: Dose,
  timeZone: string,
  {
    replica = getActiveReplica(),
    takenAt = new Date(),
  }: { replica?: Replica; takenAt?: Date } = {},
): void {
  const storedLogs = findDose(replica.store.getState().tables, dose.item, dose)?.logs ?? [];
  if (storedLogs.some((log) => log.marked_by_id === replica.memberId)) return;

  const log = {
    id: randomUUID(),
    health_item_id: dose.item.id,
    scheduled_date: dose.date,
    // The server recognizes a duplicate by this time, which an edit of the schedule may have moved.
    scheduled_time: storedLogs[0]?.scheduled_time ?? `${dose.time}:00`,
    scheduled_at: getInstant(dose.date, dose.time, timeZone).toISOString(),
    taken_at: takenAt.toISOString(),
    marked_by_id: replica.memberId,
  };
  const options = { label: getDoseLabel(dose), replica };
  createRecord('dose-logs', log, options);
  // The mark is sent at once, not after Undo has expired: another parent may be about to give it.
  showToast(i18n.t('health.marked', { dose: options.label }), {
    onUndo: () => deleteRecord('dose-logs', log.id, options),
  });
}

/** The reason to ask before marking dose, or null when there is none. */
function getMarkWarning(dose: Dose, timeZone: string): string | null {
  const { tables } = getActiveReplica().store.getState();
  const unscheduledLog = getDosesOn(tables, dose.item, dose.date)
    .filter(({ time }) => !getScheduleTimes(dose.item).includes(time))
    .pop()?.logs[0];
  if (unscheduledLog) {
    return i18n.t('health.otherDoseWarning', {
      report: describeDoseLog(unscheduledLog, dose, timeZone),
    });
  }
  const isEarly =
    countMinutesBetween(getWallClock(new Date(), timeZone), dose) > EARLY_WINDOW_MINUTES;
  return isEarly ? i18n.t('health.earlyWarning', { time: formatFamilyTime(dose, timeZone) }) : null;
}

/** Asks first when the dose is early, or when that day has a dose outside the schedule. */
export async function markDose(dose: Dose, timeZone: string): Promise<void> {
  const message = getMarkWarning(dose, timeZone);
  const isConfirmed =
    message === null ||
    (await askConfirmation({
      title: i18n.t('health.markQuestion', { name: dose.item.name }),
      message,
      confirmLabel: i18n.t('health.markTaken'),
    }));
  if (isConfirmed) reportDose(dose, timeZone);
}

/** Asks first, because the dose then shows as due on every phone. */
export async function unmarkDose(dose: Dose, log: DoseLog, timeZone: string): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: i18n.t('health.unmarkQuestion'),
    message: `${getDoseLabel(dose)}\n${describeDoseLog(log, dose, timeZone)}`,
    confirmLabel: i18n.t('health.unmark'),
    isDestructive: true,
  });
  if (isConfirmed) deleteRecord('dose-logs', log.id, { label: getDoseLabel(dose) });
}

export function deleteHealthItem(item: HealthItem): void {
  deleteWithUndo('health-items', item.id, item.name);
}
