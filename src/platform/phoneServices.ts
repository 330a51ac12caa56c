import { setNativeAppearance } from './adapters/appearance';
import { createBilling } from './adapters/billing';
import { createCrashReporter } from './adapters/crashReporter';
import { DatePicker } from './adapters/datePicker';
import { createDeviceCalendar } from './adapters/deviceCalendar';
import { createDocuments } from './adapters/documents';
import { createImages } from './adapters/images';
import { createLocation } from './adapters/location';
import { createMaps } from './adapters/maps';
import { createNetwork } from './adapters/network';
import { createPush } from './adapters/push';
import { secureStorage } from './adapters/secureStorage';
import type { Services } from './services';

export function createPhoneServices(apiUrl: string): Services {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    apiUrl: baseUrl,
    crashReporter: createCrashReporter(),
    billing: createBilling(),
    DatePicker,
    deviceCalendar: createDeviceCalendar(),
    documents: createDocuments(),
    images: createImages(),
    location: createLocation(),
    maps: createMaps(),
    network: createNetwork(baseUrl),
    push: createPush(),
    secureStorage,
    setNativeAppearance,
  };
}
