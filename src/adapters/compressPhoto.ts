import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalPhoto } from '@/services/photoPicker';
import { MAX_PHOTO_EDGE_PIXELS } from '@/services/photoStore';

const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG whose long edge is at most `MAX_PHOTO_EDGE_PIXELS`. */
export async function compressPhoto(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0 or precede the EXIF rotation; the decoded ones are exact.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
    const longEdge = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();

  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // The garbage collector does not see the size of these native bitmaps.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
  }
}
