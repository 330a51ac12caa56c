import { buildDoseLog, buildHealthItem, getBerlinInstant } from '@dev/testing/healthRecords';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { HealthItem } from './types';

beforeEach(() => {
  jest.useFakeTimers({ now: getBerlinInstant('2027-01-12 21:00'), advanceTimers: true });
});

afterEach(() => jest.useRealTimers());

function renderAfterLastDose(fields: Partial<HealthItem> = {}) {
  const schedule_times = ['08:00:00', '20:00:00'];
  const item = buildHealthItem({ name: 'Amoxicillin', schedule_times, ...fields });
  const log = buildDoseLog(item, '2027-01-12 20:00');
  return renderApp({ records: { 'health-items': [item], 'dose-logs': [log] } });
}

test('after today’s last dose, Home shows tomorrow’s first without Mark Taken', async () => {
  await renderAfterLastDose();

  expect(screen.getByRole('button', { name: 'Amoxicillin · 08:00' })).toHaveTextContent(/Tomorrow/);
  expect(screen.queryByText('Mark Taken')).toBeNull();
});

test('after a course’s last dose, Home shows no dose', async () => {
  await renderAfterLastDose({ end_date: '2027-01-12' });

  expect(screen.queryByText(/Amoxicillin/)).toBeNull();
});
