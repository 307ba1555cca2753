import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { openSettingsRow, pressButton, renderApp } from '../../../../test/app';

let mockSelectedOption;
const mockResize = jest.fn();
const mockSaveImage = jest.fn(async () => ({ uri: 'file:///cache/photo.jpg' }));

jest.mock('@expo/react-native-action-sheet', () => ({
  ActionSheetProvider: ({ children }) => children,
  useActionSheet: () => ({
    showActionSheetWithOptions: ({ options }, onSelect) =>
      onSelect(options.indexOf(mockSelectedOption)),
  }),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///house.heic', width: 3024, height: 4032 }],
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSaveImage }),
    }),
  },
}));

async function selectPhotoOption(option) {
  mockSelectedOption = option;
  await openSettingsRow('Photo');
}

function renderWithPhoto(options = {}) {
  return renderApp({
    ...options,
    beforeRender: ({ server, networkId }) =>
      server.getHostedNetwork(networkId).updateNetwork({ photoVersion: 'v1' }),
  });
}

test('a library photo is uploaded as a reduced JPEG', async () => {
  const app = await renderApp();

  await selectPhotoOption('Choose a photo');

  await screen.findByLabelText('Photo of Front House');
  expect(launchImageLibraryAsync).toHaveBeenCalled();
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(app.server.getHostedNetwork(app.networkId).photo.toString()).toContain(
    'file:///cache/photo.jpg',
  );
});

test('a denied camera permission links to the system settings', async () => {
  const { services } = await renderApp();

  await selectPhotoOption('Take a photo');
  await pressButton('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledWith('app');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the owner removes the photo after a confirmation', async () => {
  const app = await renderWithPhoto();

  await selectPhotoOption('Remove photo');
  await screen.findByText('Remove this photo?');
  await pressButton('Remove photo');

  await screen.findByText('Show your property on its card');
  expect(app.getRecords().network.photoVersion).toBeNull();
});

test('a removed member’s cached photos are erased', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const { server, networkId, user } = await renderWithPhoto({
    startScreen: 'networks',
    role: 'member',
  });
  await screen.findByLabelText('Photo of Front House');

  server.setRole(networkId, user.id, null);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});
