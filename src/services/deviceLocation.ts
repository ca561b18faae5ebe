import type { Coordinates } from './coordinates';
import type { PermissionStatus } from './permission';

export interface DeviceLocation {
  /** Shows the system prompt when the status is `requestable`. */
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without permission, with location services off, or when no fix is available. */
  getPosition(): Promise<Coordinates>;
}
