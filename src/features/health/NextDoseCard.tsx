import { NextDoseRow } from './DoseRow';
import { useHealthTables, useNextDose } from './hooks';
import { findTomorrowsDose } from './tomorrowsDose';

import { Card } from '@/components';
import { useFamilyClock } from '@/store/familyClock';

/** The next dose, or tomorrow's first once none is left. That one is too early to be marked. */
export function NextDoseCard() {
  const tables = useHealthTables();
  const { today } = useFamilyClock();
  const pendingDose = useNextDose();
  const dose = pendingDose ?? findTomorrowsDose(tables, today);
  if (!dose) return null;
  return (
    <Card>
      <NextDoseRow dose={dose} hasMarkButton={pendingDose !== null} />
    </Card>
  );
}
