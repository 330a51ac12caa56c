/** Themes what the system draws in the app: picker dialogs, share sheets and the navigation bar. */
export type SetNativeAppearance = (appearance: 'system' | 'light' | 'dark') => void;
