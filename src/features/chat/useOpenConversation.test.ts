import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { CONVERSATION_ID, createConversation } from '@/testing/chatFactories';
import { renderHookWithProviders } from '@/testing/renderWithProviders';

import { chatKeys } from './queryKeys';
import { useOpenConversation } from './useOpenConversation';

async function openListingConversation(): Promise<void> {
  const { result } = renderHookWithProviders(useOpenConversation);
  await act(() => Promise.allSettled([result.current.mutateAsync('listing-1')]));
}

it('opens the conversation that the server returns', async () => {
  apiMock.onPost('/conversations', { listingId: 'listing-1' }).reply(200, createConversation());

  await openListingConversation();

  expect(router.navigate).toHaveBeenCalledWith(`/conversations/${CONVERSATION_ID}`);
});

it('opens a listed conversation while the server is unreachable', async () => {
  const pages = [{ items: [createConversation()], nextCursor: null }];
  queryClient.setQueryData(chatKeys.list, { pages, pageParams: [null] });
  apiMock.onAny().networkError();

  await openListingConversation();

  expect(router.navigate).toHaveBeenCalledWith(`/conversations/${CONVERSATION_ID}`);
});

it('shows the reason when the server refuses', async () => {
  apiMock.onPost('/conversations').reply(403, { code: 'member_blocked', message: '' });

  await openListingConversation();

  expect(await screen.findByText("You can't message this member")).toBeOnTheScreen();
});
