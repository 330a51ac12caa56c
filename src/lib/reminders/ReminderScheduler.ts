import { type FamilySnapshot, ReminderPlanner } from './ReminderPlanner';
import { MAX_PENDING_COUNT, selectReminders } from './selection';
import type { LocalReminderSource } from './types';

import { i18n } from '@/i18n';
import type { LocalReminder, Push } from '@/platform/interfaces/push';

/** Lets a tap finish rendering first, and merges a burst of changes into one pass. */
export const RECONCILE_DELAY_MS = 300;
/** Without exact alarms, Android delivers a reminder up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

export interface SchedulerOptions {
  push: Push;
  sources: readonly LocalReminderSource[];
  /** Every family of the user. hasRecords is false while a family waits for its first sync. */
  getFamilies(): (FamilySnapshot & { hasRecords: boolean })[];
  /** Called when there is something to schedule. Nothing is scheduled unless it gives true. */
  checkPermission(): Promise<boolean>;
  onError(error: unknown): void;
}

function isAwaitingDelivery({ trigger }: LocalReminder, now: number): boolean {
  if (trigger.type !== 'date') return false;
  return trigger.timestamp <= now && now - trigger.timestamp < MAX_DELIVERY_DELAY_MS;
}

/** Makes the phone's pending reminders match those that the records call for. */
export class ReminderScheduler {
  private readonly planner: ReminderPlanner;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastPass: Promise<void> = Promise.resolve();
  private isStopped = false;
  /** The selection that the phone is known to hold. Null makes the next pass ask the phone. */
  private appliedJson: string | null = null;
  // Android drops the alarms of a force-stopped app but still lists them, so a start resets all.
  private replacesAll = true;

  constructor(private readonly options: SchedulerOptions) {
    this.planner = new ReminderPlanner(options.sources);
  }

  /** Call after any change to the records. */
  requestPass(): void {
    if (this.isStopped) return;
    this.timer ??= setTimeout(() => void this.flush(), RECONCILE_DELAY_MS);
  }

  /** Starts a requested pass without its delay, and resolves when all passes are done. */
  flush(): Promise<void> {
    if (this.timer === undefined) return this.lastPass;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.lastPass = this.lastPass.then(() => this.runPass()).catch(this.handleError);
    return this.lastPass;
  }

  /** Runs every source again. With replacesAll, unchanged reminders are scheduled again too. */
  requestFullPass({ replacesAll = false } = {}): void {
    this.planner.clearCache();
    this.appliedJson = null;
    this.replacesAll ||= replacesAll;
    this.requestPass();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private readonly handleError = (error: unknown): void => {
    this.appliedJson = null;
    this.options.onError(error);
  };

  private async runPass(): Promise<void> {
    if (this.isStopped) return;
    const { push, getFamilies, checkPermission } = this.options;
    const now = new Date();
    const families = getFamilies();
    const selection = selectReminders(
      families.flatMap((family) => this.planner.getReminders(family, now, i18n.t)),
      now.getTime(),
    );
    const hasRecordsByFamilyId = new Map(families.map((item) => [item.familyId, item.hasRecords]));
    const selectionJson = JSON.stringify([selection, [...hasRecordsByFamilyId]]);
    if (selectionJson === this.appliedJson) return;
    this.appliedJson = selectionJson;

    const isAllowed = selection.length > 0 && (await checkPermission());
    const pending = await push.getScheduled();
    const selectedIds = new Set(selection.map(({ id }) => id));
    const retained = pending.filter((reminder) => {
      const hasRecords = hasRecordsByFamilyId.get(reminder.familyId);
      if (hasRecords === undefined || selectedIds.has(reminder.id)) return false;
      return !hasRecords || isAwaitingDelivery(reminder, Date.now());
    });
    // Selected again, because the permission prompt may have been open for a while.
    const expected = selectReminders(selection, Date.now(), MAX_PENDING_COUNT - retained.length);

    const keptIds = new Set([...retained, ...expected].map(({ id }) => id));
    for (const { id } of pending) if (!keptIds.has(id)) await push.cancel(id);
    if (isAllowed) await this.scheduleChanged(expected, pending);
  }

  private async scheduleChanged(expected: LocalReminder[], pending: LocalReminder[]) {
    const unchanged = new Set(this.replacesAll ? [] : pending.map((item) => JSON.stringify(item)));
    this.replacesAll = false;
    for (const reminder of expected) {
      if (this.isStopped) return;
      if (unchanged.has(JSON.stringify(reminder))) continue;
      // One refused reminder must not cost the later ones.
      await this.options.push.schedule(reminder).catch(this.handleError);
    }
  }
}
