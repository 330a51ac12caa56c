import type { Schemas } from '@/lib/api/types';

export type Notification = Schemas['Notification'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type Category = Notification['category'];
