import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { ConversationScreen } from '@/features/chat/conversation/ConversationScreen';
import { useRealtime } from '@/features/realtime/useRealtime';
import { resetMemberData } from '@/features/session/memberData';

import { CONVERSATION_ID } from './chatFactories';
import { renderWithProviders } from './renderWithProviders';
import { socketMock } from './socketMock';

function ConnectedConversation(): ReactElement {
  useRealtime();
  return <ConversationScreen conversationId={CONVERSATION_ID} />;
}

beforeEach(async () => {
  // FlatList renders from a timer, which must fire inside `act`.
  jest.useFakeTimers();
  await resetMemberData();
});

/** Renders the conversation of a `FakeChatServer`, connected and fully loaded. */
export async function renderConversation(
  options?: Parameters<typeof renderWithProviders>[1],
): Promise<ReturnType<typeof renderWithProviders>> {
  const result = renderWithProviders(<ConnectedConversation />, options);
  await screen.findByText('Blue reading chair');
  await act(async () => socketMock.acceptConnection());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => jest.runOnlyPendingTimersAsync());
  return result;
}
