import type { Page } from '@playwright/test';
import sharp from 'sharp';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a JPEG of one color. */
export async function createImage({
  color = '#5B8DB8',
  width = 800,
  height = 600,
} = {}): Promise<ImageFile> {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Runs `openPicker`, and answers the photo picker that it opens with `files`. */
export async function pickPhotos(
  page: Page,
  files: ImageFile[] | string[],
  openPicker: () => Promise<void>,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}
