import { fakeImages } from '@dev/fakes/images';
import { SAMPLE_PICTURE } from '@dev/fakes/samplePicture';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Images } from '@/platform/interfaces/images';

async function openPicker(images: Partial<Images>): Promise<void> {
  await renderApp({
    destination: { name: 'NoteEditor', params: {} },
    services: { images: { ...fakeImages, ...images }, crashReporter: { reportError: jest.fn() } },
  });
  const button = await screen.findByLabelText('Add a photo');
  await act(async () => fireEvent.press(button));
}

async function tapText(text: string): Promise<void> {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

test('a denied camera offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await openPicker({ pickImage: async () => 'denied' });

  await tapText('Take a photo');
  await tapText('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a photo that cannot be saved is reported', async () => {
  await openPicker({ saveFile: () => Promise.reject(new Error('The disk is full')) });

  await tapText('Choose from library');

  expect(await screen.findByText('Couldn’t add this photo. Try another one.')).toBeOnTheScreen();
});

test('a photo whose pick was interrupted can still be used', async () => {
  await openPicker({ takeInterruptedPick: async () => SAMPLE_PICTURE });

  await tapText('Use the photo from just now');

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});
