export { type Consequence, DeletionForm } from './DeletionForm';
export { FamilySwitcher } from './FamilySwitcher';
export { TransferOwnershipSheet } from './TransferOwnershipSheet';
export { isOwner } from './roles';
export { requiresTransfer } from './selectors';
export { useMemberships, useOpenMembership } from './useMemberships';
