import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { getErrorMessage } from '@/lib/api/client';
import { type ColorName, radius, spacing, useTheme } from '@/theme';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, color = 'primary', title, message, action }: EmptyStateProps) {
  const { tints } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tints[color] }]}>
        <Icon name={icon} color={color} size={40} />
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text variant="detail" color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      color="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  circle: {
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
