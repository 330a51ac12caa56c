import type { RecordOf } from '@/lib/sync/records';

export type Reward = RecordOf<'rewards'>;
export type Redemption = RecordOf<'redemptions'>;
export type PointTransaction = RecordOf<'point-transactions'>;

export const MAX_POINTS = 1000;
