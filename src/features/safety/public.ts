export { ChildSafetyActions } from './ChildSafetyActions';
export { PickupRequestsCard } from './PickupRequestsCard';
