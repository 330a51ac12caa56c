import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller, TextField } from '@/components';
import { spacing } from '@/theme';

const DEFAULT_PRESETS = [0, 5, 10, 20, 50];

interface PointsFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  presets?: readonly number[];
}

/** A number field for a Card, with common amounts one tap away. */
export function PointsField<Values extends FieldValues>({
  presets = DEFAULT_PRESETS,
  ...fieldProps
}: PointsFieldProps<Values>) {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <View>
      <TextField {...fieldProps} icon="star-outline" keyboardType="number-pad" selectTextOnFocus />
      <View style={styles.presets}>
        <ChipScroller>
          {presets.map((count) => (
            <Chip
              key={count}
              label={String(count)}
              accessibilityLabel={t('rewards.points', { count })}
              color="rewards"
              isSelected={field.value === String(count)}
              onPress={() => field.onChange(String(count))}
            />
          ))}
        </ChipScroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
