import { buildRoutine } from '@dev/testing/points';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation';

test.each([
  ['Save', 'Routine'],
  ['Delete routine', 'Home'],
])('%s in an editor over its record’s screen leads to %s', async (buttonName, expectedRoute) => {
  const routine = buildRoutine();
  await renderApp({
    records: { routines: [routine] },
    destination: { name: 'Routine', params: { routineId: routine.id } },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Edit routine' }));

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});
