import { screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const email = 'layla@example.com';

beforeEach(() => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ email });
  renderWithProviders(<ForgotPasswordScreen />, { account: null });
});

test('a requested code leads to Reset password', async () => {
  apiMock.onPost('/auth/forgot', { email }).reply(204);

  await pressButton('Send code');

  await waitFor(() => {
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/reset-password',
      params: { email },
    });
  });
});

test('a refused request stays on the screen and names the limit', async () => {
  apiMock.onPost('/auth/forgot').reply(429, { code: 'too_many_reset_emails', message: '' });

  await pressButton('Send code');

  expect(await screen.findByText(/Too many codes requested/)).toBeOnTheScreen();
  expect(router.navigate).not.toHaveBeenCalled();
});
