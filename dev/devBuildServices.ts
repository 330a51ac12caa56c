import { withOfflineSwitch } from './fakes/network';

import { createPhoneServices } from '@/platform/phoneServices';
import type { Services } from '@/platform/services';

/** A development build has every native module, and lacks only a store and push credentials. */
export function createServices(fakes: Services): Services {
  const phone = createPhoneServices(fakes.apiUrl);
  return {
    ...phone,
    network: withOfflineSwitch(phone.network),
    billing: fakes.billing,
    push: { ...phone.push, register: fakes.push.register },
  };
}
