import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuggestionChips } from './SuggestionChips';
import { addItems, deleteSuggestion } from './mutations';
import { canEditItems } from './permissions';
import { type ParsedItem, parseQuickEntry } from './quickEntry';
import { findSuggestions, indexSuggestions } from './selectors';
import { type List, type ListItem, MAX_QUANTITY_LENGTH } from './types';

import { IconButton, Notice, TextInput } from '@/components';
import { foldText } from '@/lib/text';
import { MAX_TITLE_LENGTH } from '@/lib/validation';
import { useDraft } from '@/store/drafts';
import { useCurrentMember, useRecords, useTable } from '@/store/records';
import { showToast } from '@/store/toast';
import { createStyles, spacing } from '@/theme';

const MAX_PASTED_ITEM_COUNT = 200;

/** Another quantity counts as another item: somebody needs more. */
function isAlreadyOpen({ name, quantity }: ParsedItem, items: readonly ListItem[]): boolean {
  return items.some(
    (item) =>
      !item.checked &&
      (quantity === '' || quantity === item.quantity) &&
      item.name.toLowerCase() === name.toLowerCase(),
  );
}

export function ItemComposer({ list, items }: { list: List; items: readonly ListItem[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useDraft(`list/${list.id}`);
  const [errorMessage, setErrorMessage] = useState('');
  const isShopping = list.kind === 'shopping';

  const suggestionRecords = useRecords('item-suggestions');
  const lists = useTable('lists');
  const canEdit = canEditItems(useCurrentMember());
  const usableRecords = useMemo(() => {
    // A restricted list's items, such as presents, are suggested on no other list.
    const isUsable = (listId: string | null) =>
      listId === null || listId === list.id || lists.get(listId)?.is_family_visible;
    return suggestionRecords.filter(({ list_id }) => isUsable(list_id));
  }, [suggestionRecords, lists, list.id]);
  const suggestionIndex = useMemo(() => indexSuggestions(usableRecords), [usableRecords]);
  const listedNames = useMemo(() => new Set(items.map(({ name }) => foldText(name))), [items]);
  const typedItems = parseQuickEntry(text, { hasQuantities: isShopping });
  const [typedItem = { name: '', quantity: '' }] = typedItems;
  const suggestions =
    isShopping && typedItems.length <= 1
      ? findSuggestions(suggestionIndex, listedNames, typedItem.name)
      : [];

  function submitItems(newItems: ParsedItem[]): void {
    const hasLongText = newItems.some(
      ({ name, quantity }) =>
        [...name].length > MAX_TITLE_LENGTH || quantity.length > MAX_QUANTITY_LENGTH,
    );
    if (hasLongText) return setErrorMessage(t('lists.itemTooLong', { max: MAX_TITLE_LENGTH }));
    if (newItems.length > MAX_PASTED_ITEM_COUNT) {
      return setErrorMessage(t('lists.tooManyLines', { max: MAX_PASTED_ITEM_COUNT }));
    }
    const duplicates = newItems.filter((newItem) => isAlreadyOpen(newItem, items));
    addItems(
      list,
      newItems.filter((newItem) => !duplicates.includes(newItem)),
      suggestionIndex,
    );
    if (duplicates.length > 0) {
      showToast(t('lists.alreadyListed', { names: duplicates.map(({ name }) => name).join(', ') }));
    }
    setText('');
  }

  function handleDeleteSuggestion(name: string): void {
    const records = usableRecords.filter((record) => foldText(record.name) === foldText(name));
    deleteSuggestion(list, name, records);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorMessage('');
    // The input is multiline so that pasted lines survive. A typed return adds the item.
    if (newText === `${text}\n`) submitItems(typedItems);
  }

  return (
    <View>
      <View style={styles.above}>
        {errorMessage !== '' && <Notice color="error" message={errorMessage} />}
        {suggestions.length > 0 && (
          <SuggestionChips
            suggestions={suggestions}
            onAdd={(name) => submitItems([{ name, quantity: typedItem.quantity }])}
            onDelete={canEdit ? handleDeleteSuggestion : undefined}
          />
        )}
      </View>
      <View style={styles.bar}>
        <TextInput
          multiline

          label={t('lists.newItem')}
          placeholder={t(isShopping ? 'lists.shoppingPlaceholder' : 'lists.newItem')}
          value={text}
          onChangeText={handleChangeText}
          submitBehavior="submit"
          returnKeyType="done"
          onSubmitEditing={() => submitItems(typedItems)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          variant="filled"
          label={t('lists.addItem')}
          onPress={() => submitItems(typedItems)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  above: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: 22,
    backgroundColor: colors.background,
  },
}));
