import { buildFamily, buildMember } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

import * as apiClient from '@/lib/api/client';
import { type Destination, navigationRef } from '@/lib/navigation';

/** Opens destination as a parent of a Free family with five members. */
async function renderFullFamily(destination: Destination): Promise<void> {
  const members = Array.from({ length: 4 }, () => buildMember({ role: 'child' }));
  await renderApp({ family: buildFamily({ tier: 'free' }), records: { members }, destination });
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 2: inviting a sixth member on Free opens Subscription', async () => {
  await renderFullFamily({ name: 'Members', params: undefined });

  await userEvent.press(screen.getByRole('button', { name: 'Add a member' }));
  await userEvent.press(await screen.findByText('Invite a member'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Subscription',
    params: { limit: 'members' },
  });
});

test('acceptance 2: no code is requested for a sixth member on Free', async () => {
  await renderFullFamily({ name: 'Invite', params: undefined });
  const callApi = jest.spyOn(apiClient, 'callApi');

  await userEvent.press(screen.getByText('Observer'));
  await userEvent.press(screen.getByRole('button', { name: 'Create invite' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Subscription');
  expect(callApi.mock.calls.filter(([method]) => method === 'post')).toEqual([]);
});

test('removing a child says that their records stay stored', async () => {
  const member = buildMember({ role: 'child', user_id: null });
  const destination = { name: 'Member', params: { memberId: member.id } } as const;
  await renderApp({ records: { members: [member] }, destination });

  await userEvent.press(screen.getByText('Remove from family'));

  expect(
    await screen.findByText(/records stay stored.*“Delete profile and data”/),
  ).toBeOnTheScreen();
});

test('a parent can erase the records of a removed child', async () => {
  const child = buildMember({ role: 'child', status: 'removed' });
  const destination = { name: 'Members', params: undefined } as const;
  await renderApp({ records: { members: [child] }, destination });

  await userEvent.press(screen.getByText('Erase stored records'));

  expect(await screen.findByText(/If they have a login, they keep it/)).toBeOnTheScreen();
});

test('a child whose records are erased is not listed', async () => {
  const child = buildMember({ role: 'child', status: 'removed', is_deleted: true });
  const destination = { name: 'Members', params: undefined } as const;

  await renderApp({ records: { members: [child] }, destination });

  expect(screen.queryByText('Removed children')).toBeNull();
});

test.each([
  ['lena', 'Username: lena'],
  [null, 'Signs in with an email address'],
])('the page of a child whose username is %s says "%s"', async (username, expectedText) => {
  const child = buildMember({ role: 'child', username });
  const destination = { name: 'Member', params: { memberId: child.id } } as const;

  await renderApp({ records: { members: [child] }, destination });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
