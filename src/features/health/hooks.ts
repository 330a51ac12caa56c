import { useMemo } from 'react';

import { type CurrentDose, getNextDose } from './doses';
import { countLimitedItems } from './selectors';
import type { HealthItemType } from './types';

import { openDestination } from '@/lib/navigation';
import type { Tables } from '@/lib/sync/records';
import { ensureCapacity } from '@/lib/tiers';
import { useFamilyClock } from '@/store/familyClock';
import { useFamily, useRecords, useTable } from '@/store/records';

/** The tables that doses derive from. Other collections' changes cause no render. */
export function useHealthTables(): Tables {
  const items = useTable('health-items');
  const logs = useTable('dose-logs');
  return useMemo(() => ({ 'health-items': items, 'dose-logs': logs }), [items, logs]);
}

export function useNextDose(): CurrentDose | null {
  const tables = useHealthTables();
  const { now, timeZone } = useFamilyClock();
  return useMemo(() => getNextDose(tables, timeZone, now), [tables, timeZone, now]);
}

/** Returns a function that opens the editor, or the Subscription screen when the tier lacks type. */
export function useAddItem(memberId: string): (type: HealthItemType) => void {
  const family = useFamily();
  const items = useRecords('health-items');
  return (type) => {
    if (type === 'allergy' || ensureCapacity(family, 'health_records', countLimitedItems(items))) {
      openDestination({ name: 'HealthItemEditor', params: { memberId, type } });
    }
  };
}
