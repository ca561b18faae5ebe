import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAccount } from '@/testing/createAccount';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { NotFoundScreen } from './NotFoundScreen';

it.each([
  ['a guest', null, '/welcome'],
  ['a member without a location', createAccount({ homeLat: null }), '/set-location'],
  ['a member', createAccount(), '/'],
])('leads %s to their first screen', async (_, account, expectedPathname) => {
  renderWithProviders(<NotFoundScreen />, { account });

  await userEvent.press(screen.getByRole('button', { name: 'Back to Basta' }));

  expect(router.dismissTo).toHaveBeenCalledWith(expectedPathname);
});
