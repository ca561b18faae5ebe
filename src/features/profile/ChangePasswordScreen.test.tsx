import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock } from '@/testing/apiMock';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ChangePasswordScreen } from './ChangePasswordScreen';

const currentPassword = 'old password';
const newPassword = 'new password';

async function submitForm(): Promise<void> {
  renderWithProviders(<ChangePasswordScreen />);
  await fillFields({
    'Current password': currentPassword,
    'New password': newPassword,
    'Confirm password': newPassword,
  });
  await pressButton('Save password');
}

test('a changed password closes the screen', async () => {
  apiMock.onPut('/account/password', { currentPassword, newPassword }).reply(204);

  await submitForm();

  await waitFor(() => expect(router.back).toHaveBeenCalled());
});

test('a wrong current password is a field error', async () => {
  const fieldErrors = { currentPassword: 'incorrect_password' };
  const body = { code: 'validation_failed', message: '', fieldErrors };
  apiMock.onPut('/account/password').reply(422, body);

  await submitForm();

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});
