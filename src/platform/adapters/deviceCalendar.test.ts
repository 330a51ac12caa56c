import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceEvent } from '../interfaces/deviceCalendar';

import { createDeviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar', () => ({
  Frequency: {},
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const holiday: DeviceEvent = {
  title: 'Holiday',
  location: '',
  notes: '',
  span: { isAllDay: true, startDate: '2027-05-14', endDate: '2027-05-15' },
};

function mockPhone({ granted }: { granted: boolean }): jest.Mock {
  const calendar = { allowsModifications: true, createEvent: jest.fn() };
  (requestCalendarPermissions as jest.Mock).mockResolvedValue({ granted });
  (getDefaultCalendarSync as jest.Mock).mockReturnValue(calendar);
  (getCalendars as jest.Mock).mockResolvedValue([{ allowsModifications: false }, calendar]);
  return calendar.createEvent;
}

test('an all-day event gets the bounds that the platform expects', async () => {
  const createEvent = mockPhone({ granted: true });
  const expectedBounds =
    Platform.OS === 'ios'
      ? { startDate: new Date(2027, 4, 14), endDate: new Date(2027, 4, 15, 23, 59, 59) }
      : { startDate: new Date('2027-05-14'), endDate: new Date('2027-05-16'), timeZone: 'UTC' };

  await createDeviceCalendar().addEvents([holiday]);

  expect(createEvent).toHaveBeenCalledWith(expect.objectContaining(expectedBounds));
});

test('nothing is added without permission', async () => {
  const createEvent = mockPhone({ granted: false });

  const result = await createDeviceCalendar().addEvents([holiday]);

  expect(result).toBe('denied');
  expect(createEvent).not.toHaveBeenCalled();
});
