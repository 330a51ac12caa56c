import { randomUUID } from 'expo-crypto';

import { chooseAisle } from './aisles';
import type { ParsedItem } from './quickEntry';
import type { ItemSuggestion, List, ListItem } from './types';

import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/details';
import { deleteEffect, updateEffect } from '@/lib/sync/mutation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { createRecord, enqueueMutation } from '@/store/mutations';
import { usePreferences } from '@/store/preferences';
import { getActiveReplica } from '@/store/session';
import { showToast } from '@/store/toast';

const UNCHECKED = { checked: false, checked_by_id: null };

/** The server lets an uncheck yield to another phone's check that this phone has not seen. */
function getUncheckBody() {
  return {
    device_id: usePreferences.getState().deviceId,
    seen_revision: getActiveReplica().store.getState().revision,
  };
}

export function describeItem({ name, quantity }: ParsedItem): string {
  return joinDetails(name, quantity);
}

export function addItems(
  list: List,
  items: ParsedItem[],
  suggestions: ReadonlyMap<string, ItemSuggestion>,
): void {
  // Microseconds leave room for the pasted lines of one millisecond.
  const firstPosition = Date.now() * 1000;
  items.forEach((item, index) => {
    const record = {
      ...item,
      ...UNCHECKED,
      id: randomUUID(),
      list_id: list.id,
      aisle: list.kind === 'shopping' ? chooseAisle(item.name, suggestions) : 'other',
      position: firstPosition + index,
    };
    createRecord('list-items', record, { label: describeItem(item) });
  });
}

function uncheckItem(item: ListItem): void {
  enqueueMutation({
    route: 'list-items/{id}/uncheck',
    id: item.id,
    body: getUncheckBody(),
    effects: [updateEffect('list-items', item.id, UNCHECKED)],
    label: item.name,
    ignoresNotFound: true,
  });
}

function checkItem(item: ListItem): void {
  const checked_by_id = getActiveReplica().memberId;
  enqueueMutation({
    route: 'list-items/{id}/check',
    id: item.id,
    body: { device_id: usePreferences.getState().deviceId },
    effects: [updateEffect('list-items', item.id, { checked: true, checked_by_id })],
    label: item.name,
    ignoresNotFound: true,
  });
  showToast(i18n.t('lists.checkedItem', { name: item.name }), { onUndo: () => uncheckItem(item) });
}

export function toggleItem(item: ListItem): void {
  if (item.checked) uncheckItem(item);
  else checkItem(item);
}

export function deleteItem(item: ListItem): void {
  deleteWithUndo('list-items', item.id, item.name);
}

export function deleteList(list: List): void {
  deleteWithUndo('lists', list.id, list.title);
}

/** records are the suggestions of name, one for each list that it was on. */
export function deleteSuggestion(list: List, name: string, records: ItemSuggestion[]): void {
  enqueueMutation({
    route: 'lists/{id}/delete-suggestions',
    id: list.id,
    body: { suggestion_ids: records.map(({ id }) => id) },
    effects: records.map(({ id }) => deleteEffect('item-suggestions', id)),
    label: i18n.t('lists.deleteSuggestion', { name }),
    undoMessage: i18n.t('lists.suggestionDeleted', { name }),
    ignoresNotFound: true,
  });
}

export function clearCheckedItems(list: List, checkedItems: readonly ListItem[]): void {
  enqueueMutation({
    route: 'lists/{id}/clear-checked',
    id: list.id,
    body: { item_ids: checkedItems.map(({ id }) => id) },
    effects: checkedItems.map(({ id }) => deleteEffect('list-items', id)),
    label: `${list.title}: ${i18n.t('lists.clearChecked')}`,
    undoMessage: i18n.t('lists.cleared', { count: checkedItems.length }),
    ignoresNotFound: true,
  });
}

export function resetList(list: List, checkedItems: readonly ListItem[]): void {
  enqueueMutation({
    route: 'lists/{id}/reset',
    id: list.id,
    body: getUncheckBody(),
    effects: checkedItems.map(({ id }) => updateEffect('list-items', id, UNCHECKED)),
    label: `${list.title}: ${i18n.t('lists.reset')}`,
    undoMessage: i18n.t('lists.wasReset'),
    ignoresNotFound: true,
  });
}
