import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components';
import { createStyles } from '@/theme';

/** Replaces a screen that threw. The queue lives outside React, so no write is lost. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="construct-outline"
        color="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.crashAction'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
