import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { i18n, isLanguage, type Language } from '@/i18n';

const PREFERENCES_KEY = 'preferences/v1';

/** Settings of this phone, which outlast a sign-out. */
interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
  /** Random per installation. It tells this phone's list checks from another's. */
  deviceId: string;
}

export const usePreferences = create<Preferences>(() => ({
  language: null,
  appearance: 'system',
  deviceId: randomUUID(),
}));

function getPhoneLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  const preferences = usePreferences.getState();
  await i18n.changeLanguage(preferences.language ?? getPhoneLanguage());
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

export async function loadPreferences(): Promise<void> {
  await updatePreferences(JSON.parse((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '{}'));
}
