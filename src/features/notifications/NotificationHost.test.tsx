import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';

import type { Notification } from '@/api/notifications';
import { connectSocket, disconnectSocket } from '@/api/socket';
import { activateConversation } from '@/features/chat/activeConversation';
import { resetMemberData } from '@/features/session/memberData';
import type { PushService } from '@/services/pushService';
import { apiMock } from '@/testing/apiMock';
import { CONVERSATION_ID } from '@/testing/chatFactories';
import { createMockServices } from '@/testing/mockServices';
import { createNotification } from '@/testing/notificationFactory';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { socketMock } from '@/testing/socketMock';

import { NotificationHost } from './NotificationHost';

async function renderHost(services = createMockServices()): Promise<PushService> {
  renderWithProviders(<NotificationHost />, { services });
  await act(async () => {
    connectSocket();
    socketMock.acceptConnection();
  });
  return services.push;
}

async function receiveNotification(overrides: Partial<Notification> = {}): Promise<void> {
  await act(async () => socketMock.receive('notification:new', createNotification(overrides)));
}

beforeEach(async () => {
  focusManager.setFocused(true);
  jest.mocked(usePathname).mockReturnValue('/');
  await resetMemberData();
});

afterEach(() => {
  disconnectSocket();
  jest.useRealTimers();
});

describe('in the foreground', () => {
  it('shows a banner and no system notification', async () => {
    const push = await renderHost();

    await receiveNotification();

    expect(screen.getByText('Is it available?')).toBeOnTheScreen();
    expect(push.showNotification).not.toHaveBeenCalled();
  });

  it('opens the target of a tapped banner', async () => {
    await renderHost();
    await receiveNotification();

    await act(async () => fireEvent.press(screen.getByText('Is it available?')));

    expect(router.navigate).toHaveBeenCalledWith(`/conversations/${CONVERSATION_ID}`);
  });

  it('hides the banner after 5 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await renderHost();
    await receiveNotification();

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByText('Is it available?')).not.toBeOnTheScreen();
  });

  it('shows no banner for the open conversation', async () => {
    await renderHost();
    const deactivateConversation = activateConversation(CONVERSATION_ID);

    await receiveNotification();
    deactivateConversation();

    expect(screen.queryByText('Is it available?')).not.toBeOnTheScreen();
  });

  it('shows no message banner over the Chats list', async () => {
    jest.mocked(usePathname).mockReturnValue('/chats');
    await renderHost();

    await receiveNotification();

    expect(screen.queryByText('Is it available?')).not.toBeOnTheScreen();
  });

  it('shows no banner when the toggle is off', async () => {
    await renderHost();

    await receiveNotification({ shouldAlert: false });

    expect(screen.queryByText('Is it available?')).not.toBeOnTheScreen();
  });

  it('shows a banner for a notification that the push service reports', async () => {
    const push = await renderHost();

    act(() => jest.mocked(push.onNotification).mock.lastCall?.[0](createNotification()));

    expect(screen.getByText('Is it available?')).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  beforeEach(() => focusManager.setFocused(false));

  it('shows a system notification, even for the open conversation', async () => {
    const push = await renderHost();
    const deactivateConversation = activateConversation(CONVERSATION_ID);

    await receiveNotification();
    deactivateConversation();

    expect(push.showNotification).toHaveBeenCalledWith(createNotification());
  });

  it('shows no system notification when the toggle is off', async () => {
    const push = await renderHost();

    await receiveNotification({ shouldAlert: false });

    expect(push.showNotification).not.toHaveBeenCalled();
  });

  it('shows what was missed when the socket connects', async () => {
    apiMock.onGet('/notifications').reply(200, { items: [createNotification()], nextCursor: null });

    const push = await renderHost();

    await waitFor(() => expect(push.showNotification).toHaveBeenCalledWith(createNotification()));
  });
});

describe('a tap that launched the app', () => {
  async function launchFromTap(kind: string): Promise<void> {
    const services = createMockServices();
    jest.mocked(services.push.onNotificationOpen).mockImplementation((listener) => {
      listener({ ...createNotification(), kind });
      return jest.fn();
    });
    await renderHost(services);
  }

  it('opens the target once', async () => {
    await launchFromTap('message');

    expect(jest.mocked(router.navigate).mock.calls).toEqual([
      [`/conversations/${CONVERSATION_ID}`],
    ]);
  });

  it('opens the list for an unknown kind', async () => {
    await launchFromTap('from_a_newer_server');

    expect(router.navigate).toHaveBeenCalledWith('/notifications');
  });
});
