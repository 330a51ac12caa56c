export { type Consequence, DeletionForm } from './DeletionForm';
export { FamilySwitcher } from './FamilySwitcher';
export { TransferOwnershipSheet } from './TransferOwnershipSheet';
export { requiresTransfer } from './selectors';
export { useMemberships, useOpenMembership } from './useMemberships';
export { MAX_DISPLAY_NAME_LENGTH } from './types';
