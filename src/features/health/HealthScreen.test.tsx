import { buildDoseLog, buildHealthItem, getBerlinInstant } from '@dev/testing/healthRecords';
import { buildFamily, buildMember, type Records } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PULL_TIMEOUT_MS } from './useOpenedDose';

import * as dates from '@/lib/dates';
import { type Destination, navigationRef, openDestination } from '@/lib/navigation';
import type { Replica } from '@/lib/sync/Replica';
import { useConnection } from '@/store/connection';

const mateo = buildMember({ id: 'mateo', role: 'child', display_name: 'Mateo', user_id: null });
const jonas = buildMember({ id: 'jonas', role: 'co_parent', display_name: 'Jonas' });
const item = buildHealthItem({ schedule_times: ['08:00:00', '14:00:00', '20:00:00'] });
const morningLog = buildDoseLog(item, '2027-01-12 08:00', { taken_at: '2027-01-12T07:02:00Z' });
const HOME: Destination = { name: 'Tabs', params: { screen: 'Home' } };
const HEALTH: Destination = { name: 'Health', params: { memberId: 'mateo' } };

function buildMarkTakenDestination(time: string): Destination {
  return { name: 'Dose', params: { itemId: item.id, time, marksTaken: true } };
}

function renderHealth(destination: Destination, records: Records = {}, family = buildFamily()) {
  return renderApp({
    family,
    destination,
    records: {
      members: [mateo, jonas],
      'health-items': [item],
      'dose-logs': [morningLog],
      ...records,
    },
  });
}

function getQueuedBodies(replica: Replica) {
  return replica.store.getState().unsentMutations.map(({ body }) => body);
}

async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => {
  jest.useFakeTimers({ now: getBerlinInstant('2027-01-12 14:05'), advanceTimers: true });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a recorded dose shows who gave it and when', async () => {
  await renderHealth(HEALTH);

  expect(screen.getByText('Given by Jonas at 08:02')).toBeOnTheScreen();
});

test('a traveller sees both times', async () => {
  jest.spyOn(dates, 'getPhoneTimeZone').mockReturnValue('America/New_York');

  await renderHealth(HEALTH);

  expect(
    screen.getByText('02:00 your time · Given by Jonas at 08:02 (02:02 your time)'),
  ).toBeOnTheScreen();
});

test('a second tap on Mark Taken asks before it marks the evening dose', async () => {
  const { replica } = await renderHealth(HEALTH);

  await pressButton(/^Mark Taken/);
  await pressButton(/^Mark Taken/);

  expect(await screen.findByText('This dose isn’t due until 20:00.')).toBeOnTheScreen();
  expect(getQueuedBodies(replica)).toMatchObject([{ scheduled_time: '14:00:00' }]);
});

test('Mark Taken on Home asks before it records a dose hours early', async () => {
  const doseLogs = [morningLog, buildDoseLog(item, '2027-01-12 14:00')];
  const { replica } = await renderHealth(HOME, { 'dose-logs': doseLogs });

  await pressButton('Mark Taken, Amoxicillin, 20:00');

  expect(await screen.findByText('This dose isn’t due until 20:00.')).toBeOnTheScreen();
  expect(getQueuedBodies(replica)).toEqual([]);
});

test('an as-needed dose asks first when one was already given that day', async () => {
  const destination: Destination = { name: 'HealthItem', params: { itemId: item.id } };
  await renderHealth(destination, { 'health-items': [{ ...item, schedule_times: [] }] });

  await pressButton('Record a dose now');

  expect(await screen.findByText(/already recorded.*Given by Jonas at 08:02/)).toBeOnTheScreen();
});

test('a reminder’s Mark Taken records once when it is delivered twice', async () => {
  const { replica } = await renderHealth(buildMarkTakenDestination('14:00'));

  await act(async () => openDestination(buildMarkTakenDestination('14:00')));

  expect(await screen.findByText('Given by Amina at 14:05')).toBeOnTheScreen();
  expect(getQueuedBodies(replica)).toHaveLength(1);
});

test('a reminder’s Mark Taken does not record a dose that was given', async () => {
  const { replica } = await renderHealth(buildMarkTakenDestination('08:00'));

  expect(await screen.findByText('This dose has already been given.')).toBeOnTheScreen();
  expect(getQueuedBodies(replica)).toEqual([]);
});

test('a reminder’s Mark Taken waits for a pull, but only until the timeout', async () => {
  const { replica } = await renderHealth(HEALTH);
  const enqueue = jest.spyOn(replica, 'enqueue').mockImplementation();
  jest.spyOn(replica, 'pull').mockReturnValue(new Promise(() => undefined));
  jest
    .spyOn(useConnection, 'getState')
    .mockReturnValue({ isConnected: true, isServerReachable: true });
  await act(async () => openDestination(buildMarkTakenDestination('14:00')));
  expect(enqueue).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(PULL_TIMEOUT_MS));

  expect(enqueue).toHaveBeenCalledTimes(1);
});

test('on Free, an empty sub-list other than allergies opens the Subscription screen', async () => {
  await renderHealth(HEALTH, {}, buildFamily({ tier: 'free' }));

  await pressButton(/^Vaccinations/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Subscription',
    params: { limit: 'health_records' },
  });
});

test('on Free, existing medications stay readable', async () => {
  await renderHealth(HEALTH, {}, buildFamily({ tier: 'free' }));

  await pressButton(/^Medications/);

  expect(await screen.findByText('Every day · 08:00, 14:00, 20:00')).toBeOnTheScreen();
});

test('renaming a medication sends only its name', async () => {
  const { replica } = await renderHealth({ name: 'HealthItemEditor', params: { itemId: item.id } });
  fireEvent.changeText(screen.getByLabelText('Medication name'), 'Penicillin');

  await pressButton('Save');

  expect(getQueuedBodies(replica)).toEqual([{ name: 'Penicillin' }]);
});
