export interface DeviceCalendar {}
