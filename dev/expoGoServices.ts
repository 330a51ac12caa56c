import { withOfflineSwitch } from './fakes/network';

import { setNativeAppearance } from '@/platform/adapters/appearance';
import { DatePicker } from '@/platform/adapters/datePicker';
import { createDocuments } from '@/platform/adapters/documents';
import { createImages } from '@/platform/adapters/images';
import { createNetwork } from '@/platform/adapters/network';
import { secureStorage } from '@/platform/adapters/secureStorage';
import type { Services } from '@/platform/services';

/** Expo Go lacks store billing, push, background location, a map key and the calendar API. */
export function createServices(fakes: Services): Services {
  return {
    ...fakes,
    DatePicker,
    documents: createDocuments(),
    images: createImages(),
    network: withOfflineSwitch(createNetwork(fakes.apiUrl)),
    secureStorage,
    setNativeAppearance,
  };
}
