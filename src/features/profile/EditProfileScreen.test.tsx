import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { getAccount } from '@/features/session/sessionStore';
import type { Services } from '@/services/services';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { EditProfileScreen } from './EditProfileScreen';

jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

const AVATAR_URL = '/media/avatar.jpg';

function acceptChanges(): void {
  apiMock.onPatch('/account').reply(({ data }) => [200, createAccount(JSON.parse(data))]);
}

function isLeavingPrevented(): boolean | undefined {
  return jest.mocked(usePreventRemove).mock.lastCall?.[0];
}

async function saveName(name: string): Promise<void> {
  renderWithProviders(<EditProfileScreen />);
  await fillFields({ 'Display name': name });
  await pressButton('Save');
}

async function pickAvatar(): Promise<Services> {
  const { services } = renderWithProviders(<EditProfileScreen />);
  const photo = { uri: 'file:///gallery/me.jpg', width: 800, height: 800 };
  jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([photo]);
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  return services;
}

test('a saved name updates the account and closes the screen', async () => {
  acceptChanges();

  await saveName(' ليلى ');

  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(getAccount()?.displayName).toBe('ليلى');
  expect(isLeavingPrevented()).toBe(false);
});

test('a name that failed to save is kept and guarded', async () => {
  apiMock.onPatch('/account').networkError();

  await saveName('Lulu');

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Lulu');
  expect(isLeavingPrevented()).toBe(true);
});

test('a picked photo becomes the avatar', async () => {
  apiMock.onPost('/media').reply(201, { url: AVATAR_URL });
  acceptChanges();

  await pickAvatar();

  expect(await screen.findByText('Your photo is saved.')).toBeOnTheScreen();
  expect(getAccount()?.avatarUrl).toBe(AVATAR_URL);
});

test('a failed upload is reported and leaves no file behind', async () => {
  apiMock.onPost('/media').networkError();

  const { photoStore } = await pickAvatar();

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(photoStore.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});

test('the avatar can be removed', async () => {
  acceptChanges();
  renderWithProviders(<EditProfileScreen />, { account: createAccount({ avatarUrl: AVATAR_URL }) });

  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect(await screen.findByText('Your photo is removed.')).toBeOnTheScreen();
  expect(JSON.parse(apiMock.history.patch[0]?.data)).toEqual({ avatarUrl: null });
});
