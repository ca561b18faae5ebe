import { router } from 'expo-router';

import { getPreferences } from '@/features/preferences/preferencesStore';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { WelcomeScreen } from './WelcomeScreen';

beforeEach(() => {
  renderWithProviders(<WelcomeScreen />, { account: null });
});

test.each([
  ['Register', '/register'],
  ['Sign in', '/sign-in'],
])('%s opens %s', async (label, pathname) => {
  await pressButton(label);

  expect(router.navigate).toHaveBeenCalledWith(pathname);
});

test('the toggle switches to the language that it names', async () => {
  await pressButton('العربية');
  expect(getPreferences().language).toBe('ar');

  await pressButton('English');
  expect(getPreferences().language).toBe('en');
});
