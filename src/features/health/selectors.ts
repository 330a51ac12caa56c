import type { HealthItem, HealthItemType } from './types';

import { compareStrings, foldText } from '@/lib/text';

function isPast({ type, date, end_date }: HealthItem, today: string): boolean {
  const lastDate = type === 'appointment' ? date : type === 'medication' ? end_date : null;
  return lastDate !== null && lastDate < today;
}

function compareByName(first: HealthItem, second: HealthItem): number {
  return compareStrings(foldText(first.name), foldText(second.name));
}

function compareByDate(first: HealthItem, second: HealthItem): number {
  const getSortKey = (item: HealthItem) => `${item.end_date ?? item.date ?? ''} ${item.time ?? ''}`;
  return compareStrings(getSortKey(first), getSortKey(second));
}

function compareByLatestDate(first: HealthItem, second: HealthItem): number {
  return compareByDate(second, first);
}

const CURRENT_ITEM_COMPARATORS = {
  allergy: compareByName,
  medication: compareByName,
  vaccination: compareByLatestDate,
  appointment: compareByDate,
};

/** One member's sub-list. past holds ended medications and past appointments, latest first. */
export function groupItems(
  allItems: readonly HealthItem[],
  { memberId, type, today }: { memberId: string; type: HealthItemType; today: string },
): { current: HealthItem[]; past: HealthItem[] } {
  const items = allItems.filter((item) => item.member_id === memberId && item.type === type);
  return {
    current: items.filter((item) => !isPast(item, today)).sort(CURRENT_ITEM_COMPARATORS[type]),
    past: items.filter((item) => isPast(item, today)).sort(compareByLatestDate),
  };
}

/** The records that count toward the tier limit. */
export function countLimitedItems(items: readonly HealthItem[]): number {
  return items.filter(({ type }) => type !== 'allergy').length;
}
