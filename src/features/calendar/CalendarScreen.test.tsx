import { fakeControls } from '@dev/fakeServices';
import { buildDates, buildEvent } from '@dev/testing/events';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';

import { getEventValues } from './eventValues';
import { deleteEvent, editEvent } from './mutations';
import { getEventDestination } from './selectors';

import * as RowModule from '@/components/Row';
import { getLocalWallClock } from '@/lib/calendarDates';
import type { Destination } from '@/lib/navigation';
import { useToast } from '@/store/toast';

const CALENDAR: Destination = { name: 'Tabs', params: { screen: 'Calendar' } };
const NOW = new Date('2027-01-12T12:00:00Z');
const today = getLocalWallClock(NOW).date;
const picnic = buildEvent({ title: 'Picnic', ...buildDates(today), recurrence: 'daily' });
const holiday = buildEvent({ title: 'Holiday', ...buildDates(today) });
const records = { events: [picnic, holiday] };

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());
afterEach(() => fakeControls.deviceCalendar.setResult('added'));

test('an edit renders only the row of its event', async () => {
  await renderApp({ records, destination: CALENDAR });
  const values = { ...getEventValues(picnic, today), title: 'Barbecue' };
  const renderRow = jest.spyOn(RowModule, 'Row');

  await act(async () => editEvent({ event: picnic, date: today, values }, 'all'));

  const renderedTitles = renderRow.mock.calls.map(([{ title }]) => title);
  renderRow.mockRestore();
  expect(renderedTitles).toContain('Barbecue');
  expect(renderedTitles).not.toContain('Holiday');
});

test('Undo brings a deleted occurrence back, and sends nothing', async () => {
  const { replica } = await renderApp({ records, destination: CALENDAR });
  await act(async () => deleteEvent(picnic, today, 'this'));
  expect(screen.queryByText('Picnic')).toBeNull();

  await act(async () => useToast.getState().toast?.onUndo?.());

  expect(screen.getByText('Picnic')).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('a denied calendar permission leads to Settings', async () => {
  fakeControls.deviceCalendar.setResult('denied');
  await renderApp({ records, destination: getEventDestination(holiday) });

  await userEvent.press(screen.getByRole('button', { name: 'Copy to phone calendar' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
