import type {
  AddEventsResult,
  DeviceCalendar,
  DeviceEvent,
} from '@/platform/interfaces/deviceCalendar';

const addedEvents: DeviceEvent[] = [];
let nextResult: AddEventsResult = 'added';

export const fakeDeviceCalendar: DeviceCalendar = {
  async addEvents(events) {
    if (nextResult === 'added') addedEvents.push(...events);
    return nextResult;
  },
};

export const deviceCalendarControls = {
  getEvents: (): DeviceEvent[] => [...addedEvents],
  setResult(result: AddEventsResult): void {
    nextResult = result;
  },
};
