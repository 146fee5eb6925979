import { DAY_MS, HOUR_MS } from '../../server/time';
import { groupBy, sumBy, type BookEntry, type Books } from './books';
import { checkInvariant } from './violation';
import type { World } from './world';

/** An NFC write in doubt is listed for staff 7 days after the server has learned of it. */
const HEALING_STEPS_MS = [HOUR_MS, HOUR_MS, 7 * DAY_MS, HOUR_MS, HOUR_MS];

export async function finishTasks({ scheduler }: World) {
  while (scheduler.hasTasks()) await scheduler.runTick();
}

/** Stops the faults. From then on only the worker acts: no rider, bus or member of staff does. */
export async function healWorld(world: World) {
  world.network.setFaulty(false);
  await finishTasks(world);
  for (const durationMs of HEALING_STEPS_MS) {
    await world.clock.advance(durationMs);
    world.scheduler.spawnTask(world.cluster.runWorker);
    await finishTasks(world);
  }
}

/** Returns the final condition of a top-up, if the books of the stand-ins confirm it. */
export function classifyEntry({ topUp, order, capturedCents, refundedCents }: BookEntry) {
  if (topUp.state === 'applied') return 'loaded';
  if (topUp.state === 'refunded') return 'refunded';
  if (topUp.state === 'failed' && capturedCents === 0 && !order?.loadCount) return 'not charged';
  if (topUp.state === 'pending_card' && order?.status === 'accepted') return 'waiting for a bus';
  if (topUp.reviewReason === 'nfc_in_doubt' && order?.status === 'in_doubt') return 'for staff';
  if (topUp.reviewReason === 'refund_failed' && refundedCents === 0) return 'for staff';
  return 'stuck';
}

/** What the server says that it owes. A write in doubt that the chip holds is owed no longer. */
function getOwedCents({ topUp, order, loadedCents }: BookEntry) {
  if (topUp.state === 'applied' || topUp.state === 'refunded') return 0;
  return topUp.capturedCents - (order?.status === 'in_doubt' ? loadedCents : 0);
}

async function checkBalances(world: World, { entries }: Books) {
  const appliedEntries = entries.filter(
    ({ topUp }) => topUp.kind === 'wallet' && topUp.state === 'applied',
  );
  const entriesByCard = groupBy(appliedEntries, ({ topUp }) => topUp.cardNumber);
  const storedCards = await world.db.selectFrom('cards').select(['number', 'facts']).execute();
  const factsByNumber = new Map(storedCards.map(({ number, facts }) => [number, facts]));

  for (const { number, externalCents } of world.issuedCards) {
    const appliedCents = sumBy(entriesByCard.get(number) ?? [], ({ topUp }) => topUp.amountCents);
    const actualCents = (await world.cardControls.getCard(number)).walletBalanceCents;
    const storedCents = factsByNumber.get(number)?.walletBalanceCents ?? actualCents;
    const evidence = { number, externalCents, appliedCents, actualCents, storedCents };
    checkInvariant(3, actualCents === externalCents + appliedCents, 'a balance is off', evidence);
    checkInvariant(7, storedCents === actualCents, 'a stored balance is stale', evidence);
  }
}

/** The checks that hold only after `healWorld`. */
export async function checkConvergence(world: World, books: Books) {
  for (const entry of books.entries) {
    checkInvariant(7, classifyEntry(entry) !== 'stuck', 'a top-up is stuck', entry);
    const hasReceipt = entry.topUp.receiptNumber !== null;
    checkInvariant(6, hasReceipt || entry.capturedCents === 0, 'a capture has no receipt', entry);
  }
  const { capturedCents, loadedCents, refundedCents } = books.totals;
  const owedCents = sumBy(books.entries, getOwedCents);
  const isBalanced = capturedCents === loadedCents + refundedCents + owedCents;
  checkInvariant(3, isBalanced, 'the totals differ', { ...books.totals, owedCents });
  await checkBalances(world, books);
}
