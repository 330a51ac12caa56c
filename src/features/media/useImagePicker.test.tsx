import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Images } from '@/platform/interfaces/images';
import { fakeImages } from '@dev/fakes/images';
import { SAMPLE_PICTURE } from '@dev/fakes/samplePicture';
import { renderApp } from '@dev/testing/renderApp';

async function openPicker(images: Partial<Images>): Promise<void> {
  await renderApp({
    destination: { name: 'NoteEditor', params: {} },
    services: { images: { ...fakeImages, ...images } },
  });
  fireEvent.press(await screen.findByLabelText('Add a photo'));
}

test('a denied camera offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await openPicker({ pickImage: async () => 'denied' });

  fireEvent.press(await screen.findByText('Take a photo'));
  await fireEvent.press(await screen.findByText('Open Settings'));

  await screen.findByLabelText('Add a photo');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a photo that cannot be saved is reported', async () => {
  await openPicker({ saveFile: () => Promise.reject(new Error('The disk is full')) });

  fireEvent.press(await screen.findByText('Choose from library'));

  expect(await screen.findByText('Couldn’t add this photo. Try another one.')).toBeOnTheScreen();
});

test('a photo whose pick was interrupted can still be used', async () => {
  await openPicker({ takeInterruptedPick: async () => SAMPLE_PICTURE });

  fireEvent.press(await screen.findByText('Use the photo from just now'));

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});
