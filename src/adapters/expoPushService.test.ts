import * as Notifications from 'expo-notifications';

import { expoPushService } from './expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const content = { title: 'Omar', body: 'Is it available?' };
const data = { kind: 'message', targetId: 'conversation-1' };
const pushNotification = { id: 'notification-1', ...content, ...data };
const notification = { request: { identifier: 'notification-1', content: { ...content, data } } };

describe('register', () => {
  it("returns the device's token", async () => {
    expect(await expoPushService.register()).toBe('device-token');
  });

  it('returns null without permission', async () => {
    library.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await expoPushService.register()).toBeNull();
  });

  it('returns null in a build that has no push transport', async () => {
    library.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No FirebaseApp'));

    expect(await expoPushService.register()).toBeNull();
  });
});

it('creates the Android channel before it asks for permission', async () => {
  library.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await expoPushService.requestPermission()).toBe('granted');
});

it('shows a notification at once, under its own ID', async () => {
  await expoPushService.showNotification(pushNotification);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'notification-1',
    content: { ...content, sound: true, data },
    trigger: { channelId: 'default' },
  });
});

it('reports a notification that arrives in the foreground', () => {
  const listener = jest.fn();
  expoPushService.onNotification(listener);

  library.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(listener).toHaveBeenCalledWith(pushNotification);
});

describe('onNotificationOpen', () => {
  it('reports a tapped notification', () => {
    const listener = jest.fn();
    expoPushService.onNotificationOpen(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

    expect(listener).toHaveBeenCalledWith(pushNotification);
  });

  it('reports the notification that launched the app once', () => {
    library.getLastNotificationResponse.mockReturnValue({ notification });
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    expoPushService.onNotificationOpen(listener);
    expoPushService.onNotificationOpen(listener);

    expect(listener.mock.calls).toEqual([[pushNotification]]);
  });

  it('removes the subscription on unsubscribe', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });

    expoPushService.onNotificationOpen(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});
