export const media = {
  addPhoto: 'Add a photo',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  useLastPhoto: 'Use the photo from just now',
  cameraDeniedTitle: 'The camera is turned off',
  cameraDeniedMessage:
    'Allow Porchlight to use the camera in Settings, or choose a photo from your library.',
  pickFailed: 'Couldn’t add this photo. Try another one.',
  notLoaded: '{{label}}, not loaded',
  loadFailed: 'Couldn’t load this photo. You may be offline, or it was removed.',
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
};
