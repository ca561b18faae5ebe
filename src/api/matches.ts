import { apiClient } from './client';
import type { Schemas } from './types';

export type SwapMatch = Schemas['SwapMatch'];

/** Returns the matches of one own listing, or of all of them. Mutual matches come first. */
export async function getMatches(listingId?: string): Promise<SwapMatch[]> {
  const { data } = await apiClient.get<Schemas['SwapMatchPage']>('/matches', {
    params: { listingId },
  });
  return data.items;
}
