import { apiClient } from './client';
import type { Schemas } from './types';

export async function getFavorites(cursor?: string): Promise<Schemas['ListingPage']> {
  const { data } = await apiClient.get<Schemas['ListingPage']>('/favorites', {
    params: { cursor },
  });
  return data;
}

export async function getFavoriteIds(): Promise<string[]> {
  const { data } = await apiClient.get<Schemas['FavoriteIds']>('/favorites/ids');
  return data.listingIds;
}

export async function addFavorite(listingId: string): Promise<void> {
  await apiClient.put(`/favorites/${listingId}`);
}

export async function removeFavorite(listingId: string): Promise<void> {
  await apiClient.delete(`/favorites/${listingId}`);
}
