import sharp from 'sharp';

import { colors } from '../../utils/theme';

const SCREEN = { width: 468, height: 1013 };
const CORNER_RADIUS = 32;
const GAP = 24;

function drawFrame(attributes: string): Buffer {
  const { width, height } = SCREEN;
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes}/></svg>`,
  );
}

/** Writes `screenshots` side by side, with rounded corners, as one PNG with a transparent background. */
export async function writeStrip(screenshots: Buffer[], outputPath: string): Promise<void> {
  // The server, which runs in this process, allows only the photo formats.
  sharp.unblock({ operation: ['VipsForeignLoadSvg'] });

  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .resize(SCREEN)
        .composite([
          { input: drawFrame(`fill="none" stroke="${colors.hairline}" stroke-width="4"`) },
          { input: drawFrame('fill="black"'), blend: 'dest-in' },
        ])
        .toBuffer(),
      left: index * (SCREEN.width + GAP),
      top: 0,
    })),
  );
  const width = layers.length * (SCREEN.width + GAP) - GAP;

  await sharp({ create: { width, height: SCREEN.height, channels: 4, background: 'transparent' } })
    .composite(layers)
    .png({ palette: true, effort: 10, dither: 1 })
    .toFile(outputPath);
}
