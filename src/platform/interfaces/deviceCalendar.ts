export interface DeviceEvent {
  title: string;
  location: string;
  notes: string;
  /** The dates of an all-day span are both inclusive. */
  span:
    | { isAllDay: true; startDate: string; endDate: string }
    | { isAllDay: false; start: Date; end: Date; timeZone: string };
  recurrence?: {
    frequency: 'daily' | 'weekly' | 'monthly' | 'yearly';
    interval: number;
    until?: Date;
  };
}

export type AddEventsResult = 'added' | 'denied' | 'noCalendar';

export interface DeviceCalendar {
  /** Asks for permission if needed, and adds events to the phone's default calendar. */
  addEvents(events: DeviceEvent[]): Promise<AddEventsResult>;
}
