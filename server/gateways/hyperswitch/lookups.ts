import type { z } from 'zod';
import { GatewayError } from '../gatewayError';
import type { HttpReply } from '../httpClient';
import { notFoundSchema } from './replies';

export const PAGE_SIZE = 100;

export function parseUnlessNotFound<Schema extends z.ZodType>(
  reply: HttpReply,
  schema: Schema,
): z.output<Schema> | null {
  if (reply.status !== 404) return reply.parseBody(schema);
  reply.parseBody(notFoundSchema, 404);
  return null;
}

/** Fetches up to `PAGE_SIZE` records created between two ISO timestamps, both included. */
type FetchPage<Item> = (
  from: string,
  to: string,
) => Promise<{ item: Item; createdAt: string | null | undefined }[]>;

/**
 * Yields each record created in [fromMs, toMs) once, by halving the range until it fits in a page.
 * Hyperswitch ignores its payment cursors when a time range is given, and caps the refund offset.
 */
export async function* listByTimeRange<Item>(
  fetchPage: FetchPage<Item>,
  fromMs: number,
  toMs: number,
): AsyncIterable<Item> {
  const page = await fetchPage(new Date(fromMs).toISOString(), new Date(toMs).toISOString());
  if (page.length < PAGE_SIZE) {
    for (const { item, createdAt } of page) {
      if (!createdAt || Date.parse(createdAt) < toMs) yield item;
    }
    return;
  }
  if (toMs - fromMs <= 1) {
    throw new GatewayError('payments', `cannot list ${PAGE_SIZE} records of one millisecond`);
  }
  const middleMs = Math.floor((fromMs + toMs) / 2);
  yield* listByTimeRange(fetchPage, fromMs, middleMs);
  yield* listByTimeRange(fetchPage, middleMs, toMs);
}
