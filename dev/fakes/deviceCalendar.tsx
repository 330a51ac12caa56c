import type { DeviceCalendar } from '@/platform/interfaces/deviceCalendar';

export const fakeDeviceCalendar: DeviceCalendar = {};

export const deviceCalendarControls = {};
