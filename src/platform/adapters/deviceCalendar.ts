import type { DeviceCalendar } from '../interfaces/deviceCalendar';

export function createDeviceCalendar(): DeviceCalendar {
  return {};
}
