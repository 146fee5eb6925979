import path from 'node:path';

import sharp from 'sharp';

import { logoGeometry } from '../components/brand/logoGeometry';
import { colors } from '../utils/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
/** Android may mask everything outside the central 66/108 of an adaptive icon. */
const ADAPTIVE_ICON_MARGIN = 24;

const { size, cornerRadius, route, coin } = logoGeometry;

const MARK = `
  <path d="${route.d}" fill="none" stroke="${colors.surface}" stroke-width="${route.strokeWidth}" stroke-linecap="round"/>
  <circle cx="${coin.cx}" cy="${coin.cy}" r="${coin.r}" fill="${colors.brandOrange}"/>`;

function drawTile(radius: number): string {
  return `
    <linearGradient id="tile" x2="1" y2="1">
      <stop stop-color="${colors.primaryDark}"/>
      <stop offset="0.7" stop-color="${colors.primary}"/>
    </linearGradient>
    <rect width="${size}" height="${size}" rx="${radius}" fill="url(#tile)"/>`;
}

function rasterizeSvg(content: string, widthPixels: number, margin = 0): ReturnType<typeof sharp> {
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPixels}" height="${widthPixels}" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function renderIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store refuses an icon with an alpha channel.
    'icon.png': rasterizeSvg(drawTile(0) + MARK, 1024).removeAlpha(),
    'adaptive-icon.png': rasterizeSvg(MARK, 1024, ADAPTIVE_ICON_MARGIN),
    'favicon.png': rasterizeSvg(drawTile(cornerRadius) + MARK, 96),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
    console.log(`Wrote assets/images/${fileName}`);
  }
}

void renderIcons();
