import sharp from 'sharp';
import { ApiError } from '../http/apiError';
import type { RgbImage } from './ocr/sampleRegion';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_DECODED_SIDE_PIXELS = 2000;

// Uploads are untrusted, so no other parser of libvips (SVG, TIFF, HEIF) ever sees them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});
// The operation cache would keep photos in memory after their requests.
sharp.cache(false);

/** Checks the format and the pixel count from the header, without decoding any pixel. */
export async function assertPhotoAccepted(photo: Uint8Array): Promise<void> {
  let pixelCount: number;
  try {
    const { width, height } = await sharp(photo, { limitInputPixels: false }).metadata();
    pixelCount = width * height;
  } catch {
    throw new ApiError('photo_invalid');
  }
  if (pixelCount > MAX_PIXEL_COUNT) throw new ApiError('payload_too_large');
}

/** Returns null if the pixel data is corrupt or truncated. */
export async function decodePhoto(photo: Uint8Array): Promise<RgbImage | null> {
  try {
    // The default level, `warning`, refuses the slightly irregular JPEGs of some cameras.
    const { data, info } = await sharp(photo, { autoOrient: true, failOn: 'error' })
      .resize(MAX_DECODED_SIDE_PIXELS, MAX_DECODED_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}
