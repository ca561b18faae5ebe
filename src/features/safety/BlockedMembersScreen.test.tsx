import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { createConversation } from '@/testing/chatFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BlockedMembersScreen } from './BlockedMembersScreen';

const block = { member: createConversation().otherMember, blockedAt: '2027-01-05T09:00:00Z' };

it('shows an error, not the empty state, when the server answers 503', async () => {
  apiMock.onGet('/blocks').reply(503);

  renderWithProviders(<BlockedMembersScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows the empty state once the last member is unblocked', async () => {
  apiMock.onGet('/blocks').replyOnce(200, { items: [block], nextCursor: null });
  apiMock.onGet('/blocks').reply(200, { items: [], nextCursor: null });
  apiMock.onDelete(`/blocks/${block.member.id}`).reply(204);
  renderWithProviders(<BlockedMembersScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('keeps the member and says why when unblocking fails', async () => {
  apiMock.onGet('/blocks').reply(200, { items: [block], nextCursor: null });
  apiMock.onDelete().networkError();
  renderWithProviders(<BlockedMembersScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  await screen.findByText(/Can't connect/);
  expect(screen.getByText('Omar')).toBeOnTheScreen();
});
