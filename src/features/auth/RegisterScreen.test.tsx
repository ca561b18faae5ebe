import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccount } from '@/features/session/sessionStore';
import { apiMock } from '@/testing/apiMock';
import { createAuthResponse } from '@/testing/createAuthResponse';
import { fillFields, pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { RegisterScreen } from './RegisterScreen';

const VALID_FIELDS = {
  'Display name': ' Layla ',
  'E-mail': 'layla@example.com ',
  Password: ' long enough',
  'Confirm password': ' long enough',
};

async function submitForm(overrides: Partial<typeof VALID_FIELDS> = {}): Promise<void> {
  renderWithProviders(<RegisterScreen />, { account: null });
  await fillFields({ ...VALID_FIELDS, ...overrides });
  await pressButton('Register');
}

test('a registration starts the session', async () => {
  apiMock.onPost('/auth/register').reply(201, createAuthResponse());

  await submitForm();

  await waitFor(() => expect(getAccount()?.displayName).toBe('Layla'));
});

test('the name and address are trimmed, and the password is sent as typed', async () => {
  await submitForm();

  expect(JSON.parse(apiMock.history.post[0]?.data)).toEqual({
    displayName: 'Layla',
    email: 'layla@example.com',
    password: ' long enough',
    language: 'en',
  });
});

test.each([
  [{ 'Display name': '   ' }, 'Enter your name.'],
  [{ 'Display name': 'ل'.repeat(51) }, 'Use 50 characters or fewer.'],
  [{ 'E-mail': '' }, 'Enter your e-mail.'],
  [{ 'E-mail': 'layla@example' }, 'Enter an address like name@example.com.'],
  [{ Password: '😀😀😀😀' }, 'Use 8 characters or more.'],
  [{ Password: 'x'.repeat(129) }, 'Use 128 characters or fewer.'],
  [{ 'Confirm password': 'something else' }, "The passwords don't match."],
])('invalid input %# is refused before any request', async (overrides, message) => {
  await submitForm(overrides);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('a taken address is reported once, on its field', async () => {
  const body = { code: 'email_taken', message: '', fieldErrors: { email: 'email_taken' } };
  apiMock.onPost('/auth/register').reply(409, body);

  await submitForm();

  expect(await screen.findAllByText(/already has an account/)).toHaveLength(1);
});

test('a connection error keeps the input for a retry', async () => {
  apiMock.onPost('/auth/register').networkErrorOnce();
  apiMock.onPost('/auth/register').replyOnce(201, createAuthResponse());
  await submitForm();
  await screen.findByText(/Can't connect/);

  await pressButton('Try again');

  await waitFor(() => expect(getAccount()).not.toBeNull());
});

test('a pending registration shows progress and is not sent twice', async () => {
  apiMock.onPost('/auth/register').reply(() => new Promise(() => undefined));
  await submitForm();

  await act(async () => fireEvent(screen.getByLabelText('Confirm password'), 'submitEditing'));

  expect(screen.getByRole('button', { name: 'Register' })).toBeBusy();
  expect(apiMock.history.post).toHaveLength(1);
});

test.each([
  ['Community rules', '/rules'],
  ['Privacy', '/privacy'],
])('the link to %s opens %s', (name, pathname) => {
  renderWithProviders(<RegisterScreen />, { account: null });

  fireEvent.press(screen.getByRole('link', { name }));

  expect(router.navigate).toHaveBeenCalledWith(pathname);
});
