import { StyleSheet, View } from 'react-native';

import { useSubjects } from './hooks';
import { suggestSubjects } from './subjects';

import { Chip, ChipGroup } from '@/components';
import { foldText } from '@/lib/text';
import { spacing } from '@/theme';

interface SubjectChipsProps {
  childId: string;
  /** The text in the subject field. */
  value: string;
  onSelect(subject: string): void;
}

/** The subjects that the child already has, under a subject field. */
export function SubjectChips({ childId, value, onSelect }: SubjectChipsProps) {
  const suggestions = suggestSubjects(useSubjects(childId), value);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.container}>
      <ChipGroup>
        {suggestions.map(({ name, accent }) => (
          <Chip
            key={name}
            label={name}
            color={accent}
            isSelected={foldText(name) === foldText(value)}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
