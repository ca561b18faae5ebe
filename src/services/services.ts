import type { ComponentType } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { CrashReporter } from './crashReporter';
import type { DeviceLocation } from './deviceLocation';
import type { LayoutDirection } from './layoutDirection';
import type { MapViewProps } from './mapView';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { PushService } from './pushService';
import type { TokenStore } from './tokenStore';

/** What the app needs from the device and its build. The entry module supplies it. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  deviceLocation: DeviceLocation;
  layoutDirection: LayoutDirection;
  MapView: ComponentType<MapViewProps>;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  push: PushService;
  tokenStore: TokenStore;
}
