import { withOfflineSwitch } from './fakes/network';

import { DatePicker } from '@/platform/adapters/datePicker';
import { createDocuments } from '@/platform/adapters/documents';
import { createImages } from '@/platform/adapters/images';
import { createMaps } from '@/platform/adapters/maps';
import { createNetwork } from '@/platform/adapters/network';
import { secureStorage } from '@/platform/adapters/secureStorage';
import type { Services } from '@/platform/services';

/** Expo Go lacks store billing, push, background location and the current calendar API. */
export function createServices(fakes: Services): Services {
  return {
    ...fakes,
    DatePicker,
    documents: createDocuments(),
    images: createImages(),
    maps: createMaps(),
    network: withOfflineSwitch(createNetwork(fakes.apiUrl)),
    secureStorage,
  };
}
