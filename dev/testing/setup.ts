import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../fakeServices';

import { configureServices } from '@/platform/services';

beforeEach(async () => {
  await AsyncStorage.clear();
  configureServices(createFakeServices('http://127.0.0.1'));
});
