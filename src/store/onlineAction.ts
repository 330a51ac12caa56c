import { useRef, useState } from 'react';

import { showToast } from './toast';

import { getErrorMessage } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { type LimitName, openSubscription } from '@/lib/tiers';

/** Opens the Subscription screen for a tier limit, and shows any other error's message. */
export function reportRequestError(error: unknown): void {
  if (hasErrorCode(error, 'tier_limit_exceeded')) openSubscription(error.body.limit as LimitName);
  else showToast(getErrorMessage(error));
}

/** For a button whose action needs a connection: runs once at a time, and reports a failure. */
export function useOnlineAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): { run(...args: Arguments): Promise<void>; isRunning: boolean } {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action(...args).catch(reportRequestError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}
