import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Services } from '@/services/services';
import { createMockServices } from '@/testing/mockServices';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { PhotoSourceSheet } from './PhotoSourceSheet';

const PHOTO = { uri: 'file:///camera/IMG_1.HEIC', width: 4032, height: 3024 };
const onPick = jest.fn();
let services: Services;

beforeEach(() => {
  services = createMockServices();
});

function chooseSource(name: string): void {
  renderWithProviders(
    <PhotoSourceSheet isOpen onClose={jest.fn()} maxCount={2} onPick={onPick} />,
    { services },
  );
  fireEvent.press(screen.getByRole('button', { name }));
}

function getPickedFileNames(): string[] {
  return onPick.mock.calls.map(([photo]) => photo.fileName);
}

test('stores each gallery photo and reports them in order', async () => {
  jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([PHOTO, PHOTO]);

  chooseSource('Choose from gallery');

  await waitFor(() => expect(getPickedFileNames()).toEqual(['photo-1.jpg', 'photo-2.jpg']));
});

test('stores the photo that the camera takes', async () => {
  jest.mocked(services.photoPicker.takePhoto).mockResolvedValue(PHOTO);

  chooseSource('Take a photo');

  await waitFor(() => expect(getPickedFileNames()).toEqual(['photo-1.jpg']));
});

test('says so when the gallery returns more photos than fit', async () => {
  jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([PHOTO, PHOTO, PHOTO]);

  chooseSource('Choose from gallery');

  expect(await screen.findByText(/only room for 2/)).toBeVisible();
  expect(onPick).toHaveBeenCalledTimes(2);
});

test('reports an unreadable photo and keeps the others', async () => {
  jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([PHOTO, PHOTO]);
  jest.mocked(services.photoStore.savePhoto).mockRejectedValueOnce(new Error('Cannot decode'));

  chooseSource('Choose from gallery');

  expect(await screen.findByText(/Couldn't open that photo/)).toBeVisible();
  expect(onPick).toHaveBeenCalledTimes(1);
});

test('explains a denied camera permission', async () => {
  jest.mocked(services.photoPicker.requestCameraPermission).mockResolvedValue('requestable');

  chooseSource('Take a photo');

  expect(await screen.findByText(/needs the camera/)).toBeVisible();
  expect(services.photoPicker.takePhoto).not.toHaveBeenCalled();
});

test('leads to the system settings when the camera permission is blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.mocked(services.photoPicker.requestCameraPermission).mockResolvedValue('blocked');

  chooseSource('Take a photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});
