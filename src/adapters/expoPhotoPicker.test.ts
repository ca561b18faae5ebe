import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

const first = { uri: 'file:///first.heic', width: 4032, height: 3024 };
const second = { uri: 'file:///second.jpg', width: 800, height: 600 };

it('returns no photos when the library is cancelled', async () => {
  expect(await expoPhotoPicker.pickFromLibrary(6)).toEqual([]);
});

it('drops the photos beyond maxCount', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [first, second] });

  expect(await expoPhotoPicker.pickFromLibrary(1)).toEqual([first]);
});

it('returns the photo that the camera took', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: false, assets: [first] });

  expect(await expoPhotoPicker.takePhoto()).toEqual(first);
});

it('returns null when the camera is cancelled', async () => {
  expect(await expoPhotoPicker.takePhoto()).toBeNull();
});

it('reports a first refusal of the camera as requestable', async () => {
  expect(await expoPhotoPicker.requestCameraPermission()).toBe('requestable');
});
