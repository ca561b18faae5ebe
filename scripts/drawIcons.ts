/** Draws the app icons in assets/ from the Basta mark. Run with `npx tsx scripts/drawIcons.ts`. */
import sharp from 'sharp';

import { mark } from '../src/lib/theme/mark';
import { palettes } from '../src/lib/theme/palettes';

const { brand, swap, 'on-brand': white } = palettes.light;

interface IconSpec {
  fileName: string;
  size: number;
  /** The share of the image's width that the mark's square takes. */
  markScale: number;
  accentColor: string;
  backgroundColor?: string;
}

// Android crops an adaptive icon to as little as a circle of 61% of its width.
const icons: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.8, accentColor: swap, backgroundColor: brand },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.52, accentColor: swap },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, markScale: 0.52, accentColor: white },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.8, accentColor: swap },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.1, accentColor: white },
];

function buildSvg({ size, markScale, accentColor }: IconSpec): string {
  const viewSize = mark.size / markScale;
  const origin = (mark.size - viewSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${mark.outerAwning}" fill="${white}" />
      <path d="${mark.centerAwning}" fill="${accentColor}" />
      <path d="${mark.arrows}" fill="none" stroke="${white}"
        stroke-width="${mark.arrowStrokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

async function drawIcon(icon: IconSpec): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.toFile(`assets/${icon.fileName}`);
}

void Promise.all(icons.map(drawIcon));
