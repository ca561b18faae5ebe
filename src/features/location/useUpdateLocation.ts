import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateAccount } from '@/api/account';
import { fetchNearestPlace } from '@/api/places';
import { type Account, setAccount } from '@/features/session/sessionStore';
import type { Coordinates } from '@/services/coordinates';

import { getPlaceName } from './placeNames';

interface HomeLocation {
  pin: Coordinates;
  /** An empty label is replaced by the name of the nearest place. */
  label: string;
  radiusKm: number;
}

export function useUpdateLocation(): UseMutationResult<Account, Error, HomeLocation> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ pin, label, radiusKm }) => {
      const homeLabel = label.trim() || getPlaceName(await fetchNearestPlace(pin));
      return updateAccount({ homeLat: pin.lat, homeLng: pin.lng, homeLabel, radiusKm });
    },
    onSuccess: (account) => {
      setAccount(account);
      // Distances and nearby results in every feature depend on the home point.
      void queryClient.invalidateQueries();
    },
  });
}
