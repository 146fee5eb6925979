import path from 'node:path';
import type { CardNumberFormat } from '../../domain/cardNumber';
import type { ParseResult } from '../../domain/errors';
import { ApiError, unwrapParseResult } from '../http/apiError';
import { createThreadPool } from '../threadPool';
import { assertPhotoAccepted } from './decodePhoto';
import type { PhotoTask } from './photoWorker';

const MAX_QUEUED_PHOTO_COUNT = 8;

export interface PhotoReader {
  /** Throws `ApiError` if the photo is refused, shows no number, or the queue is full. */
  readCardNumber(photo: Uint8Array, format: CardNumberFormat): Promise<string>;
  close(): Promise<void>;
}

/** The thread starts, and loads the models, with the first photo. */
export function createPhotoReader(): PhotoReader {
  const threadPool = createThreadPool<PhotoTask, ParseResult<string>>({
    filename: path.join(__dirname, 'photoWorker.ts'),
    name: 'runPhotoTask',
  });

  return {
    async readCardNumber(photo, format) {
      await assertPhotoAccepted(photo);
      if (threadPool.queueSize >= MAX_QUEUED_PHOTO_COUNT) throw new ApiError('service_unavailable');
      return unwrapParseResult(await threadPool.run({ photo, format }));
    },
    close: () => threadPool.destroy(),
  };
}
