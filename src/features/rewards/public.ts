export { DecisionButtons } from './DecisionButtons';
export { buildTransactionEffects } from './mutations';
export { PointsBadge } from './PointsBadge';
export { PointsField } from './PointsField';
export { RedemptionRow } from './RedemptionRow';
export {
  canEarnPoints,
  findNextReward,
  getEarningMembers,
  getPendingRedemptions,
} from './selectors';
export { MAX_POINTS, type Redemption } from './types';
export { useOlderRecords } from './useOlderRecords';
