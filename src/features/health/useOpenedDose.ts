import { useEffect, useState } from 'react';

import { resolveDose } from './doses';
import { useHealthTables } from './hooks';
import { reportDose } from './mutations';
import type { Dose } from './types';

import type { ScreenParams } from '@/lib/navigation';
import type { Replica } from '@/lib/sync/Replica';
import { getTable } from '@/lib/sync/records';
import { useConnection } from '@/store/connection';
import { useFamily, useReplica } from '@/store/records';

export const PULL_TIMEOUT_MS = 3000;

type DoseParams = ScreenParams['Dose'];

interface PullResult {
  params: DoseParams;
  openedAt: Date;
  isCurrent: boolean;
}

/** Resolves to true when the cache is current, and to false offline or after PULL_TIMEOUT_MS. */
function pullWithTimeout(replica: Replica): Promise<boolean> {
  if (!useConnection.getState().isConnected) return Promise.resolve(false);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), PULL_TIMEOUT_MS);
    void replica.pull().then(() => {
      clearTimeout(timer);
      resolve(!replica.store.getState().pullError);
    });
  });
}

/** With params.marksTaken, records the dose unless the pull shows that somebody already did. */
async function pullAndMark(replica: Replica, params: DoseParams): Promise<PullResult> {
  const openedAt = new Date();
  const isCurrent = await pullWithTimeout(replica);
  const { tables } = replica.store.getState();
  const timeZone = getTable(tables, 'families').get(replica.familyId)?.time_zone;
  if (params.marksTaken && timeZone) {
    const dose = resolveDose(tables, params, timeZone, openedAt);
    if (dose?.logs.length === 0) reportDose(dose, timeZone, { replica, takenAt: openedAt });
  }
  return { params, openedAt, isCurrent };
}

/** The dose that a reminder or a row names. A closed phone may remind of one that was given. */
export function useOpenedDose(params: DoseParams): {
  dose: Dose | undefined;
  status: 'pulling' | 'current' | 'stale';
} {
  const replica = useReplica();
  const timeZone = useFamily().time_zone;
  const tables = useHealthTables();
  const [latestResult, setResult] = useState<PullResult>();

  // No cleanup: leaving the screen during the pull must not lose a Mark Taken.
  useEffect(() => void pullAndMark(replica, params).then(setResult), [replica, params]);

  const result = latestResult?.params === params ? latestResult : undefined;
  return {
    dose: resolveDose(tables, params, timeZone, result?.openedAt ?? new Date()),
    status: !result ? 'pulling' : result.isCurrent ? 'current' : 'stale',
  };
}
