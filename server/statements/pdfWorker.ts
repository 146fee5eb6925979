import { ReadableStream, type WritableStream } from 'node:stream/web';
import { renderPdfStatement } from './renderPdfStatement';
import type { Statement } from './statement';

export interface PdfTask {
  statement: Statement;
  output: WritableStream<Uint8Array>;
}

/** The entry point of the worker thread. */
export function runPdfTask({ statement, output }: PdfTask): Promise<void> {
  return ReadableStream.from(renderPdfStatement(statement)).pipeTo(output);
}
