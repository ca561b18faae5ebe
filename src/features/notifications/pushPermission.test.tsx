import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Button, Linking } from 'react-native';

import type { PermissionStatus } from '@/services/permission';
import type { PushService } from '@/services/pushService';
import { apiMock } from '@/testing/apiMock';
import { createMockServices } from '@/testing/mockServices';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { NotificationHost } from './NotificationHost';
import { PushPermissionBanner } from './PushPermissionBanner';
import { useRequestPushPermission } from './useRequestPushPermission';

function SendButton(): ReactElement {
  return <Button title="Send" onPress={useRequestPushPermission()} />;
}

function renderWithPermission(status: PermissionStatus): PushService {
  const services = createMockServices();
  jest.mocked(services.push.getPermission).mockResolvedValue(status);
  apiMock.onPut('/account/push-token').reply(204);
  renderWithProviders(
    <>
      <NotificationHost />
      <PushPermissionBanner />
      <SendButton />
    </>,
    { services },
  );
  return services.push;
}

function getSavedTokens(): unknown[] {
  return apiMock.history.put.map(({ data }) => JSON.parse(data));
}

beforeEach(() => AsyncStorage.clear());

it('stores the token at launch when the permission is granted', async () => {
  renderWithPermission('granted');

  await waitFor(() => expect(getSavedTokens()).toEqual([{ token: 'device-token' }]));
});

it('neither prompts nor registers at launch without the permission', async () => {
  const push = renderWithPermission('requestable');

  await screen.findByText(/Notifications are off/);

  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.register).not.toHaveBeenCalled();
});

it('prompts at the first message, then stores the token', async () => {
  renderWithPermission('requestable');
  await screen.findByText(/Notifications are off/);

  fireEvent.press(screen.getByText(/^Send$/i));

  await waitFor(() => expect(getSavedTokens()).toEqual([{ token: 'device-token' }]));
});

it('does not prompt at later messages after a refusal', async () => {
  const push = renderWithPermission('requestable');
  jest.mocked(push.requestPermission).mockResolvedValue('requestable');
  await screen.findByText(/Notifications are off/);
  fireEvent.press(screen.getByText(/^Send$/i));
  await waitFor(() => expect(push.requestPermission).toHaveBeenCalled());

  await act(async () => fireEvent.press(screen.getByText(/^Send$/i)));

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

it('hides the banner once its button has obtained the permission', async () => {
  renderWithPermission('requestable');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
});

it('opens the system settings when the permission is blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderWithPermission('blocked');

  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(openSettings).toHaveBeenCalled();
});
