import type { PermissionStatus } from './permission';

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Returns temporary files in any format that the device produces, HEIC included. */
export interface PhotoPicker {
  /** Needs no permission. Resolves to an empty array when the member cancels. */
  pickFromLibrary(maxCount: number): Promise<LocalPhoto[]>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Needs the camera permission. Resolves to `null` when the member cancels. */
  takePhoto(): Promise<LocalPhoto | null>;
}
