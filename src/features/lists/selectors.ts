import { AISLES } from './aisles';
import type { Aisle, ItemSuggestion, List, ListItem } from './types';

import { compareStrings, foldText } from '@/lib/text';
import { compareTimestamps } from '@/lib/timestamps';

const MAX_SHOWN_SUGGESTION_COUNT = 12;

export interface ItemGroup {
  key: Aisle | 'open' | 'checked';
  items: ListItem[];
}

export function getListItems(items: readonly ListItem[], listId: string): ListItem[] {
  return items
    .filter((item) => item.list_id === listId)
    .sort(
      (first, second) => first.position - second.position || compareStrings(first.id, second.id),
    );
}

/** Open items, by aisle on a shopping list, and then the checked ones. */
export function groupItems(list: List, items: readonly ListItem[]): ItemGroup[] {
  const openItems = items.filter((item) => !item.checked);
  const openGroups: ItemGroup[] =
    list.kind === 'shopping'
      ? AISLES.map((key) => ({ key, items: openItems.filter((item) => item.aisle === key) }))
      : [{ key: 'open', items: openItems }];
  return [...openGroups, { key: 'checked', items: items.filter((item) => item.checked) }];
}

/** Merges the lists' suggestions by folded name: the latest aisle and the total use count. */
export function indexSuggestions(
  suggestions: readonly ItemSuggestion[],
): Map<string, ItemSuggestion> {
  const index = new Map<string, ItemSuggestion>();
  const oldestFirst = [...suggestions].sort((first, second) =>
    compareTimestamps(first.last_used_at, second.last_used_at),
  );
  for (const suggestion of oldestFirst) {
    const key = foldText(suggestion.name);
    const use_count = suggestion.use_count + (index.get(key)?.use_count ?? 0);
    index.set(key, { ...suggestion, use_count });
  }
  return index;
}

/** The most used earlier items that match the typed name and are not on the list. */
export function findSuggestions(
  index: ReadonlyMap<string, ItemSuggestion>,
  listedNames: ReadonlySet<string>,
  typedName: string,
): ItemSuggestion[] {
  const query = foldText(typedName);
  return [...index]
    .filter(([key]) => !listedNames.has(key) && ` ${key}`.includes(` ${query}`))
    .map(([, suggestion]) => suggestion)
    .reverse()
    .sort((first, second) => second.use_count - first.use_count)
    .slice(0, MAX_SHOWN_SUGGESTION_COUNT);
}
