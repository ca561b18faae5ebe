import { screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { getAccount } from '@/features/session/sessionStore';
import { apiMock } from '@/testing/apiMock';
import { createAuthResponse } from '@/testing/createAuthResponse';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ResetPasswordScreen } from './ResetPasswordScreen';

const email = 'layla@example.com';
const password = 'long enough';

function renderScreen(params: { email?: string } = { email }): void {
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  renderWithProviders(<ResetPasswordScreen />, { account: null });
}

async function submitCode(code: string): Promise<void> {
  renderScreen();
  await fillFields({ Code: code, 'New password': password, 'Confirm password': password });
  await pressButton('Save and sign in');
}

test.each(['01234567', '٠١٢٣٤٥٦٧', ' 0123 4567 '])('the code "%s" signs in', async (code) => {
  const expectedBody = { email, code: '01234567', password };
  apiMock.onPost('/auth/reset', expectedBody).reply(200, createAuthResponse());

  await submitCode(code);

  expect(await screen.findByText('Your password is changed.')).toBeOnTheScreen();
  expect(getAccount()).not.toBeNull();
});

test('an incomplete code uses up no attempt', async () => {
  await submitCode('0123456');

  expect(await screen.findByText('Enter the 8 digits from the e-mail.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('a wrong code is a field error that keeps the new password', async () => {
  const fieldErrors = { code: 'invalid_reset_code' };
  apiMock.onPost('/auth/reset').reply(422, { code: 'validation_failed', message: '', fieldErrors });

  await submitCode('01234567');

  expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(password);
});

test('a new code clears the one that it replaces', async () => {
  apiMock.onPost('/auth/forgot', { email }).reply(204);
  renderScreen();
  await fillFields({ Code: '01234567' });

  await pressButton('Send a new code');

  await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''));
});

test('a link without an address asks for it', () => {
  renderScreen({});

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
