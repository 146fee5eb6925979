import { sql } from 'kysely';
import { groupBy, readBooks, type BookEntry, type Books } from './books';
import { checkInvariant } from './violation';
import type { World } from './world';

// The invariants that hold at all times. See also admissionAudit.ts and convergence.ts.

function checkEntry(entry: BookEntry) {
  const { topUp, captures, order, capturedCents, refundedCents, loadedCents } = entry;
  const loadCount = order?.loadCount ?? 0;
  checkInvariant(1, captures.length <= 1, 'a top-up was captured twice', entry);
  checkInvariant(1, loadCount <= 1, 'a top-up was loaded twice', entry);

  const isLoadable = order?.status === 'accepted' || order?.status === 'in_doubt';
  if (loadCount > 0 || isLoadable) {
    checkInvariant(2, capturedCents === topUp.amountCents, 'an order is not paid', entry);
    checkInvariant(2, refundedCents === 0, 'a loaded or loadable order is refunded', entry);
  }
  checkInvariant(2, !loadCount || loadedCents === capturedCents, 'a load is unequal', entry);
  checkInvariant(2, refundedCents <= capturedCents, 'a refund exceeds its capture', entry);

  if (topUp.state === 'applied') {
    checkInvariant(3, loadCount === 1, 'an applied top-up is on no card', entry);
  }
  if (topUp.state === 'refunded') {
    const isRepaid = refundedCents === topUp.amountCents;
    checkInvariant(3, isRepaid, 'a refunded top-up was not repaid', entry);
  }
}

function checkKeys(world: World, { entries }: Books) {
  const entriesByKey = groupBy(entries, ({ topUp }) => topUp.idempotencyKey);
  const storedIds = new Set(entries.map(({ topUp }) => topUp.id));
  for (const [key, id] of world.topUpIdsByKey) {
    const keyEntries = entriesByKey.get(key) ?? [];
    checkInvariant(1, keyEntries.length <= 1, 'a key made two top-ups', keyEntries);
    checkInvariant(1, storedIds.has(id), 'an acknowledged top-up is gone', { key, id });
  }
}

function checkRenewals({ entries }: Books) {
  const renewals = entries.filter(
    ({ topUp, order }) => topUp.channel === 'auto' && topUp.kind === 'pass' && order?.loadCount,
  );
  const getPeriod = ({ topUp }: BookEntry) => `${topUp.cardNumber} ${topUp.renewedPassExpiry}`;
  for (const group of groupBy(renewals, getPeriod).values()) {
    checkInvariant(5, group.length === 1, 'a period was renewed twice', group);
  }
}

function checkReceipts({ entries }: Books) {
  const receipts = entries
    .filter(({ topUp }) => topUp.receiptNumber !== null)
    .sort((first, second) => first.topUp.receiptNumber! - second.topUp.receiptNumber!);
  receipts.forEach((entry, index) => {
    checkInvariant(6, entry.capturedCents > 0, 'a receipt has no capture', entry);
    const isConsecutive = entry.topUp.receiptNumber === index + 1;
    checkInvariant(6, isConsecutive, `receipt number ${index + 1} was expected`, entry);
  });
}

function listExpectedNoticeKinds({ topUp, order }: BookEntry) {
  const kinds: string[] = [];
  if (topUp.channel === 'auto' && (order || topUp.state === 'paid')) kinds.push('auto_charge_made');
  if (topUp.channel !== 'nfc' && topUp.state === 'applied') kinds.push('top_up_applied');
  if (topUp.state === 'refunded') kinds.push('top_up_refunded');
  return kinds;
}

async function checkNotices({ db }: World, { entries }: Books) {
  const notices = await db
    .selectFrom('notices')
    .select(['userId', 'topUpId', 'serviceNoticeId', sql<string>`content ->> 'kind'`.as('kind')])
    .where((eb) => eb('topUpId', 'is not', null).or('serviceNoticeId', 'is not', null))
    .execute();
  const noticesByEvent = groupBy(
    notices,
    (notice) => `${notice.userId} ${notice.topUpId ?? notice.serviceNoticeId} ${notice.kind}`,
  );
  for (const group of noticesByEvent.values()) {
    checkInvariant(6, group.length === 1, 'an event has two notices', group);
  }
  for (const entry of entries.filter(({ topUp }) => topUp.userId !== null)) {
    for (const kind of listExpectedNoticeKinds(entry)) {
      const hasNotice = noticesByEvent.has(`${entry.topUp.userId} ${entry.topUp.id} ${kind}`);
      checkInvariant(6, hasNotice, `the notice ${kind} is missing`, entry);
    }
  }
}

export async function checkBooks(world: World): Promise<Books> {
  const books = await readBooks(world);
  books.entries.forEach(checkEntry);
  checkKeys(world, books);
  const counts = { stored: books.entries.length, audited: world.audit.getCheckedCount() };
  const wereCardsRead = counts.stored === counts.audited;
  checkInvariant(4, wereCardsRead, 'a top-up was admitted without reading its card', counts);
  checkRenewals(books);
  checkReceipts(books);
  await checkNotices(world, books);
  return books;
}
