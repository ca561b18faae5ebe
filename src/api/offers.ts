import { apiClient } from './client';
import type { Schemas } from './types';

export type Offer = Schemas['OfferResponse'];
export type OfferItem = Schemas['OfferItemResponse'];
export type OfferTerms = Schemas['OfferTerms'];
export type OfferDecision = 'accept' | 'decline' | 'withdraw' | 'cancel';

export async function getOffer(offerId: string): Promise<Offer> {
  const { data } = await apiClient.get<Offer>(`/offers/${offerId}`);
  return data;
}

/** Returns the newest offer, which is the only one that can be pending or accepted. */
export async function getLatestOffer(conversationId: string): Promise<Offer | null> {
  const { data } = await apiClient.get<Schemas['OfferPage']>(
    `/conversations/${conversationId}/offers`,
    { params: { pageSize: 1 } },
  );
  return data.items[0] ?? null;
}

export async function makeOffer(conversationId: string, terms: OfferTerms): Promise<Offer> {
  const { data } = await apiClient.post<Offer>(`/conversations/${conversationId}/offers`, terms);
  return data;
}

export async function counterOffer(offerId: string, terms: OfferTerms): Promise<Offer> {
  const { data } = await apiClient.post<Offer>(`/offers/${offerId}/counter`, terms);
  return data;
}

export async function decideOffer(offerId: string, decision: OfferDecision): Promise<Offer> {
  const { data } = await apiClient.post<Offer>(`/offers/${offerId}/${decision}`);
  return data;
}
