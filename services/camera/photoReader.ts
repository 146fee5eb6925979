import type { CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fetchNumberFromPhoto } from '../api/cardLinking';
import { createPhotoPart, deletePhoto } from './photoFile';

/** Enough for the server's OCR, and about a tenth of the bytes of a full-size photo. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the card number that the server reads in `photo`. Leaves no copy on the device. */
export async function readNumberFromPhoto(photo: CameraCapturedPicture): Promise<string> {
  const uploadUri = await shrinkPhoto(photo).finally(() => deletePhoto(photo.uri));
  try {
    const form = new FormData();
    form.append('photo', await createPhotoPart(uploadUri));
    return await fetchNumberFromPhoto(form);
  } finally {
    deletePhoto(uploadUri);
  }
}

/** Re-encoding also drops the EXIF data, which may hold a location. */
async function shrinkPhoto({ uri, width, height }: CameraCapturedPicture): Promise<string> {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(width * scale) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
