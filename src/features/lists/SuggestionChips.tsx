import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemSuggestion } from './types';

import { Card, Chip, ChipScroller, IconButton, Row, Sheet } from '@/components';

interface SuggestionChipsProps {
  suggestions: readonly ItemSuggestion[];
  onAdd(name: string): void;
  /** Undefined for a role that cannot delete suggestions. */
  onDelete?(name: string): void;
}

/** Earlier items, one tap away. The last chip, or a long press, opens a sheet for deleting them. */
export function SuggestionChips({ suggestions, onAdd, onDelete }: SuggestionChipsProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = onDelete && (() => setIsEditing(true));
  return (
    <>
      <ChipScroller>
        {suggestions.map(({ id, name }) => (
          <Chip
            key={id}
            icon="add"
            label={name}
            accessibilityLabel={t('lists.addNamed', { name })}
            onPress={() => onAdd(name)}
            onLongPress={openSheet}
          />
        ))}
        {openSheet && (
          <Chip
            icon="create-outline"
            label={t('common.edit')}
            accessibilityLabel={t('lists.editSuggestions')}
            onPress={openSheet}
          />
        )}
      </ChipScroller>
      {isEditing && onDelete && (
        <Sheet title={t('lists.editSuggestions')} onClose={() => setIsEditing(false)}>
          <Card>
            {suggestions.map(({ id, name }) => (
              <Row
                key={id}
                title={name}
                trailingControl={
                  <IconButton
                    variant="plain"
                    icon="trash-outline"
                    label={t('lists.deleteSuggestion', { name })}
                    onPress={() => onDelete(name)}
                  />
                }
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
