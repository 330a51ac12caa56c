import { type ReactElement, useContext, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ReplicaContext } from '@/store/records';
import { useTheme } from '@/theme';

/** A refresh control that syncs the open family. Undefined when there is none. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const replica = useContext(ReplicaContext);
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!replica) return undefined;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await replica?.synchronize();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
