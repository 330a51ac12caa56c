import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOptedIn } from './analytics';

import { SwitchRow } from '@/components';
import { callApi } from '@/lib/api/client';
import { refreshMe } from '@/lib/session';
import { useOnlineAction } from '@/store/onlineAction';

export function AnalyticsSwitch() {
  const { t } = useTranslation();
  const isOptedIn = useIsOptedIn();
  const [requestedValue, setRequestedValue] = useState(false);
  const update = useOnlineAction(async (value: boolean) => {
    setRequestedValue(value);
    await callApi('patch', '/api/v1/me', { body: { analytics_opt_in: value } });
    await refreshMe();
  });
  return (
    <SwitchRow
      icon="stats-chart-outline"
      label={t('settings.analytics')}
      detail={t('settings.analyticsDetail')}
      value={update.isRunning ? requestedValue : isOptedIn}
      onChange={update.run}
    />
  );
}
