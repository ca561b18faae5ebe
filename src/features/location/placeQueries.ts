import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';

import {
  fetchCountry,
  fetchLocalCurrencies,
  fetchNearestPlace,
  type Place,
  searchPlaces,
} from '@/api/places';
import type { Schemas } from '@/api/types';
import type { Coordinates } from '@/services/coordinates';

import { placeKeys } from './queryKeys';

/** The gazetteer changes only with a server release, and its answers are not needed offline. */
const GAZETTEER_OPTIONS = { staleTime: Infinity, gcTime: 60_000, meta: { persist: false } };

export function usePlaceSearch(
  text: string,
  origin: Coordinates | undefined,
): UseQueryResult<Place[]> {
  return useQuery({
    ...GAZETTEER_OPTIONS,
    queryKey: placeKeys.search(text, origin),
    queryFn: ({ signal }) => searchPlaces(text, origin, signal),
    placeholderData: keepPreviousData,
  });
}

export function useNearestPlace(point: Coordinates | undefined): UseQueryResult<Place> {
  return useQuery({
    ...GAZETTEER_OPTIONS,
    queryKey: placeKeys.nearest(point),
    queryFn: point ? () => fetchNearestPlace(point) : skipToken,
  });
}

/** Returns the currencies in use around `point`. The first is that of its country. */
export function useLocalCurrencies(point: Coordinates): UseQueryResult<Schemas['Currency'][]> {
  return useQuery({
    ...GAZETTEER_OPTIONS,
    queryKey: placeKeys.currencies(point),
    queryFn: () => fetchLocalCurrencies(point),
  });
}

/** Returns the country that the device's time zone and region suggest. */
export function useDeviceCountry(isEnabled: boolean): UseQueryResult<Schemas['Country']> {
  return useQuery({
    ...GAZETTEER_OPTIONS,
    queryKey: placeKeys.country,
    queryFn: () =>
      fetchCountry({
        timeZone: getCalendars()[0].timeZone,
        regionCode: getLocales()[0].regionCode,
      }),
    enabled: isEnabled,
  });
}
