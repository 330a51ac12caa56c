import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/App';
import { createPhoneServices } from '@/platform/phoneServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');

registerRootComponent(createApp(createPhoneServices(apiUrl)));
