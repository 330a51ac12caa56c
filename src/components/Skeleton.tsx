import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

import { createStyles, radius, spacing } from '@/theme';

/** Placeholder rows for a first load. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.circle]} />
            <View style={[styles.shape, styles.line, { width: index % 2 ? '45%' : '65%' }]} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  shape: { backgroundColor: colors.border, borderRadius: radius.round },
  circle: { width: 32, height: 32 },
  line: { height: 14 },
}));
