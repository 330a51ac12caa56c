import { billingControls, fakeBilling } from './fakes/billing';
import { fakeCrashReporter } from './fakes/crashReporter';
import { FakeDatePicker } from './fakes/datePicker';
import { deviceCalendarControls, fakeDeviceCalendar } from './fakes/deviceCalendar';
import { documentControls, fakeDocuments } from './fakes/documents';
import { fakeImages } from './fakes/images';
import { fakeLocation, locationControls } from './fakes/location';
import { fakeMaps } from './fakes/maps';
import { browserNetwork, networkControls, withOfflineSwitch } from './fakes/network';
import { fakePush, pushControls } from './fakes/push';
import { fakeSecureStorage } from './fakes/secureStorage';

import type { Services } from '@/platform/services';

/** Sets the fakes' outcomes. The dev menu and the tests use it. */
export const fakeControls = {
  billing: billingControls,
  deviceCalendar: deviceCalendarControls,
  documents: documentControls,
  location: locationControls,
  network: networkControls,
  push: pushControls,
};

export function createFakeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: fakeBilling,
    crashReporter: fakeCrashReporter,
    DatePicker: FakeDatePicker,
    deviceCalendar: fakeDeviceCalendar,
    documents: fakeDocuments,
    iconFonts: { Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') },
    images: fakeImages,
    location: fakeLocation,
    maps: fakeMaps,
    network: withOfflineSwitch(browserNetwork),
    push: fakePush,
    secureStorage: fakeSecureStorage,
    setNativeAppearance: () => undefined,
  };
}
