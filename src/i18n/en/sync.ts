export const sync = {
  pending: 'Pending sync',
  offline: 'You’re offline. Changes will sync later.',
  offlineWithChanges_one: 'You’re offline. {{count}} change will sync later.',
  offlineWithChanges_other: 'You’re offline. {{count}} changes will sync later.',
  failedCount_one: '{{count}} change couldn’t be saved.',
  failedCount_other: '{{count}} changes couldn’t be saved.',
  review: 'Review',
  failedTitle: 'Couldn’t save',
  failedMessage:
    'Your family can’t see these changes. They stay on this phone until you retry or discard them.',
  allSaved: 'Nothing left to review',
  discardTitle: 'Discard this change for good?',
  expired: 'This change waited three months. Check that it’s still needed, then retry.',
  storageFailed: 'Couldn’t save on this phone. Free up some space.',
  membershipEnded: 'You’re no longer in that family, so it was removed from this phone.',
};
