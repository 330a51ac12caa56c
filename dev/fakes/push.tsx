import { create } from 'zustand';

import { Button, Card, Row, SelectRow } from '@/components';
import type {
  LocalReminder,
  Push,
  PushAction,
  PushMessage,
  PushPermission,
  RemotePush,
} from '@/platform/interfaces/push';
import { usePreferences } from '@/store/preferences';

interface FakePushState {
  permission: PushPermission;
  /** What the user answers when the app asks for permission. */
  acceptsPrompt: boolean;
  scheduled: LocalReminder[];
  /** Messages that were shown and not yet tapped. */
  presented: PushMessage[];
  badgeCount: number;
  /** A tap that came before the app listened, as on a cold start. */
  launchTap: { message: PushMessage; action: PushAction } | null;
}

const useFakePush = create<FakePushState>(() => ({
  permission: 'granted',
  acceptsPrompt: true,
  scheduled: [],
  presented: [],
  badgeCount: 0,
  launchTap: null,
}));

let receiveCallback: Parameters<Push['onReceive']>[0] | null = null;
let openCallback: Parameters<Push['onOpen']>[0] | null = null;

function removeScheduled(id: string): void {
  useFakePush.setState(({ scheduled }) => ({
    scheduled: scheduled.filter((reminder) => reminder.id !== id),
  }));
}

function deliverMessage(message: PushMessage, action: PushAction | 'none'): void {
  const showsBanner = receiveCallback?.(message).showsBanner ?? true;
  if (action === 'none') {
    if (showsBanner) {
      useFakePush.setState(({ presented }) => ({ presented: [...presented, message] }));
    }
  } else if (openCallback) openCallback(message, action);
  else useFakePush.setState({ launchTap: { message, action } });
}

export const fakePush: Push = {
  setLabels: async () => undefined,
  getPermission: async () => useFakePush.getState().permission,
  async requestPermission() {
    const { permission, acceptsPrompt } = useFakePush.getState();
    if (permission !== 'undetermined') return permission === 'granted';
    useFakePush.setState({ permission: acceptsPrompt ? 'granted' : 'denied' });
    return acceptsPrompt;
  },
  openExactAlarmSettings: null,
  async register() {
    const token = `fake-${usePreferences.getState().deviceId}`;
    console.info(`Push token: ${token}`);
    return { platform: 'ios', token };
  },
  onTokenChange: () => () => undefined,
  onReceive(callback) {
    receiveCallback = callback;
    return () => (receiveCallback = null);
  },
  onOpen(callback) {
    openCallback = callback;
    const { launchTap } = useFakePush.getState();
    useFakePush.setState({ launchTap: null });
    if (launchTap) callback(launchTap.message, launchTap.action);
    return () => (openCallback = null);
  },
  async schedule(reminder) {
    removeScheduled(reminder.id);
    useFakePush.setState(({ scheduled }) => ({ scheduled: [...scheduled, reminder] }));
  },
  cancel: async (id) => removeScheduled(id),
  getScheduled: async () => useFakePush.getState().scheduled,
  setBadgeCount: async (badgeCount) => useFakePush.setState({ badgeCount }),
  dismissFamily: async (familyId) =>
    useFakePush.setState(({ presented }) => ({
      presented: presented.filter((message) => message.familyId !== familyId),
    })),
  reset: async () => useFakePush.setState({ scheduled: [], presented: [], badgeCount: 0 }),
};

export const pushControls = {
  getScheduled: () => useFakePush.getState().scheduled,
  getPresented: () => useFakePush.getState().presented,
  getBadgeCount: () => useFakePush.getState().badgeCount,

  /** The app reads the permission at its start, on each foreground, and when it asks for it. */
  setPermission(permission: PushPermission, acceptsPrompt = true): void {
    useFakePush.setState({ permission, acceptsPrompt });
  },

  /** Delivers a scheduled reminder now. action is what the user then taps. */
  fireReminder(id: string, action: PushAction | 'none' = 'open'): void {
    const reminder = pushControls.getScheduled().find((candidate) => candidate.id === id);
    if (!reminder) throw new Error(`No reminder is scheduled with id ${id}`);
    if (reminder.trigger.type === 'date') removeScheduled(id);
    deliverMessage({ origin: 'local', familyId: reminder.familyId, reminder }, action);
  },

  firePush(push: RemotePush, action: 'open' | 'none' = 'open'): void {
    deliverMessage({ origin: 'remote', familyId: push.family_id, push }, action);
  },

  resetState: () => useFakePush.setState(useFakePush.getInitialState()),
};

const PERMISSION_OPTIONS = (['granted', 'denied', 'undetermined'] as const).map((value) => ({
  value,
  label: value,
}));
const MENU_REMINDER_COUNT = 8;

function describeTrigger({ trigger }: LocalReminder): string {
  if (trigger.type === 'date') return new Date(trigger.timestamp).toLocaleString();
  return `${trigger.type} at ${trigger.hour}:${String(trigger.minute).padStart(2, '0')}`;
}

export function PushMenu() {
  const { permission, scheduled } = useFakePush();
  return (
    <Card>
      <SelectRow
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => pushControls.setPermission(value)}
      />
      <Row title="Reminders" detail="Tap one to fire and open it" value={`${scheduled.length}`} />
      {scheduled.slice(0, MENU_REMINDER_COUNT).map((reminder) => (
        <Row
          key={reminder.id}
          title={reminder.title}
          detail={describeTrigger(reminder)}
          onPress={() => pushControls.fireReminder(reminder.id)}
          trailingControl={
            reminder.markTakenDestination && (
              <Button
                label="Mark Taken"
                variant="tinted"
                isCompact
                onPress={() => pushControls.fireReminder(reminder.id, 'markTaken')}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
