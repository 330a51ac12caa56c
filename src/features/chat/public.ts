export { DirectMessageSettings } from './DirectMessageSettings';
export { useUnreadMessageCount } from './hooks';
export { LinkedText } from './LinkedText';
export { hasChat } from './permissions';
export { getThreadTitle } from './selectors';
export type { Message, Thread } from './types';
