import path from 'node:path';
import {
  ReadableStream,
  TransformStream,
  type TransformStreamDefaultController,
} from 'node:stream/web';
import { createThreadPool } from '../threadPool';
import type { PdfTask } from './pdfWorker';
import type { Statement } from './statement';

/** High, because a task also lasts while its client is slow to download. */
const MAX_CONCURRENT_STATEMENTS = 100;

interface PdfRenderer {
  renderStatement(statement: Statement): AsyncIterable<Uint8Array>;
  close(): Promise<void>;
}

/** Draws statements on a thread of their own, where they delay no other request. */
export function createPdfRenderer(): PdfRenderer {
  const threadPool = createThreadPool<PdfTask, void>({
    filename: path.join(__dirname, 'pdfWorker.ts'),
    name: 'runPdfTask',
    concurrentTasksPerWorker: MAX_CONCURRENT_STATEMENTS,
    // The default blocks the thread between tasks, and with it the messages of the streams.
    atomics: 'disabled',
  });

  /** Transferred streams carry back-pressure and cancellation across the thread boundary. */
  function renderStatement(statement: Statement): AsyncIterable<Uint8Array> {
    let controller: TransformStreamDefaultController<Uint8Array>;
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
      start: (streamController) => (controller = streamController),
    });
    const entries = ReadableStream.from(statement.entries);
    const task = { statement: { ...statement, entries }, output: writable };
    threadPool
      .run(task, { transferList: [entries, writable] })
      .catch((error: unknown) => controller.error(error));
    return readable;
  }

  return { renderStatement, close: () => threadPool.destroy() };
}
