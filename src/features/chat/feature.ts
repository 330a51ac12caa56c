import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';
import { useUnreadMessageCount } from './hooks';
import { hasChat } from './permissions';
import { listenForMessages } from './socketEvents';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface TabParams {
    Chat: undefined;
  }
  interface ScreenParams {
    Thread: { threadId: string };
  }
}

export const chatFeature: Feature = {
  screens: { Thread: ThreadScreen },
  tab: {
    name: 'Chat',
    labelKey: 'chat.title',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    component: ThreadsScreen,
    isVisible: hasChat,
    useBadgeCount: useUnreadMessageCount,
  },
  notificationPresenters: {
    chat_message: {
      icon: 'chatbubble-outline',
      accent: 'tasks',
      describe: ({ refId, t }) => ({
        title: t('chat.newMessage'),
        destination: { name: 'Thread', params: { threadId: refId } },
      }),
    },
  },
  start: listenForMessages,
};
