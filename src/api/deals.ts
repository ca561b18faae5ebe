import { apiClient } from './client';
import type { Schemas } from './types';

export type Deal = Schemas['DealResponse'];
export type DealAnswer = 'confirm' | 'deny';
export type NewReview = Schemas['NewReview'];

export async function getConversationDeal(conversationId: string): Promise<Deal | null> {
  const { data } = await apiClient.get<Schemas['ConversationDeal']>(
    `/conversations/${conversationId}/deal`,
  );
  return data.deal;
}

export async function answerDeal(dealId: string, answer: DealAnswer): Promise<Deal> {
  const { data } = await apiClient.post<Deal>(`/deals/${dealId}/${answer}`);
  return data;
}

export async function leaveReview(dealId: string, review: NewReview): Promise<Deal> {
  const { data } = await apiClient.post<Deal>(`/deals/${dealId}/reviews`, review);
  return data;
}
