import path from 'node:path';
import { Piscina } from 'piscina';
import type { CardNumberFormat } from '../../domain/cardNumber';
import type { ParseResult } from '../../domain/errors';
import { ApiError, unwrapParseResult } from '../http/apiError';
import { MINUTE_MS } from '../time';
import { assertPhotoAccepted } from './decodePhoto';
import type { PhotoTask } from './photoWorker';

const MAX_QUEUED_PHOTO_COUNT = 8;
/** An idle thread exits after this time, which releases the memory of the models. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export interface PhotoReader {
  /** Throws `ApiError` if the photo is refused, shows no number, or the queue is full. */
  readCardNumber(photo: Uint8Array, format: CardNumberFormat): Promise<string>;
  close(): Promise<void>;
}

/** The thread starts, and loads the models, with the first photo. */
export function createPhotoReader(): PhotoReader {
  const threadPool = new Piscina<PhotoTask, ParseResult<string>>({
    filename: path.join(__dirname, 'photoWorker.ts'),
    name: 'runPhotoTask',
    // A worker thread does not inherit the TypeScript loader of the main thread.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // With the default limits, V8 lets the garbage of many photos accumulate.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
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
