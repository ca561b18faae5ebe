import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '@/services/photoStore';

import { compressPhoto } from './compressPhoto';

/** The system may empty the cache directory at any time, but never the document directory. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const filePhotoStore: PhotoStore = {
  async savePhoto(photo) {
    const { uri, width, height } = await compressPhoto(photo.uri);
    const fileName = `${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(fileName));
    return { fileName, width, height };
  },

  getUri: (fileName) => getPhotoFile(fileName).uri,

  async createFilePart(fileName) {
    // React Native's FormData streams a file that has this shape; its DOM typing lacks it.
    const part = { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' };
    return part as unknown as Blob;
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },

  async deleteAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
