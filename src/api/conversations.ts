import { apiClient } from './client';
import type { Schemas } from './types';

export type Conversation = Schemas['Conversation'];
export type ConversationPage = Schemas['ConversationPage'];
export type Message = Schemas['Message'];

export const MESSAGE_PAGE_SIZE = 50;

export async function getConversations(cursor?: string): Promise<ConversationPage> {
  const { data } = await apiClient.get<ConversationPage>('/conversations', { params: { cursor } });
  return data;
}

export async function getConversation(conversationId: string): Promise<Conversation> {
  const { data } = await apiClient.get<Conversation>(`/conversations/${conversationId}`);
  return data;
}

/** Returns the member's conversation about the listing, which the server creates on first use. */
export async function openConversation(listingId: string): Promise<Conversation> {
  const { data } = await apiClient.post<Conversation>('/conversations', { listingId });
  return data;
}

export async function getUnreadTotal(): Promise<number> {
  const { data } = await apiClient.get<Schemas['UnreadTotal']>('/conversations/unread-count');
  return data.totalUnreadCount;
}

/** Returns the page that follows `afterSequenceNumber`, or the newest page when it is omitted. */
export async function getMessages(
  conversationId: string,
  afterSequenceNumber?: number,
): Promise<Message[]> {
  const { data } = await apiClient.get<Schemas['MessagePage']>(
    `/conversations/${conversationId}/messages`,
    { params: { afterSequenceNumber, pageSize: MESSAGE_PAGE_SIZE } },
  );
  return data.items;
}
