import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { renderPdfStatement } from '../../../server/statements/renderPdfStatement';
import { openStatement } from '../../../server/statements/statement';
import { getSuccessBody } from '../../support/apiClient';
import { readPdfText } from '../../support/readPdfText';
import type { Rider } from '../../support/rider';
import { setUpBackend } from '../../support/setUpBackend';

const TOP_UP_COUNT = 600;
const PERIOD = { from: '2026-01-01', to: '2026-12-31' };
const STATEMENT_PATH = `/statements?${new URLSearchParams(PERIOD)}`;

const harness = setUpBackend();
let rider: Rider;

beforeAll(async () => {
  rider = await harness.signIn();
  // Every second top-up is refunded. Timestamps repeat across the boundaries of the batches.
  await sql`
    INSERT INTO top_ups (
      id, user_id, card_number, idempotency_key, request_hash, reference, kind, channel, state,
      payment_id, amount_cents, captured_cents, receipt_number, created_at, paid_at, refunded_at
    )
    SELECT gen_random_uuid(), ${rider.user.id}, '000047520572', n, '', 'AAAA-' || n, 'wallet',
      'online', CASE WHEN n % 2 = 0 THEN 'refunded' ELSE 'applied' END, n, 1000, 1000, n,
      instant, instant, CASE WHEN n % 2 = 0 THEN instant END
    FROM generate_series(1, ${TOP_UP_COUNT}::integer) AS n,
      LATERAL (SELECT timestamptz '2026-02-01 10:00:00.000123Z' + n / 7 * interval '1 day' AS instant) AS times
  `.execute(harness.db);
});

test('a CSV of several batches has each entry once, in date order', async () => {
  const csv = await getSuccessBody(rider.get(`${STATEMENT_PATH}&format=csv`));

  const rows = parse<Record<string, string>>(csv, { bom: true, columns: true });
  const dates = rows.map((row) => row.Date);
  expect(rows).toHaveLength(TOP_UP_COUNT * 1.5);
  expect(new Set(rows.map((row) => `${row.Type} ${row.Receipt}`)).size).toBe(rows.length);
  expect(dates).toEqual(dates.toSorted());
});

test('a PDF of many pages has each entry and the net total', async () => {
  const text = await readPdfText(await getSuccessBody(rider.get(STATEMENT_PATH)));

  expect(text.match(/AAAA-\d+/g)).toHaveLength(TOP_UP_COUNT * 1.5);
  expect(text).toContain('Net total €3,000.00');
});

test('a partly read statement holds no database connection', async () => {
  const { context } = harness;
  const caller = { userId: rider.user.id, sessionId: '', language: 'en' } as const;
  const pages = renderPdfStatement(
    await openStatement(context, caller, { ...PERIOD, format: 'pdf' }),
  );

  const firstPage = await pages.next();

  expect(firstPage.value.includes('%%EOF')).toBe(false);
  expect(context.pool.idleCount).toBe(context.pool.totalCount);
});
