import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createDeferred } from '@/testing/createDeferred';
import { renderHookWithProviders } from '@/testing/renderWithProviders';

import { getPreferences, updatePreferences, usePreferencesStore } from './preferencesStore';
import { usePreferencesSync } from './usePreferencesSync';

const { preferences } = createAccount();

function acceptChanges(): void {
  apiMock.onPut('/preferences').reply(({ data }) => [200, { ...preferences, ...JSON.parse(data) }]);
}

function getSentChanges(): unknown[] {
  return apiMock.history.put.map(({ data }) => JSON.parse(data));
}

async function waitUntilSynced(): Promise<void> {
  await waitFor(() => expect(usePreferencesStore.getState().unsyncedChanges).toBeNull());
}

beforeEach(() => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

test("the account's preferences are adopted", () => {
  const account = createAccount({ preferences: { ...preferences, theme: 'dark' } });

  renderHookWithProviders(usePreferencesSync, { account });

  expect(getPreferences().theme).toBe('dark');
});

test('only the changed preference is sent', async () => {
  acceptChanges();
  renderHookWithProviders(usePreferencesSync);

  await act(async () => updatePreferences({ theme: 'dark' }));

  await waitUntilSynced();
  expect(getSentChanges()).toEqual([{ theme: 'dark' }]);
});

test('changes made offline are sent together after reconnecting', async () => {
  acceptChanges();
  onlineManager.setOnline(false);
  renderHookWithProviders(usePreferencesSync);
  await act(async () => updatePreferences({ theme: 'dark' }));
  await act(async () => updatePreferences({ notifyMessages: false }));

  await act(async () => onlineManager.setOnline(true));

  await waitUntilSynced();
  expect(getSentChanges()).toEqual([{ theme: 'dark', notifyMessages: false }]);
});

test('a failed change is sent again on return to the foreground', async () => {
  apiMock.onPut('/preferences').replyOnce(503);
  renderHookWithProviders(usePreferencesSync);
  await act(async () => updatePreferences({ theme: 'dark' }));
  await waitFor(() => expect(getSentChanges()).toHaveLength(1));
  acceptChanges();

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  await waitUntilSynced();
  expect(getPreferences().theme).toBe('dark');
});

test('a change made during a request is not undone by its response', async () => {
  const response = createDeferred<[number, unknown]>();
  apiMock.onPut('/preferences').replyOnce(() => response.promise);
  apiMock.onPut('/preferences').reply(() => new Promise(() => undefined));
  renderHookWithProviders(usePreferencesSync);
  await act(async () => updatePreferences({ theme: 'dark' }));
  await act(async () => updatePreferences({ theme: 'light' }));

  await act(async () => response.resolve([200, { ...preferences, theme: 'dark' }]));

  await waitFor(() => expect(getSentChanges()).toEqual([{ theme: 'dark' }, { theme: 'light' }]));
  expect(getPreferences().theme).toBe('light');
});
