import { buildMember, type Records } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { SchoolPeriod, SchoolTab } from './types';

const lena = buildMember({ id: 'lena', role: 'child', display_name: 'Lena' });
const TUESDAY_MORNING = new Date('2027-01-12T07:40:00Z');

function buildPeriod(subject: string, weekday: number): SchoolPeriod {
  const times = {
    start_time: '08:30:00',
    end_time: '09:15:00',
    created_at: '2027-01-01T09:00:00Z',
  };
  return { id: subject, child_id: lena.id, subject, weekday, room: 'Room 14', ...times };
}

function renderSchool(tab: SchoolTab, records: Records, member = buildMember()) {
  const destination = { name: 'School', params: { tab } } as const;
  return renderApp({ member, destination, records: { members: [lena], ...records } });
}

async function press(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

beforeEach(() => jest.useFakeTimers({ now: TUESDAY_MORNING, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('today’s lessons come first', async () => {
  await renderSchool('timetable', {
    'school-periods': [buildPeriod('Maths', 1), buildPeriod('Art', 2)],
  });

  const headings = screen.getAllByRole('heading', { name: /day$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Today · Tuesday', 'Monday']);
});

test('a lesson reuses a subject’s room and the first time slot', async () => {
  const records = { 'school-periods': [buildPeriod('Maths', 1)] };
  const { replica } = await renderSchool('timetable', records);
  await press('button', 'New lesson');

  await press('radio', 'Maths');
  await press('button', 'Save and add the next lesson');

  expect(replica.store.getState().unsentMutations.map(({ body }) => body)).toMatchObject([
    { subject: 'Maths', room: 'Room 14', weekday: 2, start_time: '08:30:00', end_time: '09:15:00' },
  ]);
});

test('a child has no way to edit', async () => {
  await renderSchool('timetable', { 'school-periods': [buildPeriod('Maths', 1)] }, lena);

  expect(screen.getByText('Maths')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New lesson|Add a lesson|Maths/ })).toBeNull();
});

test.each([
  [/^Call Office/, 'tel:+4930123456'],
  [/^Email Office/, 'mailto:office@example.org'],
])('the %s button opens %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const contact = { id: 'contact', child_id: lena.id, name: 'Office', description: '' };
  await renderSchool('contacts', {
    'school-contacts': [{ ...contact, phone: '+49 30 123456', email: 'office@example.org' }],
  });

  await press('button', name);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
