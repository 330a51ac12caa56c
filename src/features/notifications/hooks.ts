import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { countUnread } from './selectors';

import { useRecords } from '@/store/records';

let focusedRefId: string | undefined;

export function isPushSuppressed(refId: string): boolean {
  return refId === focusedRefId;
}

/** Shows no banner for pushes about refId while the calling screen is focused. */
export function useSuppressPush(refId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      focusedRefId = refId;
      return () => {
        if (focusedRefId === refId) focusedRefId = undefined;
      };
    }, [refId]),
  );
}

export function useUnreadCount(): number {
  const notifications = useRecords('notifications');
  return useMemo(() => countUnread(notifications), [notifications]);
}
