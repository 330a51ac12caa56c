import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { createFakeServices } from '../fakeServices';

import { configureServices } from '@/platform/services';

// The default of 1 s is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  configureServices(createFakeServices('http://127.0.0.1'));
});
