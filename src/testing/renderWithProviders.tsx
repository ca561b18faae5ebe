import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  cleanup,
  configure,
  render,
  renderHook,
  type RenderHookResult,
} from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { loadTokens } from '@/api/tokens';
import { hideToast } from '@/components/toastStore';
import { expireSession } from '@/features/session/session';
import { type Account, useSessionStore } from '@/features/session/sessionStore';
import { AppProviders } from '@/features/shell/AppProviders';
import { i18n, type Language } from '@/lib/i18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

import { createAccount } from './createAccount';
import { createMockServices } from './mockServices';

interface ProviderOptions {
  /** The signed-in member, or `null` for a guest. The default is `createAccount()`. */
  account?: Account | null;
  language?: Language;
  services?: Services;
}

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  // A finite `gcTime` leaves a timer that keeps Jest from exiting.
  mutations: { ...mutations, gcTime: Infinity },
});
// Query results reach components from a timer, which is outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(() => {
  cleanup();
  queryClient.clear();
  hideToast();
  onlineManager.setOnline(true);
});

/** Renders `element` as the app does. Answer its requests with `apiMock`. */
export function renderWithProviders(
  element: ReactElement,
  { services = createMockServices(), ...options }: ProviderOptions = {},
): ReturnType<typeof render> & { services: Services } {
  return { ...render(element, { wrapper: createWrapper(services, options) }), services };
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  { services = createMockServices(), ...options }: ProviderOptions = {},
): RenderHookResult<Result, unknown> & { services: Services } {
  return { ...renderHook(useHook, { wrapper: createWrapper(services, options) }), services };
}

function createWrapper(
  services: Services,
  { account = createAccount(), language = 'en' }: ProviderOptions,
): (props: { children: ReactNode }) => ReactElement {
  configureApiClient({ apiUrl: services.apiUrl, onRefreshRefused: expireSession });
  void loadTokens(services.tokenStore);
  useSessionStore.setState({ account, isExpired: false, dataOwnerId: account?.id ?? null });
  void i18n.changeLanguage(language);

  return function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AppProviders theme="light">{children}</AppProviders>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
