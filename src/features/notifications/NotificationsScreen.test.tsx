import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Notification } from '@/api/notifications';
import { apiMock } from '@/testing/apiMock';
import { createNotification } from '@/testing/notificationFactory';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

function renderList(...items: Notification[]): void {
  apiMock.onGet('/notifications').reply(200, { items, nextCursor: null });
  renderWithProviders(<NotificationsScreen />);
}

it('shows a skeleton, then the empty state', async () => {
  renderList();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('recovers from a 503 through the retry button', async () => {
  apiMock.onGet('/notifications').replyOnce(503);
  renderList(createNotification());

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Is it available?')).toBeOnTheScreen();
});

it('says that it is offline when nothing is cached', async () => {
  onlineManager.setOnline(false);
  renderList();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it.each([
  ['message', 'target-1', '/conversations/target-1'],
  ['reserved', 'target-1', '/conversations/target-1'],
  ['match', 'target-1', '/matches?listingId=target-1'],
  ['saved_search', 'target-1', '/listings/target-1'],
  ['content_removed', null, '/rules'],
] as const)('opens the target of a %s notification', async (kind, targetId, path) => {
  renderList(createNotification({ kind, targetId }));

  fireEvent.press(await screen.findByText('Is it available?'));

  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith(path));
});

it('marks a tapped notification as read on the server', async () => {
  renderList(createNotification());

  fireEvent.press(await screen.findByText('Is it available?'));

  await waitFor(() =>
    expect(apiMock.history.post[0]?.url).toBe('/notifications/notification-1/read'),
  );
});

it('shows every row as read before the server has answered', async () => {
  apiMock.onPost('/notifications/read').reply(() => new Promise(() => undefined));
  renderList(createNotification(), createNotification({ id: 'notification-2' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0));
});

it('restores the unread state when marking all fails', async () => {
  apiMock.onPost('/notifications/read').networkError();
  renderList(createNotification());

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await screen.findByText(/Can't connect/);
  expect(await screen.findByLabelText(/^Unread/)).toBeOnTheScreen();
});

it('opens the list from a bell that shows the unread count', async () => {
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount: 3 });
  renderWithProviders(<NotificationBell />);

  fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 3' }));

  expect(router.navigate).toHaveBeenCalledWith('/notifications');
});
