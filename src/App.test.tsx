import { renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';

import * as searchIndex from '@/features/search/searchIndex';
import { openDestination } from '@/lib/navigation';
import { enqueueMutation } from '@/store/mutations';
import { updatePreferences } from '@/store/preferences';

test('a screen that crashes shows a way back, and keeps the queue', async () => {
  const { replica } = await renderApp();
  await act(async () => enqueueMutation({ route: 'lists', label: 'Groceries' }));
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(searchIndex, 'searchRecords').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await act(async () => openDestination({ name: 'Search', params: undefined }));

  await userEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(replica.store.getState().unsentMutations).toHaveLength(1);
});

test("the chosen appearance also applies to the system's own controls", async () => {
  const setNativeAppearance = jest.fn();
  await renderApp({ services: { setNativeAppearance } });

  await act(() => updatePreferences({ appearance: 'dark' }));

  expect(setNativeAppearance.mock.calls).toEqual([['dark']]);
});
