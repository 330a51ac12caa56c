import { fakeControls } from '@dev/fakeServices';
import { buildMember } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { buildAlert, buildLocation, buildPlace, buildRequest } from '@dev/testing/safetyRecords';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const SAFETY = { name: 'Safety', params: undefined } as const;
const NEW_PLACE = { name: 'SafePlaceEditor', params: {} } as const;
const WITHOUT_MAP = { maps: { MapView: null } };

const parent = buildMember({ id: 'parent' });
const child = buildMember({ id: 'child', role: 'child', display_name: 'Lena' });
const records = {
  members: [parent, child],
  'safe-places': [buildPlace()],
  'child-locations': [buildLocation()],
};

function pressButton(name: string): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => fakeControls.location.reset());

test('the list of positions works without a map key', async () => {
  await renderApp({ member: parent, records, destination: SAFETY, services: WITHOUT_MAP });

  expect(screen.getByText('Lena · at School')).toBeOnTheScreen();
});

test('a Safe Place can be set without a map key', async () => {
  const { replica } = await renderApp({ destination: NEW_PLACE, services: WITHOUT_MAP });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Pool');
  await pressButton('Use my location');
  await pressButton('Save');

  const [mutation] = replica.store.getState().unsentMutations;
  expect(mutation?.body).toMatchObject({ name: 'Pool', lat: 48.15, lng: 11.56, radius_m: 200 });
});

test('a latitude out of range gets a field error', async () => {
  await renderApp({ destination: NEW_PLACE });

  fireEvent.changeText(screen.getByLabelText('Latitude'), '90,5');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number from −90 to 90.')).toBeOnTheScreen();
});

test('“On my way” shows at once, even offline', async () => {
  await renderApp({
    member: parent,
    records: { ...records, 'safety-alerts': [buildAlert()] },
    destination: SAFETY,
  });

  await pressButton('On my way, Lena');

  expect(screen.getByText(/Amina: “On my way”/)).toBeOnTheScreen();
});

test('a child’s failed request says “Not sent” and is not queued', async () => {
  const { replica } = await renderApp({ member: child, records, destination: SAFETY });

  await pressButton('Share My Location');

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  expect(replica.store.getState().unsentMutations).toEqual([]);
});

test('declining the disclosure shows no system prompt', async () => {
  await renderApp({ member: child, records, destination: SAFETY });

  await userEvent.press(screen.getByRole('switch', { name: 'Automatic alerts' }));
  await pressButton('Not now');

  expect(screen.getByRole('switch', { name: 'Automatic alerts' })).not.toBeChecked();
});

test('a dismissed request can be reopened from Safety', async () => {
  const { replica } = await renderApp({ member: child, records, destination: SAFETY });
  await act(async () => replica.addHistory('location-requests', [buildRequest()]));

  await pressButton('Close');
  await pressButton('Answer');

  expect(screen.getByRole('button', { name: 'Decline' })).toBeOnTheScreen();
});

test('an adult is not allowed on Safety', async () => {
  await renderApp({ member: buildMember({ role: 'adult' }), destination: SAFETY });

  expect(screen.getByText('Safety is for parents and children')).toBeOnTheScreen();
});
