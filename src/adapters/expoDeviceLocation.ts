import * as Location from 'expo-location';

import type { DeviceLocation } from '@/services/deviceLocation';

import { toPermissionStatus } from './toPermissionStatus';

export const expoDeviceLocation: DeviceLocation = {
  async requestPermission() {
    return toPermissionStatus(await Location.requestForegroundPermissionsAsync());
  },

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
