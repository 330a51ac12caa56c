/** The development entry: the same app, with fakes for what the device or a store cannot give. */
import './preview.css';

import { registerRootComponent } from 'expo';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { DevMenu } from './DevMenu';
import { createFakeServices, fakeControls } from './fakeServices';

import { createApp } from '@/App';
import type { Services } from '@/platform/services';

declare global {
  /** Set by the end-to-end tests, whose server has its own port. */
  var previewApiUrl: string | undefined;
}

/** The API runs on the computer that serves this bundle. */
function getApiUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const host = Platform.OS === 'web' ? location.hostname : hostUri?.split(':')[0];
  return globalThis.previewApiUrl ?? extra?.apiUrl ?? `http://${host}:${extra?.apiPort}`;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Phone adapters crash a browser on import. */
function createServices(): Services {
  const fakes = createFakeServices(getApiUrl());
  if (Platform.OS === 'web') return fakes;
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) {
    return (require('./expoGoServices') as typeof import('./expoGoServices')).createServices(fakes);
  }
  return (require('./devBuildServices') as typeof import('./devBuildServices')).createServices(
    fakes,
  );
}
/* eslint-enable @typescript-eslint/no-require-imports */

// In the preview's sign-in popup, this hands the code to the opener, which closes the popup.
if (maybeCompleteAuthSession().type !== 'success') {
  Object.assign(globalThis, { fakeControls });
  registerRootComponent(createApp(createServices(), <DevMenu />));
}
