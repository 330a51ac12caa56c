import type { Destination } from '@/lib/navigation';

export const CALENDAR_TAB: Destination = { name: 'Tabs', params: { screen: 'Calendar' } };
export const TASKS_TAB: Destination = {
  name: 'Tabs',
  params: { screen: 'Tasks', params: { section: 'open' } },
};
export const ROUTINES_TAB: Destination = {
  name: 'Tabs',
  params: { screen: 'Tasks', params: { section: 'routines' } },
};
