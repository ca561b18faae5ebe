import type { Services } from '@/services/services';

import { expoBackgroundTask } from './expoBackgroundTask';
import { expoDeviceLocation } from './expoDeviceLocation';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoPushService } from './expoPushService';
import { filePhotoStore } from './filePhotoStore';
import { NativeMapView } from './map/NativeMapView';
import { nativeLayoutDirection } from './nativeLayoutDirection';
import { secureTokenStore } from './secureTokenStore';

/** The services that are the same in every phone build. */
export const deviceServices: Omit<Services, 'apiUrl' | 'crashReporter'> = {
  backgroundTask: expoBackgroundTask,
  deviceLocation: expoDeviceLocation,
  layoutDirection: nativeLayoutDirection,
  MapView: NativeMapView,
  photoPicker: expoPhotoPicker,
  photoStore: filePhotoStore,
  push: expoPushService,
  tokenStore: secureTokenStore,
};
