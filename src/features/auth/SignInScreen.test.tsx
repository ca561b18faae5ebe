import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSessionStore } from '@/features/session/sessionStore';
import { apiMock } from '@/testing/apiMock';
import { createAuthResponse } from '@/testing/createAuthResponse';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SignInScreen } from './SignInScreen';

async function renderFilledForm(): Promise<ReturnType<typeof renderWithProviders>> {
  const view = renderWithProviders(<SignInScreen />, { account: null });
  await fillFields({ 'E-mail': 'layla@example.com', Password: 'long enough' });
  return view;
}

test('a sign-in stores the tokens', async () => {
  apiMock.onPost('/auth/login').reply(200, createAuthResponse());
  const { services } = await renderFilledForm();

  await pressButton('Sign in');

  await waitFor(() => expect(useSessionStore.getState().account).not.toBeNull());
  expect(await services.tokenStore.getTokens()).toMatchObject({ refreshToken: 'refresh-token' });
});

test.each([
  [401, 'invalid_credentials', 'The e-mail or password is wrong.'],
  [429, 'too_many_sign_ins', 'Too many wrong attempts. Try again in 15 minutes.'],
])('a %i is a form error with no retry', async (status, code, message) => {
  apiMock.onPost('/auth/login').reply(status, { code, message: '' });
  await renderFilledForm();

  await pressButton('Sign in');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a timeout offers a retry', async () => {
  apiMock.onPost('/auth/login').timeout();
  await renderFilledForm();

  await pressButton('Sign in');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("a suspended member is given the operator's address", async () => {
  apiMock.onPost('/auth/login').reply(403, { code: 'account_suspended', message: '' });
  apiMock.onGet('/contact').reply(200, { email: 'hello@example.com' });
  await renderFilledForm();

  await pressButton('Sign in');

  expect(await screen.findByText('hello@example.com')).toBeOnTheScreen();
});

test('an expired session is explained', async () => {
  await renderFilledForm();

  await act(async () => useSessionStore.setState({ isExpired: true }));

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test('Forgot password receives the typed address', async () => {
  await renderFilledForm();

  await pressButton('Forgot password?');

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/forgot-password',
    params: { email: 'layla@example.com' },
  });
});
