import type { FontSource } from 'expo-font';

import type { SetNativeAppearance } from './interfaces/appearance';
import type { Billing } from './interfaces/billing';
import type { CrashReporter } from './interfaces/crashReporter';
import type { DatePicker } from './interfaces/datePicker';
import type { DeviceCalendar } from './interfaces/deviceCalendar';
import type { Documents } from './interfaces/documents';
import type { Images } from './interfaces/images';
import type { Location } from './interfaces/location';
import type { Maps } from './interfaces/maps';
import type { Network } from './interfaces/network';
import type { Push } from './interfaces/push';
import type { SecureStorage } from './interfaces/secureStorage';

/** What differs between a phone and development. The entry point supplies it. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  deviceCalendar: DeviceCalendar;
  documents: Documents;
  /** Icon fonts to load at start, by family name. A native build embeds them, and needs none. */
  iconFonts?: Record<string, FontSource>;
  images: Images;
  location: Location;
  maps: Maps;
  network: Network;
  push: Push;
  secureStorage: SecureStorage;
  setNativeAppearance: SetNativeAppearance;
}

let configuredServices: Services | null = null;

export function configureServices(services: Services): void {
  configuredServices = services;
}

export function getServices(): Services {
  if (!configuredServices) throw new Error('getServices was called before configureServices');
  return configuredServices;
}
