import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { TopUpRow } from '../db/tables/topUps';
import type { TimeRange } from './timeRange';

const BATCH_SIZE = 250;
const TIME_COLUMNS = { capture: 'paidAt', refund: 'refundedAt' } as const;

export type EntryType = keyof typeof TIME_COLUMNS;

export interface StatementEntry extends Pick<
  TopUpRow,
  'reference' | 'receiptNumber' | 'cardNumber' | 'passName'
> {
  type: EntryType;
  occurredAt: Date;
  /** Negative for a refund. */
  amountCents: number;
  cardAlias: string | null;
}

interface EntryFilter extends TimeRange {
  userId: string;
  linkId: string | undefined;
}

/** Pages by key, one query for each batch, so no connection is held while the client is slow. */
async function* readEntriesOfType(
  db: Database,
  { userId, linkId, start, end }: EntryFilter,
  type: EntryType,
): AsyncGenerator<StatementEntry, undefined> {
  const time = sql.ref<Date>(TIME_COLUMNS[type]);
  let query = db
    .selectFrom('topUps')
    .select(['sequence', 'reference', 'receiptNumber', 'cardNumber', 'passName', 'capturedCents'])
    .select((eb) => [
      time.as('occurredAt'),
      // A Date would lose the microseconds of the key.
      eb.cast<string>(time, 'text').as('timeKey'),
      eb
        .selectFrom('cardLinks')
        .select('alias')
        .whereRef('cardLinks.id', '=', 'topUps.linkId')
        .as('cardAlias'),
    ])
    .where('userId', '=', userId)
    .where(time, '<', end)
    .orderBy(time)
    .orderBy('sequence')
    .limit(BATCH_SIZE);
  if (linkId) query = query.where('linkId', '=', linkId);

  let rows = await query.where(time, '>=', start).execute();
  while (true) {
    for (const row of rows) {
      yield {
        ...row,
        type,
        amountCents: type === 'refund' ? -row.capturedCents : row.capturedCents,
      };
    }
    const lastRow = rows[BATCH_SIZE - 1];
    if (!lastRow) return;
    const isAfterLastRow = sql<boolean>`(${time}, sequence) > (${lastRow.timeKey}, ${lastRow.sequence})`;
    rows = await query.where(isAfterLastRow).execute();
  }
}

/** Yields each capture and each refund that matches `filter`, oldest first. */
export async function* readStatementEntries(
  db: Database,
  filter: EntryFilter,
): AsyncGenerator<StatementEntry> {
  const refunds = readEntriesOfType(db, filter, 'refund');
  let refund = (await refunds.next()).value;
  for await (const capture of readEntriesOfType(db, filter, 'capture')) {
    while (refund && refund.occurredAt < capture.occurredAt) {
      yield refund;
      refund = (await refunds.next()).value;
    }
    yield capture;
  }
  if (refund) yield refund;
  yield* refunds;
}
