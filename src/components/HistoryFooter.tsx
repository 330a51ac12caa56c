import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';

import { getErrorMessage } from '@/lib/api/client';
import type { HistoryPager } from '@/store/history';

/** The end of a list whose older records are paged in by useHistory. */
export function HistoryFooter({ pager }: { pager: HistoryPager }) {
  const { t } = useTranslation();
  if (pager.error) {
    const action = { label: t('common.retry'), onPress: pager.loadMore };
    return (
      <Notice icon="cloud-offline-outline" message={getErrorMessage(pager.error)} action={action} />
    );
  }
  if (!pager.hasMore) return null;
  return (
    <Button
      variant="plain"
      label={t('common.showOlder')}
      isLoading={pager.isLoading}
      onPress={pager.loadMore}
    />
  );
}
