import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster';
import { rideBuses } from './load';

const SETTLE_TIMEOUT_MS = 90_000;
const SETTLE_POLL_INTERVAL_MS = 1000;

/** Compares each top-up with the books of the stand-ins. One that is not settled is a violation. */
async function auditBooks({ harness }: Cluster, acknowledgedIds: string[]) {
  const { payments, cardSystem } = harness.backend;
  const topUps = await harness.db.selectFrom('topUps').selectAll().execute();
  const books = new Map(
    (await payments.controls.listBooks()).map((book) => [book.paymentId, book]),
  );
  const missingIds = new Set(acknowledgedIds);
  const totals = { capturedCents: 0, loadedCents: 0, refundedCents: 0 };
  const violations: string[] = [];

  for (const { id, paymentId, state, amountCents } of topUps) {
    if (!missingIds.delete(id)) violations.push(`top-up ${id} answers no purchase`);
    const { capturedCents = 0, refundedCents = 0 } = books.get(paymentId) ?? {};
    books.delete(paymentId);
    const { loadedCents } = await cardSystem.controls.getOrderBooks(id);
    const isSettled =
      ['applied', 'refunded', 'failed'].includes(state) &&
      loadedCents === (state === 'applied' ? amountCents : 0) &&
      refundedCents === (state === 'refunded' ? amountCents : 0) &&
      capturedCents === loadedCents + refundedCents;
    if (!isSettled) {
      const amounts = JSON.stringify({ capturedCents, loadedCents, refundedCents });
      violations.push(`top-up ${id} is ${state} with ${amounts}`);
    }
    totals.capturedCents += capturedCents;
    totals.loadedCents += loadedCents;
    totals.refundedCents += refundedCents;
  }
  for (const id of missingIds) violations.push(`acknowledged top-up ${id} is lost`);
  for (const book of books.values()) {
    if (book.capturedCents > 0) violations.push(`capture ${book.paymentId} has no top-up`);
  }
  return { totals, violations };
}

/** Runs the buses until the books balance, and returns the last audit if they never do. */
export async function settleAndAudit(cluster: Cluster, acknowledgedIds: string[]) {
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
  let audit;
  do {
    await rideBuses(cluster);
    await sleep(SETTLE_POLL_INTERVAL_MS);
    audit = await auditBooks(cluster, acknowledgedIds);
  } while (audit.violations.length > 0 && Date.now() < deadlineMs);
  return audit;
}
