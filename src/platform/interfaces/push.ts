import type { Schemas } from '@/lib/api/types';
import type { Reminder } from '@/lib/reminders/types';

export type NotificationCategory = Schemas['Notification']['category'];
export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type DeviceToken = Schemas['DeviceRequest'];

export interface LocalReminder extends Reminder {
  /** Unique across families. Scheduling the same id again replaces the reminder. */
  id: string;
  familyId: string;
}

/** The data of a push from the server: ids only. */
export interface RemotePush {
  family_id: string;
  type: string;
  category: NotificationCategory;
  ref_id: string;
}

export type PushMessage =
  | { origin: 'local'; familyId: string; reminder: LocalReminder }
  | { origin: 'remote'; familyId: string; push: RemotePush };

export type PushAction = 'open' | 'markTaken';

export interface PushLabels {
  categories: Record<NotificationCategory, string>;
  markTaken: string;
}

/** The phone's notification system. Each on… method returns its unsubscribe function. */
export interface Push {
  /** Names Android's channels and the Mark Taken button. Call before requestPermission. */
  setLabels(labels: PushLabels): Promise<void>;
  /** 'undetermined' while the system can still show its prompt. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<boolean>;
  /** Android delays reminders unless the user allows exact alarms. Null on other systems. */
  openExactAlarmSettings: (() => Promise<void>) | null;

  /** Resolves with the APNs or FCM token. Rejects offline, and in a build without credentials. */
  register(): Promise<DeviceToken>;
  onTokenChange(callback: (token: DeviceToken) => void): () => void;
  /** A message arrived while the app is in the foreground. */
  onReceive(callback: (message: PushMessage) => { showsBanner: boolean }): () => void;
  /** The user tapped a message or its button. Also reports the tap that launched the app. */
  onOpen(callback: (message: PushMessage, action: PushAction) => void): () => void;

  schedule(reminder: LocalReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduled(): Promise<LocalReminder[]>;

  setBadgeCount(count: number): Promise<void>;
  /** Removes the family's messages from the notification centre. */
  dismissFamily(familyId: string): Promise<void>;
  /** Removes all reminders, all shown messages and the badge, and invalidates the token. */
  reset(): Promise<void>;
}
