import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AISLE_EMOJIS, AISLES } from './aisles';
import { deleteItem, describeItem } from './mutations';
import { type ListItem, MAX_QUANTITY_LENGTH } from './types';

import {
  Card,
  Chip,
  ChipGroup,
  EditorScreen,
  FieldGroup,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { optionalText, requiredText } from '@/lib/validation';
import { updateRecord } from '@/store/mutations';
import { useRecord } from '@/store/records';

const schema = z.object({
  name: requiredText(),
  quantity: optionalText(MAX_QUANTITY_LENGTH),
  aisle: z.enum(AISLES),
});

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  // Kept as it was on opening, so that a sync neither resets the form nor counts as an edit.
  const [item] = useState(useRecord('list-items', route.params.itemId));
  return item ? <ItemEditor item={item} /> : <MissingRecordScreen />;
}

function ItemEditor({ item }: { item: ListItem }) {
  const { t } = useTranslation();
  const isShopping = useRecord('lists', item.list_id)?.kind === 'shopping';
  const form = useZodForm(schema, { name: item.name, quantity: item.quantity, aisle: item.aisle });
  return (
    <EditorScreen
      title={t('lists.editItem')}
      form={form}
      onSave={(values) => updateRecord('list-items', item, values, { label: describeItem(values) })}
      deleteAction={{ label: t('lists.deleteItem'), onDelete: () => deleteItem(item) }}
    >
      <Card>
        <TextField control={form.control} name="name" label={t('lists.itemName')} isTitle />
        <TextField
          control={form.control}
          name="quantity"
          icon="scale-outline"
          label={t('lists.quantity')}
          placeholder="500 g"
          autoCapitalize="none"
        />
      </Card>
      {isShopping && (
        <Card>
          <FieldGroup label={t('lists.aisle')} hint={t('lists.aisleHint')}>
            <Controller
              control={form.control}
              name="aisle"
              render={({ field }) => (
                <ChipGroup>
                  {AISLES.map((aisle) => (
                    <Chip
                      key={aisle}
                      color="lists"
                      emoji={AISLE_EMOJIS[aisle]}
                      label={t(`lists.aisles.${aisle}`)}
                      isSelected={aisle === field.value}
                      onPress={() => field.onChange(aisle)}
                    />
                  ))}
                </ChipGroup>
              )}
            />
          </FieldGroup>
        </Card>
      )}
    </EditorScreen>
  );
}
