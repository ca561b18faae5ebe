import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Conversation } from '@/api/conversations';
import type { Offer } from '@/api/offers';
import { queryClient } from '@/api/queryClient';
import { PagedList } from '@/components/PagedList';
import { resetMemberData } from '@/features/session/memberData';
import { apiMock } from '@/testing/apiMock';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  messagePhoto,
  VIEWER_ID,
} from '@/testing/chatFactories';
import { createOffer } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { applyNewMessage } from '../cacheUpdates';
import { setComposerDraft } from '../composerDrafts';
import { enqueueMessage } from '../outbox/outboxStore';
import { chatKeys } from '../queryKeys';
import { ChatsScreen } from './ChatsScreen';

function renderChats(...items: Conversation[]): void {
  apiMock.onGet('/conversations').reply(200, { items, nextCursor: null });
  renderWithProviders(<ChatsScreen />);
}

beforeEach(resetMemberData);

it('shows a skeleton while loading', async () => {
  renderChats();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await screen.findByText('No chats yet');
});

it('prompts a member with no chats to browse', async () => {
  renderChats();

  fireEvent.press(await screen.findByRole('button', { name: 'Browse listings' }));

  expect(router.navigate).toHaveBeenCalledWith('/');
});

it('shows an error with a retry, not the empty state, when the server answers 503', async () => {
  apiMock.onGet('/conversations').replyOnce(503);
  renderChats(createConversation());

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Omar')).toBeOnTheScreen();
});

it('shows cached chats while offline', async () => {
  const pages = [{ items: [createConversation()], nextCursor: null }];
  queryClient.setQueryData(chatKeys.list, { pages, pageParams: [null] });
  onlineManager.setOnline(false);

  renderChats();

  expect(await screen.findByText('Omar')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('opens the conversation of a row', async () => {
  renderChats(createConversation());

  fireEvent.press(await screen.findByText('Omar'));

  expect(router.navigate).toHaveBeenCalledWith(`/conversations/${CONVERSATION_ID}`);
});

it('shows the unread count', async () => {
  renderChats(createConversation({ lastMessage: createMessage(2), unreadCount: 2 }));

  expect(await screen.findByRole('button', { name: /2 unread messages/ })).toBeOnTheScreen();
});

it.each([
  ['You: Message 1', { senderId: VIEWER_ID }],
  ['Photo', { text: null, photo: messagePhoto }],
  ['Shared a location', { text: null, lat: 0, lng: 0 }],
  ['Made an offer', { text: null, offerId: 'offer-1' }],
  ['This message was removed', { text: null, isRemoved: true }],
])('summarizes the last message as "%s"', async (expectedText, overrides) => {
  renderChats(createConversation({ lastMessage: createMessage(1, overrides) }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each<[string, Partial<Offer>]>([
  ['Swap offer: Reading chair for Film camera', {}],
  [
    'Your offer: Film camera + JOD 10 for Reading chair',
    { senderId: VIEWER_ID, amountMinor: 10_000 },
  ],
  ['Price offer: JOD 40', { kind: 'price', amountMinor: 40_000 }],
  ['Counter-offer: JOD 40', { kind: 'price', amountMinor: 40_000, counteredOfferId: 'offer-0' }],
  ['Accepted: JOD 40', { kind: 'price', amountMinor: 40_000, status: 'accepted' }],
])('summarizes an offer as "%s"', async (expectedText, overrides) => {
  apiMock.onGet('/offers/offer-1').reply(200, createOffer(overrides));
  const lastMessage = createMessage(1, { text: null, offerId: 'offer-1' });

  renderChats(createConversation({ lastMessage }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a queued message instead of the last stored one', async () => {
  enqueueMessage(CONVERSATION_ID, { kind: 'text', text: 'On my way' });

  renderChats(createConversation({ lastMessage: createMessage(1) }));

  expect(await screen.findByText('You: On my way')).toBeOnTheScreen();
});

it('shows text that was typed but not sent', async () => {
  setComposerDraft(CONVERSATION_ID, 'See you at');

  renderChats(createConversation({ lastMessage: createMessage(1) }));

  expect(await screen.findByText('Draft: See you at')).toBeOnTheScreen();
});

it('names a deleted member "Deleted member"', async () => {
  const { otherMember } = createConversation();

  renderChats(createConversation({ otherMember: { ...otherMember, isDeleted: true } }));

  expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
});

it('moves a conversation to the top when it gets a message', async () => {
  renderChats(createConversation({ id: 'conversation-2' }), createConversation());
  await screen.findAllByText('Omar');

  act(() => applyNewMessage(queryClient, createMessage(1)));
  await screen.findByText('Message 1');

  const rows = screen.UNSAFE_getByType(PagedList).props.data;
  expect(rows).toMatchObject([{ id: CONVERSATION_ID }, { id: 'conversation-2' }]);
});
