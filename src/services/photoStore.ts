import type { LocalPhoto } from './photoPicker';

export const MAX_PHOTO_EDGE_PIXELS = 1600;

/** Persist `fileName`, never the URI: iOS moves the app's directory on each update. */
export interface StoredPhoto {
  fileName: string;
  width: number;
  height: number;
}

/** Keeps the photos of drafts and unsent messages across restarts. */
export interface PhotoStore {
  /** Stores an upright JPEG whose long edge is at most `MAX_PHOTO_EDGE_PIXELS`. */
  savePhoto(photo: LocalPhoto): Promise<StoredPhoto>;
  getUri(fileName: string): string;
  /** Returns the value that `FormData.append` takes to upload the file. */
  createFilePart(fileName: string): Promise<Blob>;
  deletePhoto(fileName: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}
