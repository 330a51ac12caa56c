import type { TFunction } from 'i18next';

import type { LocalReminderSource } from './types';

import { getRecords, getTable, type Tables } from '@/lib/sync/records';
import type { LocalReminder } from '@/platform/interfaces/push';

export interface FamilySnapshot {
  familyId: string;
  memberId: string;
  tables: Tables;
}

interface CachedResult {
  inputs: unknown[];
  reminders: LocalReminder[];
}

/** Runs the sources over a family's records, and reuses a result while its tables are unchanged. */
export class ReminderPlanner {
  private readonly results = new Map<string, CachedResult>();

  constructor(private readonly sources: readonly LocalReminderSource[]) {}

  /** Call when the time, the time zone or the language may have changed. */
  clearCache(): void {
    this.results.clear();
  }

  /** Leaves out the categories that the member has turned off. */
  getReminders({ familyId, memberId, tables }: FamilySnapshot, now: Date, t: TFunction) {
    const family = getTable(tables, 'families').get(familyId);
    const member = getTable(tables, 'members').get(memberId);
    if (!family || !member) return [];
    const settings = getRecords(tables, 'notification-settings').at(0);

    return this.sources
      .flatMap((source, sourceIndex) => {
        const cacheKey = `${memberId}/${sourceIndex}`;
        const inputs = [family, tables.members, ...source.collections.map((name) => tables[name])];
        const cached = this.results.get(cacheKey);
        if (cached?.inputs.every((input, index) => input === inputs[index])) {
          return cached.reminders;
        }
        const reminders = source
          .getReminders({ tables, family, member, now, t })
          .map((reminder) => ({ ...reminder, id: `${familyId}/${reminder.key}`, familyId }));
        this.results.set(cacheKey, { inputs, reminders });
        return reminders;
      })
      .filter(({ category }) => settings?.[`${category}_enabled`] !== false);
  }
}
