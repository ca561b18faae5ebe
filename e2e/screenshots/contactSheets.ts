import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { ROOT_DIRECTORY } from '../support/environment';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const COLUMN_COUNT = 5;
const CELL = { width: 390, height: 844 };
const GAP = 12;
const CAPTION_HEIGHT = 26;

/** Playwright's global setup: empties the directory, and returns the teardown that joins the images. */
export default async function prepareContactSheets(): Promise<() => Promise<void>> {
  await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  await mkdir(SCREENSHOT_DIRECTORY);

  return async () => {
    for (const variant of await readdir(SCREENSHOT_DIRECTORY)) {
      const directory = path.join(SCREENSHOT_DIRECTORY, variant);
      const files = (await readdir(directory)).sort().map((name) => path.join(directory, name));
      for (let index = 0; index * COLUMN_COUNT < files.length; index += 1) {
        const sheetFiles = files.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT);
        await writeContactSheet(sheetFiles, `${directory}-${index + 1}.png`);
      }
    }
  };
}

async function writeContactSheet(files: string[], outputPath: string): Promise<void> {
  const cells = await Promise.all(files.map(createCell));
  const width = files.length * (CELL.width + GAP) + GAP;
  const height = CAPTION_HEIGHT + CELL.height + GAP;
  await sharp({ create: { width, height, channels: 3, background: '#C9CFCD' } })
    .composite(cells.flat())
    .toFile(outputPath);
}

async function createCell(file: string, index: number): Promise<OverlayOptions[]> {
  const left = GAP + index * (CELL.width + GAP);
  const image = await sharp(file)
    .resize({ ...CELL, fit: 'inside' })
    .toBuffer();
  return [
    { input: { text: { text: path.parse(file).name, dpi: 90, rgba: true } }, left, top: 7 },
    { input: image, left, top: CAPTION_HEIGHT },
  ];
}
