export const photoStrings = {
  title: 'Photo',
  empty: 'Show your property on its card',
  present: 'Shown on this network’s card',
  saving: 'Saving…',
  label: 'Photo of {{name}}',
  actions: { camera: 'Take a photo', library: 'Choose a photo', remove: 'Remove photo' },
  saved: 'Photo saved.',
  removeTitle: 'Remove this photo?',
  removeMessage: 'It’s removed for everyone who shares these lights.',
  removed: 'Photo removed.',
  cameraDenied: 'Eavelight isn’t allowed to use the camera.',
  openSettings: 'Open settings',
} as const;
