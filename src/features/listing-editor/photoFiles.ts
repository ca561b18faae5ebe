import type { PhotoStore } from '@/services/photoStore';

import type { EditorPhoto } from './formValues';

export function deletePhotoFiles(photoStore: PhotoStore, photos: EditorPhoto[]): void {
  for (const { fileName } of photos) {
    if (fileName !== null) void photoStore.deletePhoto(fileName);
  }
}
