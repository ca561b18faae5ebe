import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(
  width: number,
  height: number,
): Record<'saveAsync' | 'release' | 'resize', jest.Mock> {
  const saveAsync = jest.fn();
  const release = jest.fn();
  const resize = jest.fn();
  const renderAsync = async (): Promise<object> => ({ width, height, saveAsync, release });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({ renderAsync, resize, release });
  return { saveAsync, release, resize };
}

it.each([
  ['landscape', 4032, 3024, { width: 1600 }],
  ['portrait', 3024, 4032, { height: 1600 }],
])('limits the long edge of a %s photo', async (_, width, height, expectedSize) => {
  const { resize } = mockDecodedImage(width, height);

  await compressPhoto('file:///photo.heic');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { resize } = mockDecodedImage(800, 600);

  await compressPhoto('file:///photo.png');

  expect(resize).not.toHaveBeenCalled();
});

it('saves the photo as JPEG', async () => {
  const { saveAsync } = mockDecodedImage(800, 600);

  await compressPhoto('file:///photo.heic');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the context and both bitmaps when saving fails', async () => {
  const { saveAsync, release } = mockDecodedImage(800, 600);
  saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(compressPhoto('file:///photo.jpg')).rejects.toThrow('disk full');

  expect(release).toHaveBeenCalledTimes(3);
});
