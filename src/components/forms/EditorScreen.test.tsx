import { buildRoutine } from '@dev/testing/points';
import { buildMember } from '@dev/testing/records';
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

describe('the notice above a form', () => {
  const NOTICE = 'Not saved yet. Check the marked field.';

  beforeEach(() =>
    renderApp({
      records: { members: [buildMember()] },
      destination: { name: 'NoteEditor', params: {} },
    }),
  );

  test('points to an invalid field that cannot take the focus', async () => {
    await userEvent.type(await screen.findByLabelText('Title'), 'Party');
    await userEvent.press(screen.getByRole('radio', { name: 'Chosen members' }));

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('is left out for a text field, which takes the focus', async () => {
    await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
