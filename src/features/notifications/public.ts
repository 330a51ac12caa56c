export { useSuppressPush, useUnreadCount } from './hooks';
export { NotificationPermissionNotice } from './NotificationPermissionNotice';
export { NotificationRow } from './NotificationRow';
export { ensureNotificationPermission } from './permission';
export { selectUnreadNotifications } from './selectors';
