import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/platform/interfaces/secureStorage';

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`dev/secure/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`dev/secure/${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`dev/secure/${key}`),
};
