import { useState } from 'react';

import { offerLocationSettings } from './device';
import type { ShareOutcome } from './requests';

import { i18n } from '@/i18n';
import { getErrorMessage } from '@/lib/api/client';
import { playHaptic } from '@/lib/haptics';
import { useOnlineAction } from '@/store/onlineAction';
import { showToast } from '@/store/toast';

export interface SendFailure {
  message: string;
  retry(): void;
}

/** Runs one of a child's requests at a time. A failure stays on screen until the next attempt. */
export function useSender<Name extends string>() {
  const [activeName, setActiveName] = useState<Name | null>(null);
  const [failedRequest, setFailedRequest] = useState<{
    name: Name;
    request(): Promise<ShareOutcome | void>;
    message: string;
  } | null>(null);

  const { run: send } = useOnlineAction(
    async (name: Name, request: () => Promise<ShareOutcome | void>) => {
      setActiveName(name);
      setFailedRequest(null);
      try {
        const outcome = await request();
        if (outcome) announceOutcome(outcome);
        if (outcome === 'noPosition') {
          setFailedRequest({ name, request, message: i18n.t('safety.noPosition') });
        }
      } catch (error) {
        setFailedRequest({ name, request, message: getErrorMessage(error) });
      }
      setActiveName(null);
    },
  );

  const failure: SendFailure | null = failedRequest && {
    message: failedRequest.message,
    retry: () => void send(failedRequest.name, failedRequest.request),
  };
  return { send, activeName, failure };
}

export function confirmSent(message: string): void {
  void playHaptic('success');
  showToast(message);
}

export function offerSettingsAfterDenial(): void {
  void offerLocationSettings({
    title: i18n.t('safety.deniedTitle'),
    message: i18n.t('safety.deniedMessage'),
  });
}

function announceOutcome(outcome: ShareOutcome): void {
  if (outcome === 'shared') confirmSent(i18n.t('safety.sharedToast'));
  if (outcome === 'denied') offerSettingsAfterDenial();
}
