import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFamily, buildMember } from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';

const SETTINGS = { name: 'Settings', params: undefined } as const;
const DELETE_ACCOUNT = { name: 'DeleteAccount', params: undefined } as const;

function renderAsAdult() {
  const member = buildMember({ role: 'adult' });
  return renderApp({ member, family: buildFamily(), destination: DELETE_ACCOUNT });
}

test('a child can neither turn analytics on nor delete the account', async () => {
  const member = buildMember({ role: 'child' });
  await renderApp({ member, family: buildFamily(), destination: SETTINGS });

  expect(screen.getByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Share usage analytics')).toBeNull();
  expect(screen.queryByText('Delete Account')).toBeNull();
});

test('deletion stays disabled for any word but DELETE', async () => {
  await renderAsAdult();

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deletion fails at once while offline', async () => {
  await renderAsAdult();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete my account' })));

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('the only member is told that the family is deleted too', async () => {
  await renderApp({ destination: DELETE_ACCOUNT });

  expect(screen.getByText(/“Maple House” has no other member/)).toBeOnTheScreen();
});
