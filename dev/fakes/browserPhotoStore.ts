import { compressPhoto } from '@/adapters/compressPhoto';
import type { PhotoStore } from '@/services/photoStore';

/** Keeps the photos in the origin's private file system, so that they survive a reload. */
export async function openBrowserPhotoStore(): Promise<PhotoStore> {
  const directory = await navigator.storage.getDirectory();
  const objectUrls = new Map<string, string>();

  async function readFile(fileName: string): Promise<File> {
    return (await directory.getFileHandle(fileName)).getFile();
  }

  async function deletePhoto(fileName: string): Promise<void> {
    if (objectUrls.delete(fileName)) await directory.removeEntry(fileName);
  }

  for await (const fileName of directory.keys()) {
    objectUrls.set(fileName, URL.createObjectURL(await readFile(fileName)));
  }

  return {
    async savePhoto(photo) {
      const { uri, width, height } = await compressPhoto(photo.uri);
      const fileName = `${crypto.randomUUID()}.jpg`;
      const file = await directory.getFileHandle(fileName, { create: true });
      await (await fetch(uri)).body?.pipeTo(await file.createWritable());
      objectUrls.set(fileName, uri);
      return { fileName, width, height };
    },
    getUri: (fileName) => objectUrls.get(fileName) ?? '',
    createFilePart: readFile,
    deletePhoto,
    async deleteAllPhotos() {
      await Promise.all([...objectUrls.keys()].map(deletePhoto));
    },
  };
}
