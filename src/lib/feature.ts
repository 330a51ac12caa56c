import type { ParseKeys, TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import type { Member } from '@/lib/api/types';
import type { Destination, ScreenParams, ScreenProps, TabParams } from '@/lib/navigation';
import type { LocalReminderSource } from '@/lib/reminders/types';
import type { Tables } from '@/lib/sync/records';
import type { AccentName } from '@/theme';

type ScreenComponents = { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };

export interface TabDefinition {
  name: keyof TabParams;
  labelKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
  component: ComponentType;
  isVisible?(member: Member): boolean;
  useBadgeCount?(): number;
}

export interface TileDefinition {
  labelKey: ParseKeys;
  icon: IconName;
  accent: AccentName;
  destination: Destination;
  isVisible?(member: Member): boolean;
  /** The live line under the title, such as "5 to buy". */
  useSummary(): string;
}

/** Presents one type of inbox notification in the reader's language. */
export interface NotificationPresenter {
  icon: IconName;
  accent: AccentName;
  describe(notification: {
    refId: string;
    params: Record<string, string | number>;
    /** The display name of the member who caused it. Empty when nobody did. */
    actorName: string;
    tables: Tables;
    t: TFunction;
  }): { title: string; detail?: string; destination: Destination };
}

/** What a feature contributes to the app. navigation/features.ts lists them all. */
export interface Feature {
  /** Pushed screens, available while a family is open. */
  screens?: ScreenComponents;
  /** Full-screen editors, which slide up. */
  editors?: ScreenComponents;
  /** Pushed screens that need an account but no family. */
  accountScreens?: ScreenComponents;
  tab?: TabDefinition;
  /** The feature's tile on More. */
  tile?: TileDefinition;
  /** Rendered above every screen while a family is open. */
  Overlay?: ComponentType;
  reminderSources?: LocalReminderSource[];
  /** By notification type, such as `task_assigned`. */
  notificationPresenters?: Record<string, NotificationPresenter>;
  /** Runs once, before any render, to attach background task handlers. */
  configure?(): void;
  /** Runs while a user is signed in and the UI is mounted. Returns its stop function. */
  start?(features: readonly Feature[]): () => void;
  /** Erases what the feature keeps outside the family's storage prefix. */
  onMembershipEnded?(familyId: string): Promise<unknown>;
  onSignedOut?(options: { keepsUnsent: boolean }): Promise<unknown>;
}
