import type { Coordinates } from '@/services/coordinates';

import { apiClient } from './client';
import type { Schemas } from './types';

export type Place = Schemas['Place'];

export async function searchPlaces(
  text: string,
  origin: Coordinates | undefined,
  signal: AbortSignal,
): Promise<Place[]> {
  const { data } = await apiClient.get<Schemas['PlaceList']>('/places', {
    params: { q: text, ...origin },
    signal,
  });
  return data.items;
}

export async function fetchNearestPlace(point: Coordinates): Promise<Place> {
  const { data } = await apiClient.get<Place>('/places/nearest', { params: point });
  return data;
}

export async function fetchLocalCurrencies(point: Coordinates): Promise<Schemas['Currency'][]> {
  const { data } = await apiClient.get<Schemas['CurrencyList']>('/places/currencies', {
    params: point,
  });
  return data.items;
}

export async function fetchCountry(device: {
  timeZone: string | null;
  regionCode: string | null;
}): Promise<Schemas['Country']> {
  const { data } = await apiClient.get<Schemas['Country']>('/places/country', { params: device });
  return data;
}
