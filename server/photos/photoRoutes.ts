import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { consumeRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { HOUR_MS } from '../time';
import { createPhotoReader } from './photoReader';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The photo, with room for the boundaries and headers of the form. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;
const PHOTO_RATE_LIMIT: RateLimit = { name: 'photo', maxCount: 120, windowMs: HOUR_MS };

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('unsupported_media_type');
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError('payload_too_large');
  }
  try {
    const file = await request.file();
    const content = await file?.toBuffer();
    if (content && file?.fieldname === 'photo') return content;
  } catch (error) {
    // The parser's other errors, such as a missing boundary, carry no status code.
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new ApiError(isTooLarge ? 'payload_too_large' : 'invalid_request');
  }
  throw new ApiError('photo_invalid');
}

export async function registerPhotoRoutes(api: Api, context: ServerContext): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  });
  const reader = createPhotoReader();
  api.addHook('onClose', async () => reader.close());

  const schema = { response: { 200: z.object({ number: z.string() }) } };
  api.post('/cards/read-photo', { schema }, async (request) => {
    await consumeRateLimit(context, PHOTO_RATE_LIMIT, request.caller.userId);
    const photo = await receivePhoto(request);
    const config = await context.catalog.getConfig();
    return { number: await reader.readCardNumber(photo, config) };
  });
}
