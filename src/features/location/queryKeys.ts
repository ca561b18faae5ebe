import type { Coordinates } from '@/services/coordinates';

export const placeKeys = {
  country: ['places', 'country'] as const,
  currencies: (point: Coordinates) => ['places', 'currencies', point] as const,
  nearest: (point: Coordinates | undefined) => ['places', 'nearest', point] as const,
  search: (text: string, origin: Coordinates | undefined) =>
    ['places', 'search', text, origin] as const,
};
