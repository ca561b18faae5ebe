import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Coordinates } from '@/services/coordinates';
import { useServices } from '@/services/ServicesContext';

export class DevicePositionError extends Error {
  constructor(
    /** `denied` can be asked again; `blocked` needs the system settings. */
    readonly reason: 'denied' | 'blocked' | 'unavailable',
    options?: ErrorOptions,
  ) {
    super(`The device position is ${reason}.`, options);
    this.name = 'DevicePositionError';
  }
}

/** Each `mutate()` asks for the location permission, then reads the position. */
export function useDevicePosition(): UseMutationResult<Coordinates, DevicePositionError, void> {
  const { deviceLocation } = useServices();

  return useMutation({
    mutationFn: async () => {
      const permission = await deviceLocation.requestPermission();
      if (permission !== 'granted') {
        throw new DevicePositionError(permission === 'blocked' ? 'blocked' : 'denied');
      }
      return deviceLocation.getPosition().catch((cause: unknown) => {
        throw new DevicePositionError('unavailable', { cause });
      });
    },
  });
}
