import * as Location from 'expo-location';

import { expoDeviceLocation } from './expoDeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 31.9, longitude: 35.9 } })),
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

it('reports a permanent refusal as blocked', async () => {
  expect(await expoDeviceLocation.requestPermission()).toBe('blocked');
});

it('returns the position as coordinates', async () => {
  expect(await expoDeviceLocation.getPosition()).toEqual({ lat: 31.9, lng: 35.9 });
});

it('rejects when location services are off', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValueOnce(new Error('disabled'));

  await expect(expoDeviceLocation.getPosition()).rejects.toThrow('disabled');
});
