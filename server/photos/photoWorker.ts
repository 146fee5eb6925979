import type { CardNumberFormat } from '../../domain/cardNumber';
import type { ParseResult } from '../../domain/errors';
import { decodePhoto } from './decodePhoto';
import { findCardNumber } from './ocr/findCardNumber';
import { loadOcrModels, type OcrModels } from './ocr/models';

export interface PhotoTask {
  photo: Uint8Array;
  format: CardNumberFormat;
}

let models: OcrModels | undefined;

/** The entry point of the worker thread, which runs one task at a time. */
export async function runPhotoTask({ photo, format }: PhotoTask): Promise<ParseResult<string>> {
  const image = await decodePhoto(photo);
  if (!image) return { ok: false, code: 'photo_invalid' };
  models ??= await loadOcrModels();
  const number = await findCardNumber({ models, image, format });
  return number ? { ok: true, value: number } : { ok: false, code: 'photo_unreadable' };
}
