import { buildRoutine, buildTask } from '@dev/testing/points';
import { buildMember, type Records } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { TaskSection } from './types';

import * as RowModule from '@/components/Row';
import type { Member } from '@/lib/api/types';
import type { Replica } from '@/lib/sync/Replica';
import { getRecords } from '@/lib/sync/records';

const child = buildMember({ id: 'child', role: 'child', display_name: 'Lena' });
const childsTask = buildTask({ assignee_id: child.id, points: 8 });

function renderTasks(member: Member, records: Records, section: TaskSection = 'open') {
  return renderApp({
    member,
    records: { members: [child], ...records },
    destination: { name: 'Tabs', params: { screen: 'Tasks', params: { section } } },
  });
}

async function pressCheckbox(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('checkbox', { name }));
}

function getAmounts(replica: Replica): number[] {
  const transactions = getRecords(replica.store.getState().tables, 'point-transactions');
  return transactions.map(({ amount }) => amount);
}

// On a busy machine, the real clock could end an Undo's five seconds in the middle of a test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('a check that earns points renders no other task’s row', async () => {
  const otherTask = buildTask({ assignee_id: child.id, title: 'Dust' });
  await renderTasks(child, { tasks: [childsTask, otherTask] });
  const renderRow = jest.spyOn(RowModule, 'Row');

  await pressCheckbox(childsTask.title);

  expect(screen.getByRole('button', { name: 'Rewards, 8 points' })).toBeOnTheScreen();
  expect(renderRow.mock.calls.map(([props]) => props.title)).not.toContain('Dust');
  renderRow.mockRestore();
});

test('offline, complete, Undo and complete give +8, −8, +8', async () => {
  const { replica } = await renderTasks(child, { tasks: [childsTask] });

  await pressCheckbox(childsTask.title);
  await userEvent.press(await screen.findByText('Undo'));
  await pressCheckbox(childsTask.title);

  expect(getAmounts(replica)).toEqual([8, -8, 8]);
  expect(screen.getByRole('button', { name: 'Rewards, 8 points' })).toBeOnTheScreen();
});

test('Undo takes back the approval of a reward before it is sent', async () => {
  const redemption = {
    id: 'redemption',
    reward_id: 'reward',
    member_id: child.id,
    name: 'Ice cream',
    emoji: '🍦',
    cost: 20,
    status: 'pending' as const,
    decided_by_id: null,
    decided_at: null,
    created_at: childsTask.created_at,
  };
  const records = { members: [{ ...child, points_balance: 20 }], redemptions: [redemption] };
  const { replica } = await renderTasks(buildMember(), records);
  await userEvent.press(screen.getByRole('button', { name: 'Approve: Ice cream' }));

  await userEvent.press(await screen.findByText('Undo'));

  expect(screen.getByRole('button', { name: 'Approve: Ice cream' })).toBeEnabled();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('a child cannot reopen a task whose points are spent', async () => {
  const completed_at = new Date().toISOString();
  const task = { ...childsTask, status: 'approved' as const, awarded_points: 8, completed_at };
  const { replica } = await renderTasks(child, { tasks: [task] }, 'done');

  await pressCheckbox(task.title);

  expect(await screen.findByText(/already spent/)).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('a child cannot earn a later repetition’s points early', async () => {
  const task = { ...childsTask, available_on: '2099-03-01' };
  const { replica } = await renderTasks(child, { tasks: [task] });

  await pressCheckbox(task.title);

  expect(await screen.findByText('You can do this one from 1 March.')).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('offline, a rechecked routine step adds the points once', async () => {
  const { replica } = await renderTasks(child, { routines: [buildRoutine()] }, 'routines');

  for (const title of ['Wash', 'Dress', 'Eat', 'Dress', 'Dress']) await pressCheckbox(title);

  expect(getAmounts(replica)).toEqual([10]);
});

test('an adult cannot check another member’s task', async () => {
  await renderTasks(buildMember({ role: 'adult' }), { tasks: [childsTask] });

  expect(screen.getByRole('checkbox', { name: childsTask.title })).toBeDisabled();
});

test('an observer has no Tasks tab', async () => {
  await renderApp({ member: buildMember({ role: 'observer' }) });

  expect(screen.queryByRole('tab', { name: 'Tasks' })).toBeNull();
});

test('points above 1,000 are refused in the editor, and nothing is queued', async () => {
  const { replica } = await renderApp({ destination: { name: 'TaskEditor', params: {} } });
  fireEvent.changeText(screen.getByLabelText('What needs doing?'), 'Dust');
  fireEvent.changeText(screen.getByLabelText('Points'), '1001');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/^Enter a whole number from 0 to/)).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('renaming a task sends only its title', async () => {
  const task = buildTask({ due_at: '2027-01-12T17:00:30.5Z', has_due_time: true });
  const { replica } = await renderApp({
    records: { tasks: [task] },
    destination: { name: 'TaskEditor', params: { taskId: task.id } },
  });
  fireEvent.changeText(screen.getByLabelText('What needs doing?'), 'Dust');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  const bodies = replica.store.getState().unsentMutations.map(({ body }) => body);
  expect(bodies).toEqual([{ title: 'Dust' }]);
});
