import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import { expireSession, signOut } from '@/features/session/session';
import { type Account, useSessionStore } from '@/features/session/sessionStore';
import { ServicesContext } from '@/services/ServicesContext';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createMockServices } from '@/testing/mockServices';

import { startDirectionReload } from './directionReload';

jest.unmock('expo-router');
// With a cold cache, the first test transforms every screen of the app.
jest.setTimeout(180_000);

type LaunchedApp = ReturnType<typeof renderRouter>;

/** Launches the real routes at `initialUrl`, with a server that never answers. */
async function launchAt(initialUrl: string, account: Account | null): Promise<LaunchedApp> {
  const services = createMockServices();
  useSessionStore.setState({ account, isExpired: false });
  if (account) await services.tokenStore.setTokens({ accessToken: 'a', refreshToken: 'r' });
  apiMock.onAny().reply(() => new Promise(() => undefined));

  const app = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => undefined);
  return app;
}

function findSelectedTab(name: string): Promise<unknown> {
  return screen.findByRole('tab', { name, selected: true });
}

afterEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
});

it('opens Welcome for a guest who follows a link to a member screen', async () => {
  const app = await launchAt('/notifications', null);

  await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
});

it('opens Set location for a member without a location', async () => {
  const app = await launchAt('/', createAccount({ homeLat: null, homeLng: null }));

  await waitFor(() => expect(app.getPathname()).toBe('/set-location'));
});

it('goes back to Browse from a screen that a link opened', async () => {
  await launchAt('/notifications', createAccount());

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await findSelectedTab('Browse')).toBeOnTheScreen();
});

it('reopens the screen on which the layout direction was switched', async () => {
  const { layoutDirection } = createMockServices();
  await startDirectionReload(layoutDirection, { direction: 'ltr', pathname: '/profile' });

  await launchAt('/', createAccount());

  expect(await findSelectedTab('Profile')).toBeOnTheScreen();
});

it.each([
  ['a sign-out', signOut, '/welcome'],
  ['an expired session', expireSession, '/sign-in'],
])('leaves the member screens after %s', async (_, endSession, expectedPathname) => {
  const app = await launchAt('/profile', createAccount());
  await findSelectedTab('Profile');

  await act(endSession);

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
});
