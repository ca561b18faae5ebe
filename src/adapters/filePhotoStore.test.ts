import { File, Paths } from 'expo-file-system';

import { compressPhoto } from './compressPhoto';
import { filePhotoStore } from './filePhotoStore';

jest.mock('./compressPhoto');

async function saveCameraPhoto(): Promise<string> {
  const compressedFile = new File(Paths.cache, 'compressed.jpg');
  compressedFile.write('jpeg bytes');
  jest.mocked(compressPhoto).mockResolvedValue({ uri: compressedFile.uri, width: 4, height: 3 });
  const stored = await filePhotoStore.savePhoto({ uri: 'file:///a.heic', width: 8, height: 6 });
  return stored.fileName;
}

function isStored(fileName: string): boolean {
  return new File(filePhotoStore.getUri(fileName)).exists;
}

it('keeps the compressed photo in the document directory', async () => {
  const fileName = await saveCameraPhoto();

  expect(await new File(Paths.document, 'photos', fileName).text()).toBe('jpeg bytes');
});

it("describes a photo in the shape that React Native's FormData uploads", async () => {
  const fileName = await saveCameraPhoto();

  expect(await filePhotoStore.createFilePart(fileName)).toEqual({
    uri: filePhotoStore.getUri(fileName),
    name: fileName,
    type: 'image/jpeg',
  });
});

it('deletes only the named photo', async () => {
  const fileNames = [await saveCameraPhoto(), await saveCameraPhoto()] as const;

  await filePhotoStore.deletePhoto(fileNames[0]);

  expect(fileNames.map(isStored)).toEqual([false, true]);
});

it('ignores the deletion of a missing photo', async () => {
  await expect(filePhotoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

it('deletes all photos', async () => {
  const fileNames = [await saveCameraPhoto(), await saveCameraPhoto()];

  await filePhotoStore.deleteAllPhotos();

  expect(fileNames.map(isStored)).toEqual([false, false]);
});
